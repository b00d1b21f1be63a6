import { createReadStream } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { Zip, ZipDeflate } from 'fflate';
import type { Platform } from '../../../platform/platform';
import { Problem } from '../../../platform/problem';
import { listFiles } from './files';
import type { Records } from './gather';
import { recordsPage } from './recordsPage';
import { reviewPage } from './reviewPage';

/** Within what a ZIP file holds without its 64-bit extension, which the library does not write. */
const MOST = { gigabytes: 2, files: 60_000 };

type Entry = [name: string, read: () => Iterable<string> | AsyncIterable<Buffer>];

async function* zipOf(entries: Entry[]): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  for (const [name, read] of entries) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    for await (const part of read()) {
      entry.push(Buffer.from(part));
      yield* packed.splice(0);
      await nextTurn();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}

export async function packRecords({ filesDir }: Platform, records: Records): Promise<AsyncIterable<Uint8Array>> {
  const files = await listFiles(filesDir, records);
  if (files.length > MOST.files || sumBy(files, ({ size = 0 }) => size) > MOST.gigabytes * 1024 ** 3) {
    const detail = `One download holds at most ${MOST.gigabytes} GB in ${MOST.files} files, and this person has more.`;
    throw Problem.conflict('too_large', detail);
  }
  return zipOf([
    ['records.html', () => recordsPage(records)],
    ['for-review/notes.html', () => reviewPage(records, files)],
    ...files
      .filter(({ size }) => size !== undefined)
      .map(({ path, onDisk }): Entry => [`for-review/${path}`, () => createReadStream(onDisk)]),
  ]);
}
