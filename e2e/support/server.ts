import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerProcess } from '../../scripts/lib/server-process.js';

export type ServerKind = 'demo' | 'stored-demo' | 'empty';
export type FaultMode = 'normal' | 'slow' | 'refusing' | 'unreachable';
export type DeskServer = Awaited<ReturnType<typeof startDeskServer>>;

/** Runs the built program on a free port: a demo in memory, a demo on disk, or `serve` on an empty folder. */
export async function startDeskServer(kind: ServerKind) {
  const dataFolder = kind === 'demo' ? undefined : await mkdtemp(path.join(tmpdir(), 'schooldesk-e2e-'));
  const args = [kind === 'empty' ? 'serve' : 'demo', ...(dataFolder ? ['--data', dataFolder] : [])];
  const startOn = (port: string) => startServerProcess([...args, '--port', port]);

  let running = await startOn('0');
  const url: string = running.url;

  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    await running.stop(signal);
  };
  const start = async () => {
    running = await startOn(new URL(url).port);
  };

  return {
    url,
    dataFolder,
    stop,
    /** Starts a stopped server again at the same address. */
    start,
    async restart() {
      await stop();
      await start();
    },
    /** All that the server has printed since it last started. */
    output: (): string => running.output(),
    /** The one-time link of the latest start of a server that is not set up. */
    async setupLink(): Promise<string> {
      const [, link] = await running.printed(/Finish setting up: (\S+)\s/);
      return link;
    },
    /** Sets the demo's fault switch, for every route or those under `pathPrefix`. */
    async setFault(mode: FaultMode, pathPrefix?: string) {
      const response = await fetch(`${url}/api/demo/faults`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ mode, path: pathPrefix }),
      });
      if (!response.ok) throw new Error(`The fault switch answered ${response.status}: ${await response.text()}`);
    },
    async dispose() {
      await stop('SIGKILL');
      if (dataFolder) await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
