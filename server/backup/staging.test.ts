import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openStaging, partialArchive, sweepStaging } from './staging';

test("a sweep takes what a killed backup left, and neither a running one's nor an operator's folder", () => {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'schooldesk-staging-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const at = (name) => path.join(dataDir, name);
  const running = openStaging(dataDir, 'backup', at('desk.tar.gz'));
  cpSync(running.folder, at('backup-killed'), { recursive: true });
  for (const folder of [running.folder, at('backup-killed')])
    writeFileSync(partialArchive(at('desk.tar.gz'), folder), '');
  // An archive that was unpacked long ago, beside the lock file of the operator's own script.
  mkdirSync(at('backup-monday/tables'), { recursive: true });
  writeFileSync(at('backup-monday/.lock'), '');
  utimesSync(at('backup-monday'), 0, 0);

  sweepStaging(dataDir);
  const name = path.basename(running.folder);
  expect(readdirSync(dataDir).sort()).toEqual([name, 'backup-monday', `desk.tar.gz.${name}.part`].sort());
  running.close();
  expect(readdirSync(dataDir)).toEqual(['backup-monday']);
});
