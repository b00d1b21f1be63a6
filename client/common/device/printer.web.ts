import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const STYLE = `<style>
  #printed { display: none }
  @media print {
    :root { color-scheme: only light }
    html, body { height: auto; overflow: visible; background: none }
    body > :not(#printed) { display: none !important }
    #printed { display: block }
  }</style>`;

/** The app scrolls inside one screenful, which is all that would print. So the browser's own Print gets `html` too. */
export function usePrinter(html: string) {
  useFocusEffect(
    useCallback(() => {
      const printed = Object.assign(document.createElement('div'), { id: 'printed', innerHTML: STYLE + html });
      document.body.append(printed);
      return () => printed.remove();
    }, [html]),
  );
  return () => Promise.resolve(window.print());
}
