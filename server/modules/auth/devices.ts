// Order matters: Edge's user agent also names Chrome, and Chrome's also names Safari.
const BROWSERS = {
  Edge: /Edg(A|iOS)?\//,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  'The app': /okhttp|CFNetwork/,
};
const SYSTEMS = {
  ChromeOS: /CrOS/,
  Android: /Android|okhttp/,
  iPad: /iPad/,
  iPhone: /iPhone/,
  iOS: /CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** Enough for someone to recognise their own device in a list. None of the caller's text is kept. */
export function describeDevice(userAgent = ''): string {
  const first = (names: Record<string, RegExp>) => Object.entries(names).find(([, mark]) => mark.test(userAgent))?.[0];
  return [first(BROWSERS), first(SYSTEMS)].filter(Boolean).join(' on ') || 'Another program';
}
