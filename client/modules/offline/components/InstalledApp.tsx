/** A phone's app starts offline and keeps its storage without being asked. */
export function InstalledApp() {
  return null;
}
