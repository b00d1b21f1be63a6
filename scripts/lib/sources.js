import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { root } from './paths.js';

/** Installed, generated and hidden entries, and tests: none of them is an input of a build. */
const notSource = /^(node_modules|dist|testing|ios|android|\..*)$|\.test\.[jt]sx?$/;

/** The source files at or under each of `entries`, relative to `base`, in a stable order. */
export function sourceFiles(entries, base = root) {
  return entries.flatMap((entry) => {
    const stats = statSync(path.join(base, entry), { throwIfNoEntry: false });
    if (!stats?.isDirectory()) return stats ? [entry] : [];
    const names = readdirSync(path.join(base, entry)).filter((name) => !notSource.test(name));
    return sourceFiles(
      names.sort().map((name) => `${entry}/${name}`),
      base,
    );
  });
}

/** A hash of the names and contents of source files, and of any settings that shape what is built from them. */
export function fingerprint(entries, { settings = {}, base = root } = {}) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sourceFiles(entries, base)) hash.update(`\0${file}\0`).update(readFileSync(path.join(base, file)));
  return hash.digest('hex');
}
