import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { saveFile } from '@/common/device/saveFile';
import { toastFailure } from '@/common/toastFailure';
import { useSync } from '../context';
import { keepFile } from './keptFiles';
import type { PickedFile, StoredFile } from './types';
import { fileVault } from './vault';

/** For a file that goes to the outbox without a draft. */
export function useKeepFile(): (picked: PickedFile) => Promise<StoredFile> {
  const { scope } = useSync();
  return useCallback((picked) => keepFile(scope, picked), [scope]);
}

/** Hands a kept file back to its user, as a download or through the share sheet. */
export function useSaveKeptFile(): (file: StoredFile) => Promise<void> {
  const { scope } = useSync();
  return (file) =>
    fileVault
      .read(scope, file)
      .then((bytes) => saveFile({ ...file, content: new Uint8Array(bytes) }))
      .catch(toastFailure);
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
