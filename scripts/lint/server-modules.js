import { readFileSync } from 'node:fs';
import { inRoot } from '../lib/paths.js';
import { sourceFiles } from '../lib/sources.js';

const read = (file) => readFileSync(inRoot(file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured);

/** The server module that a repository path lies in, if any. */
export const serverModuleOf = (file) => /^server\/modules\/([^/]+)/.exec(file)?.[1];

/** The modules as `server/app.ts` lists them. */
export const moduleOrder = captures(read('server/app.ts'), /^ {2}(\w+)Module[,(]/gm);

const tablesIn = (file) =>
  captures(read(file), /^ {2}interface Tables \{$(.*?)^ {2}\}$/gms).flatMap((body) => captures(body, /^ {4}(\w+):/gm));

/** A table belongs to the module that adds it to `Tables`. */
export const tableOwners = new Map(
  sourceFiles(['server/modules']).flatMap((file) => tablesIn(file).map((table) => [table, serverModuleOf(file)])),
);
