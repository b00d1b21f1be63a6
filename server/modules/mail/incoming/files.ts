import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  MAX_FILES_PER_MESSAGE,
  safeFileName,
} from '@schooldesk/contract/attachments/rules';
import { sortBy } from 'es-toolkit';
import type { Platform } from '../../../platform/platform';
import { Problem } from '../../../platform/problem';
import { contentPath, finishContent, reserveStorage, type StoredContent, writePart } from '../../attachments';
import { readOriginal } from './originals';
import { type MailFile, parseMail } from './parse';

export interface Files {
  stored: StoredContent[];
  /** A sentence for each that could not be kept. */
  leftOut: string[];
}

export const NO_FILES: Files = { stored: [], leftOut: [] };

/** Takes the wanted files out of a stored original. They are swept unless `addAttachment` claims them. */
export async function extractFiles(platform: Platform, originalKey: string, wanted: MailFile[]): Promise<Files> {
  if (wanted.length === 0) return NO_FILES;
  const files: Files = { stored: [], leftOut: [] };
  const leaveOut = ({ name }: MailFile, why: string) => files.leftOut.push(`${safeFileName(name)}: ${why}`);
  const keys = new Map<number, string>();
  // Largest first, so that the logos of a signature are what a full message leaves out.
  for (const file of sortBy(wanted, [({ size }) => -size])) {
    if (file.size > MAX_FILE_BYTES) leaveOut(file, `A file can be at most ${MAX_FILE_MEGABYTES} MB.`);
    else if (keys.size < MAX_FILES_PER_MESSAGE) keys.set(file.index, await reserveStorage(platform));
    else leaveOut(file, `A message can have at most ${MAX_FILES_PER_MESSAGE} files.`);
  }
  await parseMail(readOriginal(platform, originalKey), (index, bytes) => {
    const key = keys.get(index);
    return key ? writePart(contentPath(platform.filesDir, key), bytes) : undefined;
  });
  for (const file of wanted) {
    const storageKey = keys.get(file.index);
    if (!storageKey) continue;
    const fileName = safeFileName(file.name);
    try {
      files.stored.push(await finishContent(platform, { storageKey, fileName, uploadedBy: 'mail' }));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      leaveOut(file, error.detail);
    }
  }
  return files;
}
