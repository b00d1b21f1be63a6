import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/common/theme';
import { inkColor, type InkProps } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = InkProps & { name: IconName; size?: number; /** Without one, it is decoration. */ label?: string };

export function Icon({ name, size = 20, label, color, tone }: IconProps) {
  const theme = useTheme();
  const access = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <View {...access} style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={inkColor(theme, { color, tone })} style={{ lineHeight: size }} />
    </View>
  );
}

type IconBadgeProps = { name: IconName; tone?: Tone; solid?: boolean; size?: number };

export function IconBadge({ name, tone = 'indigo', solid, size = 36 }: IconBadgeProps) {
  const { tones, radius } = useTheme();
  const styles = useStyles();
  const look = solid
    ? { backgroundColor: tones[tone].solid, borderRadius: radius.well }
    : { backgroundColor: tones[tone].tint, borderRadius: radius.full };
  return (
    <View style={[styles.badge, look, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size / 2)} color="onSolid" tone={solid ? undefined : tone} />
    </View>
  );
}

const useStyles = makeStyles(() => ({ badge: { alignItems: 'center', justifyContent: 'center' } }));
