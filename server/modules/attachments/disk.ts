import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Keys are made by the server, so nothing that a caller sends reaches a path. Their random end spreads the folders. */
export const contentPath = (filesDir: string, storageKey: string) =>
  path.join(filesDir, storageKey.slice(-2), storageKey);

export const thumbnailPath = (filesDir: string, storageKey: string) => `${contentPath(filesDir, storageKey)}.thumbnail`;

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the bytes and the file's name would survive a power cut. */
export async function writeDurably(file: string, chunks: Chunks): Promise<void> {
  const folder = path.dirname(file);
  const created = await mkdir(folder, { recursive: true, mode: 0o700 });
  await pipeline(chunks, createWriteStream(file, { mode: 0o600, flush: true }));
  await syncFolder(folder);
  if (created) await syncFolder(path.dirname(folder));
}

export async function eraseFiles(filesDir: string, storageKey: string): Promise<void> {
  await rm(contentPath(filesDir, storageKey), { force: true });
  await rm(thumbnailPath(filesDir, storageKey), { force: true });
}
