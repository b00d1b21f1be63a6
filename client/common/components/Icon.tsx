import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { makeStyles, styleBy, useTheme, type Tone } from '@/common/theme';
import { square } from './shapes';
import { inkColor, inkStyle, type InkProps } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = InkProps & { name: IconName; size?: number; /** Without one, it is decoration. */ label?: string };

const glyphBox = styleBy((size: number) => ({
  width: size,
  height: size,
  fontFamily: Ionicons.getFontFamily(),
  fontSize: size,
  lineHeight: size,
}));

/** One glyph of the font that `loadFonts` loads. The library's own component is three times the work, in every row. */
export const Icon = memo(function Icon({ name, size = 20, label, color, tone }: IconProps) {
  const theme = useTheme();
  const access = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <Text
      {...access}
      selectable={false}
      allowFontScaling={false}
      style={[glyphBox(size), inkStyle(inkColor(theme, { color, tone }))]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

type IconBadgeProps = { name: IconName; tone?: Tone; solid?: boolean; size?: number };

export function IconBadge({ name, tone = 'indigo', solid, size = 36 }: IconBadgeProps) {
  const { tones, radius } = useTheme();
  const styles = useStyles();
  const look = solid
    ? { backgroundColor: tones[tone].solid, borderRadius: radius.well }
    : { backgroundColor: tones[tone].tint, borderRadius: radius.full };
  return (
    <View style={[styles.badge, look, square(size)]}>
      <Icon name={name} size={Math.round(size / 2)} color="onSolid" tone={solid ? undefined : tone} />
    </View>
  );
}

const useStyles = makeStyles(() => ({ badge: { alignItems: 'center', justifyContent: 'center' } }));
