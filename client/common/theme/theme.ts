import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { motion, radius, shadows, size, space } from './tokens';
import { typeRoles } from './typography';

const shared = { space, radius, size, motion, shadows, type: typeRoles };
const light = { ...shared, dark: false, colors: lightColors, tones: lightTones };
const dark = { ...shared, dark: true, colors: darkColors, tones: darkTones };

export type Theme = typeof light;

const systemTheme = () => (Appearance.getColorScheme() === 'dark' ? dark : light);

// One listener serves every component; useColorScheme would add one for each.
const useThemeStore = create<Theme>(systemTheme);
Appearance.addChangeListener(() => {
  useThemeStore.setState(systemTheme(), true);
});

export function useTheme(): Theme {
  return useThemeStore();
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
