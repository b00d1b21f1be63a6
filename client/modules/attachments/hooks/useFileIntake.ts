import { MAX_FILES_PER_MESSAGE } from '@schooldesk/contract/attachments/rules';
import { Camera } from 'expo-camera';
import { useState } from 'react';
import { newId } from '@/common/storage/ids';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { PickedFile } from '@/sync';
import { admitFile, type KeepFile, releaseCopies } from '../services/intake';
import { type FileSource, pickFiles } from '../services/pickers';
import { prefersSystemCamera } from '../services/platform';

export interface FileIntake {
  /** How many files are being resized and stored. */
  preparing: number;
  /** Why files were left out. */
  problems: string[];
  /** The source that could not be opened, for which the file picker is offered. */
  blocked: FileSource | undefined;
  cameraOpen: boolean;
  open: (source: FileSource) => Promise<void>;
  take: (files: PickedFile[]) => Promise<void>;
  closeCamera: (failed?: boolean) => void;
  dismiss: () => void;
}

/** Files that were chosen together share a `groupId`, up to as many as a message holds. */
type KeepInGroup = (file: PickedFile, groupId: string) => ReturnType<KeepFile>;

/** Takes files from the camera, the pickers, a drop or a paste, and hands the acceptable ones to `keep`. */
export function useFileIntake(keep: KeepInGroup, room = Infinity): FileIntake {
  const { t } = useTranslation(attachmentStrings);
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState<string[]>([]);
  const [blocked, setBlocked] = useState<FileSource>();
  const [cameraOpen, setCameraOpen] = useState(false);

  const report = (problem: string) => setProblems((earlier) => [...earlier, problem]);
  const dismiss = () => {
    setProblems([]);
    setBlocked(undefined);
  };

  async function take(files: PickedFile[]) {
    dismiss();
    setPreparing((count) => count + files.length);
    let places = room - preparing;
    const leftOut: PickedFile[] = [];
    // One at a time, because a decoded photo takes about 50 MB.
    let groupId = '';
    for (const [position, file] of files.entries()) {
      if (position % MAX_FILES_PER_MESSAGE === 0) groupId = newId();
      if (places > 0) {
        const problem = await admitFile(file, (ready) => keep(ready, groupId));
        if (problem) report(problem);
        else places -= 1;
      } else leftOut.push(file);
      setPreparing((count) => count - 1);
    }
    releaseCopies(leftOut);
    if (leftOut.length > 0) report(t('problem.tooMany', { count: leftOut.length, files: MAX_FILES_PER_MESSAGE }));
  }

  async function open(source: FileSource) {
    dismiss();
    try {
      if (source !== 'camera' || prefersSystemCamera()) await take(await pickFiles(source));
      else if ((await Camera.requestCameraPermissionsAsync()).granted) setCameraOpen(true);
      else setBlocked('camera');
    } catch {
      setBlocked(source);
    }
  }

  function closeCamera(failed = false) {
    setCameraOpen(false);
    if (failed) setBlocked('camera');
  }

  return { preparing, problems, blocked, cameraOpen, open, take, closeCamera, dismiss };
}
