import { printAsync } from 'expo-print';

/** iOS reports a dialog that was closed without printing as a failure. */
function unlessDismissed(error: { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error as Error;
}

/** Gives a function that opens the system's print dialog. The caller has escaped what its users typed. */
export const usePrinter = (html: string) => () =>
  printAsync({ html: `<!doctype html><meta charset="utf-8">${html}` }).catch(unlessDismissed);
