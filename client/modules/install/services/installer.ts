export interface Installer {
  /** On a touch screen, where the offer is worth interrupting for. */
  handheld: boolean;
  /** Whose steps to show when the browser has no dialog for it. */
  maker: 'apple' | 'other';
  /** Opens the browser's own dialog. */
  prompt?: () => Promise<unknown>;
}

/** Undefined where the app is installed already, as a phone's app is, or cannot be. */
export const useInstaller = (): Installer | undefined => undefined;
