import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { dataLayout } from '../platform/platform';
import { administer, makeTestStorage } from './storage';

const ARCHIVE = fileURLToPath(new URL('../backup/formats/0001.desk.tar.gz', import.meta.url));

/** What a program held that had signed in and written a note under the key `before-the-upgrade`. */
interface Caller {
  at: string;
  refreshToken: string;
  ticketId: string;
}

/**
 * A desk as release 0.1.0 left it, in the database under test and not yet upgraded. That release wrote all of the
 * archive: its data folder, a dump of the same records in PostgreSQL, and the storage of a browser that was offline.
 */
export async function makeReleasedDesk() {
  const place = await makeTestStorage({ onDisk: true });
  const { dataDir, databaseUrl } = place.storage;
  const read = (name: string) => readFileSync(path.join(dataDir, name), 'utf8');
  await extract({ file: ARCHIVE, cwd: dataDir });
  if (databaseUrl) {
    rmSync(dataLayout(dataDir).database);
    await administer(databaseUrl, read('postgres.sql'));
  }
  return { ...place, caller: JSON.parse(read('caller.json')) as Caller };
}
