import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { matchesLockfile } from './install.js';
import { fingerprint } from './sources.js';

const locked = {
  '': { version: '1.0.0' },
  'node_modules/zod': { version: '4.0.0' },
  'node_modules/fsevents': { version: '2.0.0', optional: true },
};

test('an install is current without the optional packages of other systems', () => {
  expect(matchesLockfile(locked, { 'node_modules/zod': { version: '4.0.0' } })).toBe(true);
});

test('an install is stale when a package is missing or at another version', () => {
  expect(matchesLockfile(locked, {})).toBe(false);
  expect(matchesLockfile(locked, { 'node_modules/zod': { version: '4.0.1' } })).toBe(false);
});

test('a build is stale after a change to a source or a setting, but not to a test or a package', () => {
  const base = mkdtempSync(path.join(tmpdir(), 'schooldesk-sources-'));
  onTestFinished(() => rmSync(base, { recursive: true }));
  function afterWriting(file, text) {
    mkdirSync(path.dirname(path.join(base, file)), { recursive: true });
    writeFileSync(path.join(base, file), text);
    return fingerprint(['server'], { base });
  }

  const built = afterWriting('server/app.ts', 'one');
  expect(afterWriting('server/app.ts', 'one')).toBe(built);
  expect(afterWriting('server/app.test.ts', 'a test')).toBe(built);
  expect(afterWriting('server/node_modules/pg/index.js', 'a package')).toBe(built);
  expect(fingerprint(['server'], { base, settings: { address: 'desk.example' } })).not.toBe(built);
  expect(afterWriting('server/app.ts', 'two')).not.toBe(built);
});
