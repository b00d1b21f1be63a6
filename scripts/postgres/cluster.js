import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isRoot } from '../lib/programs.js';
import { waitForOutput } from '../lib/wait-for-output.js';
import { findPostgres } from './find.js';

/** Durability is traded for speed, because the data lives for one test run. */
const settings = {
  listen_addresses: '127.0.0.1',
  unix_socket_directories: '',
  max_connections: 300,
  fsync: 'off',
  synchronous_commit: 'off',
  full_page_writes: 'off',
};

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function unprivilegedAccount() {
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {};
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. `url` is its administrator's; `stop` also deletes its data. */
export async function startCluster(otherSettings = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: no initdb was found.');

  const folder = mkdtempSync(path.join(tmpdir(), 'schooldesk-postgres-'));
  const account = unprivilegedAccount();
  if (isRoot) chownSync(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };

  const initOptions = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'];
  execFileSync(path.join(programs, 'initdb'), ['-D', folder, ...initOptions], options);

  const port = await freePort();
  const flags = Object.entries({ ...settings, ...otherSettings, port }).map(([name, value]) => `--${name}=${value}`);
  let server;
  let exited;
  async function launch() {
    server = spawn(path.join(programs, 'postgres'), ['-D', folder, ...flags], options);
    exited = once(server, 'exit');
    await waitForOutput(server, /ready to accept connections/);
  }
  const shutDownAtOnce = () => server.kill('SIGQUIT');
  process.once('exit', shutDownAtOnce);
  await launch();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Shuts it down and keeps its data, until `resume`. */
    pause: async () => {
      server.kill('SIGINT');
      await exited;
    },
    resume: launch,
    async stop() {
      process.off('exit', shutDownAtOnce);
      shutDownAtOnce();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
