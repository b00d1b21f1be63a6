const HOSTNAME = /^(?=.{1,253}$)[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?(\.[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?)*$/;

/** The host name in what someone typed or pasted, or null when it holds none. */
export function parseWorkspaceAddress(typed: string): string | null {
  const host = typed
    .trim()
    .toLowerCase()
    // Phone keyboards put a space after each full stop.
    .replace(/\. +/g, '.')
    .replace(/^https?:\/\//, '')
    .replace(/[/?#].*$/s, '')
    .replace(/\.?(:\d+)?$/, '');
  return HOSTNAME.test(host) ? host : null;
}
