import { extensionOf } from '@schooldesk/contract/attachments/rules';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { copiesFolder } from './copies';

export type GeneratedFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

/** A name on disk holds 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

/** The library leaves brackets and bars unescaped in a file's address, which Android then refuses. */
function nameOnDisk(name: string): string {
  const extension = extensionOf(name);
  const stem = name.slice(0, name.length - extension.length).replace(/[/\\:[\]|]/g, '-');
  return [...stem].slice(0, MAX_STEM_LENGTH).join('') + extension;
}

/** The share sheet closes in the same way whether it was used or cancelled. */
export const SAVES_FOR_SURE: boolean = false;

/** Opens the share sheet. The web twin downloads the file. */
export async function saveFile({ name, mimeType, content }: GeneratedFile): Promise<void> {
  const file = new File(copiesFolder(), nameOnDisk(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
