import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { makeStyles, useReducedMotion } from '@/common/theme';
import { keyboardPress } from './platform';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Replaces the faint wash that shows under a pointer. */
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of everything pressable: a role, and a visible answer to hover and press. */
export function Touchable({ role = 'button', style, hoverStyle, disabled, onPress, ...rest }: TouchableProps) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [hovered, setHovered] = useState(false);
  const press = () => void onPress?.();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        hovered && !disabled && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...(disabled ? {} : keyboardPress(role, press))}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors, motion }) => ({
  hovered: { boxShadow: `inset 0 0 0 999px ${colors.hover}` },
  pressed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.5 },
}));
