import { existsSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { codeFor, GOOD_PASSWORD } from '../testing/accounts';
import { runProgram, storageArguments } from '../testing/program';

let desk;
beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
});
afterAll(() => desk.close());

const run = (...words) => runProgram([...words, ...storageArguments(desk.platform.storage)]).ended;
const follow = async ({ stdout }) =>
  (await desk.visitor.post('/auth/link', { token: /\/welcome#(\S+)/.exec(stdout)[1], password: GOOD_PASSWORD })).body;

describe('beside a running server', { timeout: 120_000 }, () => {
  test('workspace create prints a link that signs its first admin in', async () => {
    const names = ['--name', 'Maple Street', '--admin-name', 'Ada Reyes', '--admin-email', 'Ada@maple.example'];
    const result = await run(
      'workspace',
      'create',
      '--address',
      'maple.example',
      ...names,
      '--public-url',
      'https://maple.example',
    );
    expect(result.stdout).toContain('https://maple.example/welcome#');
    expect(await follow(result)).toMatchObject({
      user: { email: 'ada@maple.example', roles: ['admin'] },
      workspace: { address: 'maple.example' },
    });
  });

  test('user invite prints a link, and refuses the same email a second time', async () => {
    const invite = () =>
      run(
        'user',
        'invite',
        'sam@demo.example',
        '--workspace',
        'demo.example',
        '--name',
        'Sam Lee',
        '--role',
        'technician',
      );
    expect((await follow(await invite())).user).toMatchObject({ name: 'Sam Lee', roles: ['technician'] });
    expect(await invite()).toMatchObject({ code: 1, stderr: 'Sam Lee has this email already.\n' });
  });

  test('user reset-link knows nothing of staff who have tickets but no account', async () => {
    const { body } = await desk.as('admin').post('/people', { name: 'Ana', kind: 'staff', email: 'ana@demo.example' });
    expect((await desk.as('admin').post('/tickets', { subject: 'Hum', requesterPersonId: body.id })).status).toBe(201);
    const result = await run('user', 'reset-link', 'ana@demo.example', '--workspace', 'demo.example');
    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('has no user') });
  });

  test('user reset-link recovers an admin from every lock at once, but only when asked to', async () => {
    const admin = desk.as('admin');
    const { secret } = (await admin.post('/me/authenticator', { password: 'demo-password' })).body;
    await admin.post('/me/authenticator/confirm', { code: codeFor(secret) });
    const { db } = desk.platform;
    await db.updateTable('workspaces').set({ localSignIn: 0 }).where('id', '=', desk.workspaceId).execute();
    await db.updateTable('roles').set({ permissions: '[]' }).where('workspaceId', '=', desk.workspaceId).execute();
    await db.updateTable('users').set({ active: 0 }).where('id', '=', desk.userIds.admin).execute();
    const reset = (...flags) =>
      run('user', 'reset-link', 'admin@demo.example', '--workspace', 'demo.example', ...flags);

    expect(await reset()).toMatchObject({ code: 1, stderr: expect.stringContaining('--recover-admin') });
    expect((await follow(await reset('--recover-admin'))).user.permissions).toContain('workspace.administer');
  });

  test('a user command refuses a folder without a database, and makes nothing there', async () => {
    const folder = path.join(desk.platform.storage.dataDir, 'mistyped');
    const result = await runProgram([
      'user',
      'reset-link',
      'a@demo.example',
      '--workspace',
      'demo.example',
      '--data',
      folder,
    ]).ended;
    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('There is no desk') });
    expect(existsSync(folder)).toBe(false);
  });
});
