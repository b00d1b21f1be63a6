import { useState, type ReactNode, type Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useReducedMotion } from '@/common/theme';
import { keyboardPress } from './platform';
import { isSecondTap } from './secondTap';
import { notePress } from './SheetHost';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => unknown;
  /** For what is tapped quickly on purpose, such as Next. Anything else ignores the second half of a double tap. */
  repeats?: boolean;
  /** Too wide to shrink when pressed, since its ends would move out from under the pointer. */
  broad?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the faint wash that shows under a pointer. */
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of everything pressable: a role, and a visible answer to hover and press. */
export function Touchable(props: TouchableProps) {
  const { role = 'button', style, hoverStyle, disabled, onPress, repeats, broad, ...rest } = props;
  const styles = useStyles();
  const still = useReducedMotion();
  const [hovered, setHovered] = useState(false);
  function press(event?: GestureResponderEvent) {
    if (isSecondTap(event) && !repeats) return;
    notePress(event);
    void onPress?.();
  }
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
        pressed && !still && !broad && styles.shrunk,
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
