import type { GeneratedFile } from './saveFile';

const DOWNLOAD_START_MS = 60_000;

export const SAVES_FOR_SURE = true;

export function saveFile({ name, mimeType, content }: GeneratedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
  }, DOWNLOAD_START_MS);
  return Promise.resolve();
}
