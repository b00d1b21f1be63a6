import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Db } from '../../platform/database/tables';
import { contentPath, thumbnailPath } from './disk';

/** A backup of a running desk also catches files that came or went around its moment, which no record holds. */
export async function eraseUnheldFiles(db: Db, filesDir: string, names: string[]): Promise<void> {
  const originals = db.selectFrom('receivedMails').select('storageKey').where('storageKey', 'is not', null);
  const rows = await originals
    .$narrowType<{ storageKey: string }>()
    .unionAll(db.selectFrom('attachments').select('storageKey'))
    .execute();
  const held = new Set(
    rows.flatMap(({ storageKey: key }) => [contentPath(filesDir, key), thumbnailPath(filesDir, key)]),
  );
  for (const file of names.map((name) => path.join(filesDir, name))) if (!held.has(file)) await rm(file);
}
