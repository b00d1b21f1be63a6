// Writes the newest format's archive from the small demo.
import { fileURLToPath } from 'node:url';
import { modules } from '../../app';
import { usingPlatform } from '../../cli/place';
import { seedDemo } from '../../demo/seed';
import { migrationsOf } from '../../platform/platform';
import { makeTestStorage } from '../../testing/storage';
import { writeBackup } from '../backup';

const format = Object.keys(migrationsOf(modules)).sort().at(-1)?.split('_')[0];
const file = fileURLToPath(new URL(`${format}.tar.gz`, import.meta.url));
const place = await makeTestStorage({ onDisk: true });
try {
  await usingPlatform(place.storage, (platform) => seedDemo(platform, 'small'));
  await writeBackup(place.storage, file);
  console.log(`Wrote ${file}`);
} finally {
  await place.remove();
}
