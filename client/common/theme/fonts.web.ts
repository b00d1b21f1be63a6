import Ionicons from '@expo/vector-icons/Ionicons';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { noop } from 'es-toolkit/function';

const fontFamily = 'Inter, system-ui, sans-serif';

export const fontFaces = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

/** Declares the faces. The browser fetches each when text needs it, and shows the system font meanwhile. */
export function loadFonts(): Promise<void> {
  const shared = { weight: '100 900', display: 'swap' } as const;
  const unicodeRange = 'U+0100-02AF, U+1E00-1EFF';
  document.fonts.add(new FontFace('Inter', `url(${latin})`, shared));
  document.fonts.add(new FontFace('Inter', `url(${latinExtended})`, { ...shared, unicodeRange }));
  Ionicons.loadFont().catch(noop);
  return Promise.resolve();
}
