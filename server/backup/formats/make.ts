// Writes the newest format's archive from the small demo.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { modules } from '../../app';
import { usingPlatform } from '../../cli/openDesk';
import { seedDemo } from '../../demo/seed';
import { migrationsOf } from '../../platform/platform';
import { writeBackup } from '../backup';

const format = Object.keys(migrationsOf(modules)).sort().at(-1)?.split('_')[0];
const file = fileURLToPath(new URL(`${format}.tar.gz`, import.meta.url));
const storage = { dataDir: await mkdtemp(path.join(tmpdir(), 'schooldesk-format-')) };
try {
  await usingPlatform(storage, (platform) => seedDemo(platform, 'small'));
  await writeBackup(storage, file);
  console.log(`Wrote ${file}`);
} finally {
  await rm(storage.dataDir, { recursive: true });
}
