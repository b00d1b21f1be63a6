import { stat } from 'node:fs/promises';
import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { contentPath } from '../../attachments';
import type { Records } from './gather';

export interface StoredFile {
  /** Its ticket, request or held mail. */
  parentId: string;
  label: string;
  /** Beside the page for review. */
  path: string;
  onDisk: string;
  /** Undefined if the disk has lost it. */
  size: number | undefined;
}

const MOST_NAME_LENGTH = 60;

/** Whatever a file was called, it stays in its folder, on any system. Its end is kept, for the extension. */
const safeName = (name: string) => [...name.replace(/[^\p{L}\p{N}.-]+/gu, '_')].slice(-MOST_NAME_LENGTH).join('');

const sizeOf = (file: string) =>
  stat(file).then(
    ({ size }) => size,
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      return undefined;
    },
  );

export async function listFiles(filesDir: string, { tickets, requests, heldMails, timeOf }: Records) {
  const attached = ({ parentId, storageKey, fileName, uploadedByName, createdAt, internal }: Attachment) => ({
    parentId,
    storageKey,
    fileName,
    label: `${fileName}, added by ${uploadedByName}, ${timeOf(createdAt) ?? ''}${internal ? ' (internal)' : ''}`,
  });
  const original = (parentId: string, storageKey: string) => ({
    parentId,
    storageKey,
    fileName: 'original.eml',
    label: 'A mail as it arrived',
  });
  const stored = [
    ...[...tickets, ...requests].flatMap(({ attachments }) => attachments.map(attached)),
    ...tickets.flatMap(({ id, originals }) => originals.map((key) => original(id, key))),
    ...heldMails.flatMap(({ id, storageKey }) => (storageKey ? [original(id, storageKey)] : [])),
  ];
  const files: StoredFile[] = [];
  for (const { parentId, label, storageKey, fileName } of stored) {
    const onDisk = contentPath(filesDir, storageKey);
    const path = `files/${files.length + 1}-${safeName(fileName)}`;
    files.push({ parentId, label, path, onDisk, size: await sizeOf(onDisk) });
  }
  return files;
}
