import * as fullApp from './fullApp';

export type FullApp = typeof fullApp;

type Loading = { app: FullApp | null; failed: boolean; load: () => Promise<void> };

const loaded: Loading = { app: fullApp, failed: false, load: () => Promise.resolve() };

/** Everything beyond the sign-in screens. A phone has it at once; the web twin downloads it. */
export const useFullApp = (): Loading => loaded;
