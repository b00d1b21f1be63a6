import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useLayout, useTheme, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { filled } from './shapes';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone; icon?: IconName; testID?: string; style?: StyleProp<ViewStyle> };

export function Pill({ label, tone = 'grey', icon, testID, style }: PillProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.holder, style]}>
      <View style={[styles.pill, filled(tones[tone].tint)]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="labelSmall" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A keyboard shortcut, shown on wide screens only. */
export function KeyHint({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!useLayout().wide) return null;
  return (
    <View aria-hidden style={[styles.key, style]}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  // Keeps the pill as small as its text, whether its parent is a row or a column.
  holder: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs + 1,
    borderRadius: radius.full,
  },
  key: {
    alignItems: 'center',
    minWidth: space.page,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.xs,
  },
}));
