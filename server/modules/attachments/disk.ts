import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Keys are made by the server, so nothing that a caller sends reaches a path. Their random end spreads the folders. */
export const contentPath = (filesDir: string, storageKey: string) =>
  path.join(filesDir, storageKey.slice(-2), storageKey);

export const thumbnailPath = (filesDir: string, storageKey: string) => `${contentPath(filesDir, storageKey)}.thumbnail`;

/** A backup skips these, and relies on a file never changing once it has its final name. */
export const partPath = (file: string) => `${file}.part`;

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Writes what will become `file`, replacing an earlier try. */
export async function writePart(file: string, chunks: Chunks): Promise<void> {
  const folder = path.dirname(file);
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(path.dirname(folder));
  await pipeline(chunks, createWriteStream(partPath(file), { mode: 0o600, flush: true }));
}

/** Resolves once the bytes and their final name would survive a power cut. */
export async function publishPart(file: string): Promise<void> {
  await rename(partPath(file), file);
  await syncFolder(path.dirname(file));
}

export async function eraseFiles(filesDir: string, storageKey: string): Promise<void> {
  const files = [contentPath(filesDir, storageKey), thumbnailPath(filesDir, storageKey)];
  await Promise.all([...files, ...files.map(partPath)].map((file) => rm(file, { force: true })));
}
