import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useSync } from '../context';
import { keepFile } from './keptFiles';
import type { PickedFile, StoredFile } from './types';
import { fileVault } from './vault';

/** For a file that goes to the outbox without a draft. */
export function useKeepFile(): (picked: PickedFile) => Promise<StoredFile> {
  const { scope } = useSync();
  return useCallback((picked) => keepFile(scope, picked), [scope]);
}

/** An address that shows a kept file, once it has been read. */
export function useFileUri({ id, name, mimeType, sizeBytes }: StoredFile): string | undefined {
  const { scope } = useSync();
  const [opened, setOpened] = useState<{ id: string; uri: string }>();
  useEffect(() => {
    const opening = fileVault.open(scope, { id, name, mimeType, sizeBytes });
    opening.then(({ uri }) => setOpened({ id, uri }), noop);
    return () => void opening.then(({ close }) => close(), noop);
  }, [scope, id, name, mimeType, sizeBytes]);
  return opened?.id === id ? opened.uri : undefined;
}
