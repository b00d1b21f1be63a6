import { pathToFileURL } from 'node:url';
import { buildIfStale } from './build/index.js';
import { builtProgram } from './lib/paths.js';
import { main } from './lib/run.js';

// The program takes over this process, so arguments, signals and the exit code need no relaying.
await main(async () => {
  await buildIfStale();
  process.argv[1] = builtProgram;
  await import(pathToFileURL(builtProgram).href);
});
