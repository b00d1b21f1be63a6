export type { Tone } from './colors';
export { useLayout } from './layout';
export { useReducedMotion } from './reducedMotion';
export { makeStyles, styleBy, useTheme, type Theme } from './theme';
export { radius, size, space } from './tokens';
export type { TextVariant } from './typography';
