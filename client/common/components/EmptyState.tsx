import { View } from 'react-native';
import { makeStyles, type Tone } from '@/common/theme';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: IconName } | false;
  testID?: string;
};

export function EmptyState({ title, message, icon = 'file-tray-outline', tone, action, testID }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.state}>
      <IconBadge name={icon} tone={tone} size={64} />
      <Text variant="subheading" center style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="secondary" center>
          {message}
        </Text>
      ) : null}
      {action && <Button compact variant="tinted" style={styles.spaced} {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: 400,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  spaced: { marginTop: space.md },
}));
