import Constants from 'expo-constants';

/** The server that the build's config names, or else the one at the workspace's own address. */
export function serverUrlFor(address: string): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof configured === 'string' && configured ? configured.replace(/\/+$/, '') : `https://${address}`;
}
