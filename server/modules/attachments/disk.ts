import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** The server makes every key, so no caller's text reaches a path. A key's last, random characters pick its folder. */
export const contentPath = (filesDir: string, storageKey: string) =>
  path.join(filesDir, storageKey.slice(-2), storageKey);

export const thumbnailPath = (filesDir: string, storageKey: string) => `${contentPath(filesDir, storageKey)}.thumbnail`;

/** The name of a file that is still being written. Backups skip it, and rely on finished files never changing. */
export const partPath = (file: string) => `${file}.part`;

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder to flush it, and has no need to.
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
