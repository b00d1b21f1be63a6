import { existsSync } from 'node:fs';
import { inRoot, readJson, root } from './paths.js';
import { npm, run, say, ScriptError } from './run.js';

/** npm's own record of what it has installed. */
const installedRecord = 'node_modules/.package-lock.json';

export const sqlitePackage = 'node_modules/better-sqlite3';
export const sqliteBinary = 'build/Release/better_sqlite3.node';

function npmHere(...args) {
  // An outer npm passes its settings down, and those of `install --global` or `pack --dry-run` would misdirect this one.
  const here = [`--prefix=${root}`, '--global=false', '--dry-run=false', '--install-links=false'];
  return run([...npm, ...args, ...here], { stdio: ['ignore', process.stderr, process.stderr] });
}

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

/** Installs the packages without running their scripts, so SQLite's native part is still to come. */
export async function installPackagesIfStale() {
  requireSupportedNode();
  const isCurrent =
    existsSync(inRoot(installedRecord)) &&
    matchesLockfile(readJson('package-lock.json').packages, readJson(installedRecord).packages);
  if (isCurrent) return;

  say('Installing packages.');
  await npmHere('ci', '--ignore-scripts', '--include=dev', '--no-audit', '--no-fund');
}

export async function installSqliteIfMissing() {
  if (existsSync(inRoot(sqlitePackage, sqliteBinary))) return;
  say('Installing SQLite. Where it has to be compiled, that takes a minute or two.');
  await npmHere('rebuild', 'better-sqlite3');
}

export async function installIfStale() {
  await installPackagesIfStale();
  await installSqliteIfMissing();
}
