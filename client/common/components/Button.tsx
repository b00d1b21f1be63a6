import { ActivityIndicator, View } from 'react-native';
import { tapHaptic } from '@/common/device/haptics';
import { makeStyles, useTheme, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { tooltipRef } from './platform';
import { inkColor, Text, type InkProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'solid' | 'tinted' | 'text' | 'danger';

type ButtonProps = TouchableProps & {
  label: string;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses, while keeping focus. */
  busy?: boolean;
  compact?: boolean;
};

const INKS: Record<Variant, InkProps> = {
  solid: { color: 'onSolid' },
  tinted: { color: 'action' },
  text: { color: 'action' },
  danger: { tone: 'red' },
};

export function Button({
  label,
  variant = 'solid',
  icon,
  trailingIcon,
  busy,
  compact,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const ink = INKS[variant];
  const press = () => {
    if (busy) return;
    if (variant === 'solid') tapHaptic();
    onPress?.();
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={18} {...ink} />
      )}
      <Text variant="rowTitle" center style={styles.label} {...ink}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} {...ink} />}
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & InkProps & { icon: IconName; label: string; badge?: number };

export function IconButton({ icon, label, badge, color, tone, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable ref={tooltipRef(label)} aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} size={22} color={color} tone={tone} />
      <CountBadge count={badge} />
    </Touchable>
  );
}

/** A count on its parent's top corner. The parent's label has to say the number. */
export function CountBadge({ count, tone = 'red' }: { count: number | undefined; tone?: Tone }) {
  const { tones } = useTheme();
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.count, count > 99 && styles.longCount, { backgroundColor: tones[tone].solid }]}>
      <Text variant="labelSmall" color="onSolid" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** The round button that floats over a list. Pass it to `Screen` as `floating`. */
export function AddButton({ label, icon = 'add', ...rest }: TouchableProps & { label: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPressIn={tapHaptic} style={styles.add} hoverStyle={styles.addHovered} {...rest}>
      <Icon name={icon} size={28} color="onSolid" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size, shadows }) => {
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    button: {
      ...centred,
      flexDirection: 'row',
      gap: space.sm,
      minHeight: size.touch + space.xs,
      paddingHorizontal: space.page,
      paddingVertical: space.sm,
      borderRadius: radius.control,
    },
    compact: { minHeight: size.touch, paddingHorizontal: space.lg },
    label: { flexShrink: 1 },
    solid: { backgroundColor: colors.action },
    tinted: { backgroundColor: colors.actionTint },
    text: { paddingHorizontal: space.md },
    danger: { backgroundColor: tones.red.tint },
    iconButton: { ...centred, width: size.touch, height: size.touch, borderRadius: radius.full },
    count: {
      ...centred,
      position: 'absolute',
      top: space.xxs,
      left: '56%',
      minWidth: space.lg,
      boxShadow: `0 0 0 2px ${colors.card}`,
      paddingHorizontal: space.xs,
      borderRadius: radius.full,
    },
    // Keeps "99+" off the edge of a phone.
    longCount: { marginLeft: -space.xs },
    add: {
      ...centred,
      ...shadows.floating,
      position: 'absolute',
      right: space.page,
      bottom: space.page,
      width: size.addButton,
      height: size.addButton,
      borderRadius: radius.full,
      backgroundColor: colors.action,
    },
    addHovered: { opacity: 0.92 },
  };
});
