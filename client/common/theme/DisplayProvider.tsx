import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LayoutContext, useWindowLayout } from './layout';
import { ReducedMotionContext, useMotionSetting } from './reducedMotion';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Follows the device's settings once for all components, since a subscription each would slow every mount. */
export function DisplayProvider({ children }: { children: ReactNode }) {
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <LayoutContext value={useWindowLayout()}>
        <ReducedMotionContext value={useMotionSetting()}>{children}</ReducedMotionContext>
      </LayoutContext>
    </ThemeContext>
  );
}
