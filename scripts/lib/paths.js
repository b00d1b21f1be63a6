import { readFileSync } from 'node:fs';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');
export const inRoot = (...parts) => path.join(root, ...parts);
export const readJson = (file) => JSON.parse(readFileSync(inRoot(file), 'utf8'));

export const builtProgram = inRoot('dist/cli.js');
export const builtWebApp = inRoot('dist/web');
