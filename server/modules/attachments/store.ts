import { readFile, stat } from 'node:fs/promises';
import { extensionOf, isPictureType } from '@schooldesk/contract/attachments/rules';
import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { fileTypeFromFile } from 'file-type';
import { newId } from '../../platform/ids';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { contentPath, partPath, publishPart, thumbnailPath, writePart } from './disk';
import { withoutLocation } from './location';
import { markLoose } from './looseFiles';
import { readPicture } from './pictures';

export type StoredContent = Pick<Attachment, 'storageKey' | 'fileName' | 'mimeType' | 'sizeBytes' | 'width' | 'height'>;

const UNKNOWN_TYPE = 'application/octet-stream';

/** Plain text cannot be recognised by its bytes, so these harmless types are told by their extension. */
const TEXT_TYPES: Record<string, string> = { '.txt': 'text/plain', '.log': 'text/plain', '.csv': 'text/csv' };

/** Finds the type from the bytes, whatever the sender declared. It never returns a type that a browser would run. */
async function sniffType(file: string, fileName: string): Promise<string> {
  const sniffed = await fileTypeFromFile(file).catch(() => undefined);
  if (!sniffed) return TEXT_TYPES[extensionOf(fileName).toLowerCase()] ?? UNKNOWN_TYPE;
  return /[/+](xml|html|wasm)$/.test(sniffed.mime) ? UNKNOWN_TYPE : sniffed.mime;
}

/** A key to write bytes under. They are swept unless `addAttachment` claims them. */
export async function reserveStorage({ db }: Platform): Promise<string> {
  const storageKey = newId();
  await markLoose(db, storageKey);
  return storageKey;
}

/**
 * Detects the type of an uploaded file, strips a photo's metadata, makes a thumbnail, and gives the files their final
 * names.
 */
export async function finishContent(
  { filesDir }: Platform,
  { storageKey, fileName, uploadedBy }: Pick<Attachment, 'storageKey' | 'fileName' | 'uploadedBy'>,
): Promise<StoredContent> {
  const file = contentPath(filesDir, storageKey);
  const { size } = await stat(partPath(file));
  if (size === 0) throw Problem.invalid('file', 'This file is empty.');
  const sniffed = await sniffType(partPath(file), fileName);
  const picture = isPictureType(sniffed) ? await readPicture(partPath(file), sniffed, uploadedBy) : undefined;
  if (picture) {
    const thumbnail = thumbnailPath(filesDir, storageKey);
    await writePart(thumbnail, [picture.thumbnail]);
    await publishPart(thumbnail);
  }
  const isUnreadPhoto = !picture && sniffed.startsWith('image/');
  const cleaned = isUnreadPhoto ? withoutLocation(await readFile(partPath(file))) : picture?.cleaned;
  if (cleaned) await writePart(file, [cleaned]);
  await publishPart(file);
  return {
    storageKey,
    fileName,
    mimeType: isPictureType(sniffed) && !picture ? UNKNOWN_TYPE : sniffed,
    sizeBytes: cleaned?.length ?? size,
    width: picture?.width ?? null,
    height: picture?.height ?? null,
  };
}
