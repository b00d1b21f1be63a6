import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = TouchableProps & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  tone?: Tone;
  dropdown?: boolean;
};

export function Chip({ label, selected, icon, tone = 'indigo', dropdown, ...rest }: ChipProps) {
  const { solid } = useTheme().tones[tone];
  const styles = useStyles();
  const color = selected ? 'onSolid' : 'text';
  const checks = rest.role === 'radio' || rest.role === 'checkbox';
  const state = checks
    ? { 'aria-checked': selected }
    : dropdown
      ? {}
      : { 'aria-pressed': selected, accessibilityState: { selected } };
  return (
    <Touchable aria-label={label} style={styles.target} hoverStyle={styles.hovered} {...state} {...rest}>
      <View style={[styles.chip, selected && { backgroundColor: solid, borderColor: solid }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips, which scrolls sideways when they don't fit. With `bleed` they scroll to a phone's edges. */
export function ChipRow({ children, bleed }: { children: ReactNode; bleed?: boolean }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.outset]}
      contentContainerStyle={[styles.row, bleed && styles.inset]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  target: {
    justifyContent: 'center',
    minHeight: size.touch,
    maxWidth: 280,
    borderRadius: radius.full,
    outlineOffset: -2,
  },
  hovered: { opacity: 0.85 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch - space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  outset: { marginHorizontal: -space.page },
  inset: { paddingHorizontal: space.page },
  row: { gap: space.sm },
}));
