import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { makeStyles, useReducedMotion } from '@/common/theme';
import { motion, size } from '@/common/theme/tokens';
import { coveredStyle, nativeDriver } from './platform';

/**
 * A list pane that slides in over its neighbours from the left while `shown` is set, and sits beside them while it is
 * undefined. It stays mounted and laid out, so it keeps its scroll position.
 */
export function SlideOver({ shown, style, ...rest }: ViewProps & { shown?: boolean }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const away = shown === false;
  const [translateX] = useState(() => new Animated.Value(away ? -size.listPane : 0));
  useEffect(() => {
    const duration = shown && !still ? motion.normal : 0;
    Animated.timing(translateX, {
      toValue: away ? -size.listPane : 0,
      duration,
      useNativeDriver: nativeDriver,
    }).start();
  }, [translateX, shown, away, still]);
  return (
    <Animated.View
      aria-hidden={away}
      style={[shown !== undefined && styles.over, style, away && coveredStyle, { transform: [{ translateX }] }]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(() => ({
  over: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.listPane },
}));
