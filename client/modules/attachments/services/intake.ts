import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@schooldesk/contract/attachments/rules';
import { attempt, uniq } from 'es-toolkit';
import { StorageFullError } from '@/common/storage/room';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { PickedFile } from '@/sync';
import { formatSize } from './labels';
import { preparePhoto } from './photos';
import { releaseLocal } from './platform';

export type KeepFile = (file: PickedFile) => Promise<unknown>;

export function releaseCopies(files: PickedFile[]): void {
  for (const uri of uniq(files.map((file) => file.uri))) attempt(() => releaseLocal(uri));
}

/** Prepares a file and keeps it, or says why not. The size that counts is a photo's size after resizing. */
export async function admitFile(picked: PickedFile, keep: KeepFile): Promise<string | undefined> {
  const file = await preparePhoto(picked);
  const { name, sizeBytes } = file;
  try {
    if (sizeBytes === 0) return attachmentStrings.t('problem.empty', { name });
    if (sizeBytes > MAX_FILE_BYTES) {
      return attachmentStrings.t('problem.tooLarge', {
        name,
        size: formatSize(sizeBytes),
        megabytes: MAX_FILE_MEGABYTES,
      });
    }
    await keep(file);
    return undefined;
  } catch (error) {
    return attachmentStrings.t(error instanceof StorageFullError ? 'problem.noRoom' : 'problem.unreadable', { name });
  } finally {
    releaseCopies([picked, file]);
  }
}
