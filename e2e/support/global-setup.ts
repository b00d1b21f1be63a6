import { buildIfStale } from '../../scripts/build/index.js';

export default async function buildTheApp() {
  await buildIfStale({ quick: true });
}
