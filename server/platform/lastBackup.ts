import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A file and not a row, so that a backup never waits for the write lock. */
const fileIn = (dataDir: string) => path.join(dataDir, 'last-backup');

export const noteBackup = (dataDir: string, at: string) => writeFile(fileIn(dataDir), at);

export async function readLastBackup(dataDir: string): Promise<string | undefined> {
  return existsSync(fileIn(dataDir)) ? readFile(fileIn(dataDir), 'utf8') : undefined;
}
