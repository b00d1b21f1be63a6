/** Hears when another tab changes a key of the device store. A phone has no other tabs. */
export function onChangeInOtherTab(_prefix: string, _listener: (key: string | null) => void): () => void {
  return () => {};
}
