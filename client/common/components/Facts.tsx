import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/common/theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Fact = { label: string; value: ReactNode; icon?: IconName; onPress?: () => unknown; testID?: string };

/** Labels with their values. A fact without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {facts
        .filter(({ value }) => value === 0 || Boolean(value))
        .map((fact, index) => (
          <FactLine key={index} {...fact} />
        ))}
    </View>
  );
}

function FactLine({ label, value, icon, onPress, testID }: Fact) {
  const styles = useStyles();
  const Line = onPress ? Touchable : View;
  return (
    <Line testID={testID} style={styles.line} {...(onPress && { onPress })}>
      {icon && <IconBadge name={icon} />}
      <View style={styles.words}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {typeof value === 'object' ? (
          value
        ) : (
          <Text selectable={!onPress} color={onPress ? 'action' : 'text'}>
            {value}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Line>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  list: { gap: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
}));
