import path from 'node:path';
import { root } from '../lib/paths.js';

export const testCode = /\.test\.tsx?$|\/testing(\/|\.tsx?$|$)/;

/** The file being linted, from the repository's root. */
export const repositoryPath = (context) => path.relative(root, context.filename).replaceAll(path.sep, '/');
