import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { findProgram } from '../lib/programs.js';

/** Debian and Ubuntu keep the server's programs here, one folder a release, off PATH. */
const debianFolder = '/usr/lib/postgresql';

function debianReleases() {
  if (!existsSync(debianFolder)) return [];
  return readdirSync(debianFolder)
    .sort((a, b) => Number(b) - Number(a))
    .map((release) => path.join(debianFolder, release, 'bin'));
}

/** The folder that holds `initdb` and `postgres`, or undefined when no server is installed. */
export function findPostgres() {
  const initdb = findProgram(['initdb'], debianReleases()) ?? findProgram(['initdb']);
  return initdb && path.dirname(realpathSync(initdb));
}
