import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { connect } from '../platform/platform';
import { runProgram, startProgram, storageArguments } from '../testing/program';
import { makeTestStorage } from '../testing/storage';
import { requireDesk } from './openDesk';

let place;
let stored;
beforeEach(async () => {
  place = await makeTestStorage({ onDisk: true });
  stored = storageArguments(place.storage);
});
afterEach(() => place.remove());

const oneLine = (text) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${text}[^\\n]*\\n$`)) });

describe('schooldesk', { timeout: 120_000 }, () => {
  test('serve prints a fresh set-up link at each start, keeps its key private and stops cleanly', async () => {
    const links = [];
    for (const signal of ['SIGTERM', 'SIGINT']) {
      const server = await startProgram(['serve', ...stored]);
      expect((await fetch(`${server.origin}/api/health`)).status).toBe(200);
      expect((await fetch(`${server.origin}/api/demo/faults`, { method: 'POST' })).status).toBe(404);
      const { code, stdout } = await server.stop(signal);
      expect(code).toBe(0);
      links.push(/\/setup#(\S{43})/.exec(stdout)[1]);
    }
    expect(links[0]).not.toBe(links[1]);
    expect(statSync(path.join(place.storage.dataDir, 'secret.key')).mode & 0o077).toBe(0);
  });

  test('a taken port, a folder that cannot be written and a proxy without an address each get one clear line', async () => {
    const taken = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => taken.close());
    await new Promise((resolve) => taken.on('listening', resolve));
    const port = String(taken.address().port);
    expect(await runProgram(['serve', ...stored], { SCHOOLDESK_PORT: port }).ended).toMatchObject(oneLine('is taken'));

    const file = path.join(place.storage.dataDir, 'a-file');
    writeFileSync(file, '');
    expect(await runProgram(['serve', '--data', path.join(file, 'data')]).ended).toMatchObject(oneLine('Cannot write'));
    expect(await runProgram(['serve', ...stored, '--trust-proxy', 'true']).ended).toMatchObject(
      oneLine('IP addresses'),
    );
  });

  test('demo ignores the storage variables and has a fault switch', async () => {
    const unused = path.join(place.storage.dataDir, 'unused');
    const { origin, stop } = await startProgram(['demo'], {
      SCHOOLDESK_DATA: unused,
      SCHOOLDESK_DATABASE_URL: 'nowhere',
    });
    const setFault = (fault) =>
      fetch(`${origin}/api/demo/faults`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(fault),
      });
    const config = () => fetch(`${origin}/api/workspace-config?address=demo.example`);

    await setFault({ mode: 'refusing', path: '/api/workspace-config' });
    expect([(await config()).status, (await fetch(`${origin}/api/health`)).status]).toEqual([503, 200]);
    await setFault({ mode: 'unreachable' });
    await expect(config()).rejects.toThrow();
    await setFault({ mode: 'normal' });
    expect((await (await config()).json()).demoAccounts).toHaveLength(9);
    expect((await stop()).code).toBe(0);
    expect(existsSync(unused)).toBe(false);
  });

  test.each([
    ['serve', 'demo', 'belongs to a demo'],
    ['demo', 'serve', 'holds real data'],
  ])('%s refuses the data of %s, and neither migrates it nor makes a key', async (command, owner, refusal) => {
    await (await startProgram([owner, ...stored])).stop();
    const key = path.join(place.storage.dataDir, 'secret.key');
    rmSync(key);
    const { db } = connect(place.storage);
    try {
      // With a migration to apply again, opening this data would end in another error.
      await sql`delete from kysely_migration`.execute(db);
    } finally {
      await db.destroy();
    }
    expect(await runProgram([command, ...stored]).ended).toMatchObject(oneLine(refusal));
    expect(existsSync(key)).toBe(false);
  });

  test('without its key a desk is neither served nor backed up, until a new key is accepted', async () => {
    await (await startProgram(['serve', ...stored])).stop();
    const key = path.join(place.storage.dataDir, 'secret.key');
    rmSync(key);
    for (const command of [['serve'], ['backup', `${key}.tar.gz`]]) {
      expect(await runProgram([...command, ...stored]).ended).toMatchObject(oneLine('does not hold the secret.key'));
    }
    expect(existsSync(key)).toBe(false);
    await (await startProgram(['serve', '--accept-new-key', ...stored])).stop();
    await expect(requireDesk(place.storage)).resolves.toBeUndefined();
  });
});
