import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { installIfStale } from '../lib/install.js';
import { builtProgram, builtWebApp, inRoot } from '../lib/paths.js';
import { say, secondsSince } from '../lib/run.js';
import { fingerprint } from '../lib/sources.js';
import { publicSettings } from './expo.js';
import { buildServer } from './server.js';
import { buildWebApp } from './web.js';

const sharedInputs = ['contract', 'package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/build'];

async function buildPart({ name, title, output, build, stamp, acceptedStamps = [stamp] }) {
  const stampFile = inRoot('dist/.stamps', name);
  const isBuilt = existsSync(output) && existsSync(stampFile);
  if (isBuilt && acceptedStamps.includes(readFileSync(stampFile, 'utf8'))) return false;

  say(`Building ${title}${isBuilt ? ' again, because its sources changed' : ''}.`);
  const start = performance.now();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
  say(`Built ${title} in ${secondsSince(start)}.`);
  return true;
}

export function buildServerIfStale() {
  return buildPart({
    name: 'server',
    title: 'the server',
    output: builtProgram,
    build: buildServer,
    stamp: fingerprint(['server', ...sharedInputs]),
  });
}

/** A `quick` build compresses less, so a full build replaces a quick one but never the reverse. */
export function buildWebAppIfStale({ quick = process.env.SCHOOLDESK_QUICK_BUILD === '1' } = {}) {
  const fullStamp = fingerprint(['client', ...sharedInputs], { settings: publicSettings() });
  const stamp = quick ? `${fullStamp} quick` : fullStamp;
  return buildPart({
    name: 'web',
    title: 'the web app',
    output: path.join(builtWebApp, 'index.html'),
    build: () => buildWebApp({ quick }),
    stamp,
    acceptedStamps: [stamp, fullStamp],
  });
}

/** Installs and builds whatever is missing or stale, and tells whether anything was built. */
export async function buildIfStale(options) {
  await installIfStale();
  const builtServer = await buildServerIfStale();
  const builtWeb = await buildWebAppIfStale(options);
  return builtServer || builtWeb;
}
