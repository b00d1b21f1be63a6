import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type GeneratedFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

/** Opens the share sheet. The web twin downloads the file. */
export async function saveFile({ name, mimeType, content }: GeneratedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
