import { buildIfStale } from '../../scripts/build/index.js';
import { seedDemoOnce } from './server.ts';

export default async function prepareTheApp() {
  await buildIfStale({ quick: true });
  return seedDemoOnce();
}
