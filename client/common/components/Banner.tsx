import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { useSpokenAlert } from './platform';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** A thin strip from edge to edge, for the slot under the header. */
  strip?: boolean;
  testID?: string;
};

export function Banner({ message, tone = 'amber', icon, action, strip, testID }: BannerProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const alert = tone === 'red';
  useSpokenAlert(alert ? message : undefined);
  return (
    <View
      role={alert ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, strip && styles.strip, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={icon ?? (tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        tone={tone}
      />
      <Text variant={strip ? 'labelSmall' : 'label'} tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant={strip ? 'labelSmall' : 'label'} weight="semibold" tone={tone} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
  },
  strip: { minHeight: space.xxl, paddingHorizontal: space.page, borderRadius: 0 },
  message: { flex: 1, paddingVertical: space.sm },
  action: { justifyContent: 'center', minHeight: size.touch, paddingHorizontal: space.xs },
  link: { textDecorationLine: 'underline' },
}));
