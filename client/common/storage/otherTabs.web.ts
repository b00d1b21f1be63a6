/** Hears when another tab changes a key of the device store. The key is null when the whole store was cleared. */
export function onChangeInOtherTab(prefix: string, listener: (key: string | null) => void): () => void {
  const hear = ({ key }: StorageEvent) => {
    if (key === null || key.startsWith(prefix)) listener(key);
  };
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
