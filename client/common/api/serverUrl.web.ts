/** The server that served the page. In development Expo serves the page, so a variable names the server. */
export function serverUrlFor(_address: string): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
}
