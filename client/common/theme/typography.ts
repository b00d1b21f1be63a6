import { Platform, type TextStyle } from 'react-native';
import { fontFaces } from './fonts';

export type Weight = keyof typeof fontFaces;

type TypeRole = { style: TextStyle; maxScale: number };

function role(fontSize: number, lineHeight: number, weight: Weight, maxScale: number, extra?: TextStyle): TypeRole {
  return { style: { fontSize, lineHeight, ...fontFaces[weight], ...extra }, maxScale };
}

/** `maxScale` caps the system's large text: what is already large grows least. */
export const typeRoles = {
  display: role(28, 36, 'bold', 1.3, { letterSpacing: -0.5 }),
  title: role(24, 32, 'semibold', 1.4, { letterSpacing: -0.3 }),
  heading: role(20, 28, 'semibold', 1.5, { letterSpacing: -0.2 }),
  subheading: role(17, 24, 'semibold', 1.7),
  rowTitle: role(15, 20, 'semibold', 1.8),
  body: role(16, 24, 'regular', 2),
  bodySmall: role(14, 20, 'regular', 2),
  label: role(14, 20, 'medium', 1.7),
  labelSmall: role(12, 16, 'semibold', 1.6),
  caption: role(12, 16, 'regular', 1.8),
  overline: role(11, 16, 'semibold', 1.5, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  code: role(14, 20, 'regular', 2, { fontFamily: Platform.select({ ios: 'ui-monospace', default: 'monospace' }) }),
};

export type TextVariant = keyof typeof typeRoles;
