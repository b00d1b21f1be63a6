import { extensionOf, isPictureType } from '@schooldesk/contract/attachments/rules';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { StoredFile } from '@/sync';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file just over the limit never reads as the limit. */
export function formatSize(bytes: number): string {
  if (bytes < KILOBYTE) return attachmentStrings.t('size.bytes', { size: bytes });
  if (bytes < 1000 * KILOBYTE) return attachmentStrings.t('size.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
  return attachmentStrings.t('size.megabytes', { size: Math.ceil((bytes / MEGABYTE) * 10) / 10 });
}

/** "PDF · 1.2 MB", or "HEIC photo, no preview · 2 MB". */
export function describeFile({ name, mimeType, sizeBytes }: StoredFile): string {
  const format = extensionOf(name).slice(1).toUpperCase();
  const isUnshownPhoto = mimeType.startsWith('image/') && !isPictureType(mimeType);
  const kind = isUnshownPhoto
    ? attachmentStrings.t('kind.unshownPhoto', { format }).trim()
    : format || attachmentStrings.t('kind.file');
  return `${kind} · ${formatSize(sizeBytes)}`;
}
