import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { attempt } from 'es-toolkit/util';
import type { Job } from '../platform/jobs';

const STAGING_NAME = /^(backup|restore)-[a-z\d]{6}$/i;
const OWN_FILES = { lock: '.schooldesk-lock', archive: '.schooldesk-archive' };

/** Where an archive is written until it is whole. */
export const partialArchive = (archive: string, folder: string) => `${archive}.${path.basename(folder)}.part`;

/** The system lifts SQLite's file lock when its process dies, however it dies. Throws while another holds it. */
function lock(folder: string) {
  const holder = new Sqlite(path.join(folder, OWN_FILES.lock), { timeout: 0 });
  const [refusal] = attempt(() => holder.exec('begin exclusive'));
  if (!refusal) return () => void holder.close();
  holder.close();
  throw refusal;
}

const remove = (name: string) => rmSync(name, { recursive: true, force: true, maxRetries: 3 });

/** The note of the archive goes last, so that a server that may not write there leaves that to the next backup. */
function removeStaging(folder: string): void {
  const inFolder = (name: string) => path.join(folder, name);
  for (const name of readdirSync(folder)) if (!Object.values(OWN_FILES).includes(name)) remove(inFolder(name));
  const note = inFolder(OWN_FILES.archive);
  if (existsSync(note)) remove(partialArchive(readFileSync(note, 'utf8'), folder));
  remove(folder);
}

/** Removes what a killed backup or restore has left, which holds records and the key. */
export function sweepStaging(dataDir: string): void {
  for (const name of readdirSync(dataDir).filter((entry) => STAGING_NAME.test(entry))) {
    const folder = path.join(dataDir, name);
    // An operator's folder can have such a name, and even the same contents. Only our lock tells them apart.
    if (!existsSync(path.join(folder, OWN_FILES.lock))) continue;
    attempt(() => {
      lock(folder)();
      removeStaging(folder);
    });
  }
}

export const stagingSweep: Job = {
  name: 'sweep-staging',
  everyMs: 60_000,
  run: ({ storage }) => Promise.resolve(sweepStaging(storage.dataDir)),
};

/** A folder to assemble a backup or restore in. It goes at `close`, when the process exits, or else at a later sweep. */
export function openStaging(dataDir: string, purpose: 'backup' | 'restore', archive?: string) {
  sweepStaging(dataDir);
  const folder = mkdtempSync(path.join(dataDir, `${purpose}-`));
  const unlock = lock(folder);
  if (archive) writeFileSync(path.join(folder, OWN_FILES.archive), path.resolve(archive));
  function close() {
    process.off('exit', close);
    unlock();
    // A write that is under way can add a file behind the first pass, whose own retries do not look again.
    attempt(() => removeStaging(folder));
    remove(folder);
  }
  process.on('exit', close);
  return { folder, close };
}
