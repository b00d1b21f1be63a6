import { existsSync } from 'node:fs';
import { inRoot, readJson, root } from './paths.js';
import { npm, run, say, ScriptError } from './run.js';

/** npm's own record of what it has installed. */
const installedRecord = 'node_modules/.package-lock.json';

/** Whether every locked package is installed at its locked version. Optional ones may be for another system. */
export function matchesLockfile(locked, installed) {
  return Object.entries(locked)
    .filter(([location]) => location.includes('node_modules/'))
    .every(([location, { version, optional }]) =>
      installed[location] ? installed[location].version === version : optional,
    );
}

function requireSupportedNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new ScriptError(`Schooldesk needs Node.js ${oldest} or later, and this is ${process.versions.node}.`);
  }
}

export async function installIfStale() {
  requireSupportedNode();
  const isCurrent =
    existsSync(inRoot(installedRecord)) &&
    matchesLockfile(readJson('package-lock.json').packages, readJson(installedRecord).packages);
  if (isCurrent) return;

  say('Installing packages. The first time takes a few minutes.');
  // An outer npm passes its settings down, and those of `install --global` or `pack --dry-run` would misdirect this one.
  const here = [`--prefix=${root}`, '--global=false', '--dry-run=false', '--install-links=false', '--include=dev'];
  await run([...npm, 'ci', ...here, '--no-audit', '--no-fund'], { stdio: ['ignore', process.stderr, process.stderr] });
}
