import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { extract } from 'tar';
import { bundleServer } from '../../scripts/build/server.js';
import { builtProgram, builtWebApp, inRoot } from '../../scripts/lib/paths.js';
import { isolatedEnvironment, startServerProcess } from '../../scripts/lib/server-process.js';

export type ServerKind = 'demo' | 'released' | 'empty';
export type FaultMode = 'normal' | 'slow' | 'refusing' | 'unreachable';
export type DeskServer = Awaited<ReturnType<typeof startDeskServer>>;

const newFolder = () => mkdtemp(path.join(tmpdir(), 'schooldesk-e2e-'));

/** Seeds the demo that each test's server starts from a copy of, and returns what deletes it. */
export async function seedDemoOnce() {
  const folder = await newFolder();
  const server = await startServerProcess(['demo', '--data', folder, '--port', '0']);
  await server.stop();
  // Playwright's workers inherit the environment.
  process.env.SEEDED_DEMO_FOLDER = folder;
  return () => rm(folder, { recursive: true, force: true });
}

/** Bundles what `hostDemo` loads, where it finds the installed packages, and returns what deletes it. */
export async function bundleDemoHost() {
  const cache = inRoot('node_modules/.cache');
  await mkdir(cache, { recursive: true });
  const folder = await mkdtemp(path.join(cache, 'schooldesk-e2e-'));
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ type: 'module' }));
  await bundleServer({ in: 'server/testing/demoHost.ts', out: 'host' }, folder);
  process.env.DEMO_HOST = pathToFileURL(path.join(folder, 'host.js')).href;
  process.env.SCHOOLDESK_WEB_DIR = builtWebApp;
  return () => rm(folder, { recursive: true, force: true });
}

/** Loading the server costs more than most tests do, so a worker loads it once and runs each test's demo itself. */
async function hostDemo(dataFolder: string, port: string) {
  const host = await import(process.env.DEMO_HOST!);
  return host.hostDemo(dataFolder, Number(port));
}

/** A fresh demo, or the built program on a demo that release 0.1.0 left or with `serve` on an empty folder. */
export async function startDeskServer(kind: ServerKind) {
  const dataFolder = await newFolder();
  if (kind === 'demo') await cp(process.env.SEEDED_DEMO_FOLDER!, dataFolder, { recursive: true });
  if (kind === 'released') await extract({ file: inRoot('server/backup/formats/0001.desk.tar.gz'), cwd: dataFolder });
  const args = [kind === 'empty' ? 'serve' : 'demo', '--data', dataFolder];
  const startOn = (port: string) =>
    kind === 'demo' ? hostDemo(dataFolder, port) : startServerProcess([...args, '--port', port]);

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
    /** Runs an operator's command on the server's data. */
    command: (...words: string[]) =>
      promisify(execFile)(process.execPath, [builtProgram, ...words, '--data', dataFolder], {
        env: isolatedEnvironment(),
      }),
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
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
