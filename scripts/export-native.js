import { expo } from './build/expo.js';
import { installPackagesIfStale } from './lib/install.js';
import { inRoot } from './lib/paths.js';
import { main, say, secondsSince } from './lib/run.js';

// Bundling for the phones catches imports that only the web accepts. Hermes has no compiler for Linux on Arm, and
// bytecode or minifying would prove nothing more.
await main(async () => {
  await installPackagesIfStale();
  const start = performance.now();
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await expo(['export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', inRoot('client/dist/native')], {
    quiet: true,
  });
  say(`Exported the iOS and Android bundles to client/dist/native in ${secondsSince(start)}.`);
});
