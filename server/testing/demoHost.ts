import { Writable } from 'node:stream';
import { modules } from '../app';
import { startDemo } from '../demo/run';
import { openPlatform } from '../platform/platform';

/** Serves a seeded demo folder from the caller's process, for browser tests. */
export async function hostDemo(dataDir: string, port: number) {
  let log = '';
  const logStream = new Writable({
    write(line, _encoding, done) {
      log += String(line);
      done();
    },
  });
  const platform = await openPlatform({ dataDir }, modules);
  const options = { host: '127.0.0.1', port, logLevel: 'info', logStream };
  const server = await startDemo(platform, options);
  let stopped: Promise<void> | undefined;
  return {
    url: server.address,
    output: () => log,
    stop: () => (stopped ??= server.stop(0).then(() => platform.db.destroy())),
  };
}
