import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { tooLarge, unreadable } from './lines';

export const isZip = async (bytes: Buffer) => (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext === 'zip';

/** What a zip holds, without unpacking it. */
export function entriesOf(bytes: Buffer): { name: string; originalSize: number }[] {
  const entries: ReturnType<typeof entriesOf> = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

export const unpacked = (bytes: Buffer, path: string): Uint8Array | undefined =>
  unzipSync(bytes, { filter: ({ name }) => name === path })[path];

function unlessDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch {
    throw unreadable('This zip is damaged, or has a password.');
  }
}

/** The CSV files of a zip, in whatever folder, each with its name in lower case. macOS adds a hidden twin of each. */
export function csvFilesIn(zip: Buffer) {
  const entries = unlessDamaged(() => entriesOf(zip)).filter(({ name }) => /(^|[/\\])[^./\\][^/\\]*\.csv$/i.test(name));
  return entries.map(({ name, originalSize }) => ({
    name: name.replace(/.*[/\\]/, '').toLowerCase(),
    read(): Buffer {
      if (originalSize > IMPORT_LIMITS.bytes) throw tooLarge('A file in this zip is too large.');
      return Buffer.from(unlessDamaged(() => unpacked(zip, name)) ?? []);
    },
  }));
}
