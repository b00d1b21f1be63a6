import { accessSync, constants, statSync } from 'node:fs';
import path from 'node:path';

export const isRoot = process.getuid?.() === 0;

export function isProgram(file) {
  try {
    accessSync(file, constants.X_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}

/** The full path of the first of `names` found in `folders`, which are those on PATH unless given. */
export function findProgram(names, folders = (process.env.PATH ?? '').split(path.delimiter)) {
  const suffix = process.platform === 'win32' ? '.exe' : '';
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name + suffix))).find(isProgram);
}
