import { buildIfStale } from './build/index.js';
import { main, say } from './lib/run.js';

await main(async () => {
  if (!(await buildIfStale())) say('The server and the web app are up to date.');
});
