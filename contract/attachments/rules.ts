export const ATTACHMENT_PARENTS = ['ticket', 'request', 'article'] as const;
export type AttachmentParentType = (typeof ATTACHMENT_PARENTS)[number];

export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_FILES_PER_MESSAGE = 10;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_NAME_LENGTH = 255;

/** Stored upright, within MAX_PHOTO_EDGE and without metadata. */
export const isPhotoType = (mimeType: string) => ['image/jpeg', 'image/png', 'image/webp'].includes(mimeType);

/** Shown in the app. SVG can hold script and most browsers cannot draw HEIC, so both are downloads. */
export const isPictureType = (mimeType: string) => isPhotoType(mimeType) || mimeType === 'image/gif';

export interface Dimensions {
  width: number;
  height: number;
}

export function fitPhoto({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Includes the dot, and is empty for a name without one. */
export const extensionOf = (name: string) => /(?<=.)\.[a-z\d]{1,10}$/i.exec(name)?.[0] ?? '';

// Direction overrides can make "fdp.exe" read as "exe.pdf".
const UNSAFE_IN_NAME = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Keeps any script, and drops folders and invisible tricks. A long name is cut before its extension. */
export function safeFileName(given: string): string {
  const name = (given.split(/[/\\]/).pop() ?? '').replace(UNSAFE_IN_NAME, '').trim();
  if (/^\.*$/.test(name)) return 'file';
  const extension = extensionOf(name);
  const stem = [...name.slice(0, name.length - extension.length)];
  return stem.slice(0, MAX_NAME_LENGTH - extension.length).join('') + extension;
}

/** The text of a message that holds only files. */
export const FILE_MESSAGE = 'Added a file.';
