import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inRoot } from '../lib/paths.js';
import { run, tool } from '../lib/run.js';
import { fingerprint } from '../lib/sources.js';

/** The variables that Expo writes into the app's code, directly or through app.config.ts. */
export function publicSettings() {
  return Object.entries(process.env)
    .filter(([name]) => /^(EXPO_PUBLIC_|SCHOOLDESK_(APP_ID|SERVER_URL)$)/.test(name))
    .sort();
}

/**
 * Metro caches in the temporary folder by file content, so checkouts can share it. Its keys leave out the app's
 * configuration and public settings, which it inlines, so each combination of those gets a folder of its own.
 */
function metroCacheFolder() {
  const key = fingerprint(['client/app.config.ts'], { settings: publicSettings() });
  const folder = path.join(tmpdir(), `schooldesk-metro-${process.getuid?.() ?? 'user'}`, key.slice(0, 12));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Runs Expo's command line for the client, without its account, version or telemetry services. */
export function expo(args, { env, ...options } = {}) {
  const cache = metroCacheFolder();
  return run([...tool('expo'), ...args], {
    cwd: inRoot('client'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache, TEMP: cache, ...env },
    ...options,
  });
}
