import { buildIfStale } from '../../scripts/build/index.js';
import { bundleDemoHost, seedDemoOnce } from './server.ts';

export default async function prepareTheApp() {
  await buildIfStale({ quick: true });
  const removals = await Promise.all([seedDemoOnce(), bundleDemoHost()]);
  return () => Promise.all(removals.map((remove) => remove()));
}
