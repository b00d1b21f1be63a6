import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Touchable } from '@/common/components';
import type { TouchableProps } from '@/common/components/Touchable';
import { makeStyles, type Tone, useTheme } from '@/common/theme';

type TimerPillProps = TouchableProps & { icon: IconName; tone?: Tone; children: ReactNode };

/** A capsule for a header, in a touch area of full height. */
export function TimerPill({ icon, tone = 'indigo', children, ...press }: TimerPillProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Touchable style={styles.target} hoverStyle={styles.hovered} {...press}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={18} tone={tone} />
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  target: { justifyContent: 'center', minHeight: size.touch, borderRadius: radius.full },
  hovered: { opacity: 0.85 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: space.xxl,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.full,
  },
}));
