import { realpathSync } from 'node:fs';
import path from 'node:path';
import { buildIfStale } from './build/index.js';
import { root } from './lib/paths.js';
import { main } from './lib/run.js';

// npm runs this when it packs the project or installs it from git, which need a build. It also runs it after an install
// inside a checkout, which does not: each command there builds what it needs.
const { npm_command: command, npm_config_global: isGlobal, INIT_CWD: startedIn = root } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isInCheckout = isGlobal !== 'true' && (realpathSync(startedIn) + path.sep).startsWith(root + path.sep);

if (isPacking || !isInCheckout) await main(() => buildIfStale(isPacking ? { quick: false } : {}));
