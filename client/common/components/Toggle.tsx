import { View } from 'react-native';
import { makeStyles } from '@/common/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ToggleProps = TouchableProps & {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole line is the switch, which makes one large target and one stop for a screen reader. */
export function Toggle({ label, hint, value, onChange, style, ...rest }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.line, style]}
      hoverStyle={styles.hovered}
      {...rest}
    >
      <Words label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

export function Checkbox({ label, hint, value, onChange, bare, style, ...rest }: ToggleProps & { bare?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.line, bare && styles.bare, style]}
      hoverStyle={styles.hovered}
      {...rest}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'action' : 'secondary'} />
      {!bare && <Words label={label} hint={hint} />}
    </Touchable>
  );
}

function Words({ label, hint }: { label: string; hint?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="bodySmall" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  bare: { justifyContent: 'center', width: size.touch },
  hovered: { opacity: 0.85 },
  words: { flexGrow: 1, flexShrink: 1 },
  track: { width: space.xxxl, padding: space.xs, borderRadius: radius.full, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: space.page, height: space.page, borderRadius: radius.full, backgroundColor: colors.card },
  thumbOn: { backgroundColor: colors.onSolid },
}));
