import { memoize } from 'es-toolkit/function';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { motion, radius, shadows, size, space } from './tokens';
import { typeRoles } from './typography';

const shared = { space, radius, size, motion, shadows, type: typeRoles };
export const lightTheme = { ...shared, dark: false, colors: lightColors, tones: lightTones };
export const darkTheme = { ...shared, dark: true, colors: darkColors, tones: darkTones };

export type Theme = typeof lightTheme;

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}

/**
 * A style that follows one of a few values, such as a tone's colour. In a browser it becomes a class, whereas a plain
 * object is translated on every render.
 */
export function styleBy<Value, Style extends TextStyle>(build: (value: Value) => Style): (value: Value) => Style {
  return memoize((value: Value) => StyleSheet.create({ style: build(value) }).style);
}
