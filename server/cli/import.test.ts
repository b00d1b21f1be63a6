import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../testing';
import { importCommands } from './import';

it('imports beside a running server, and fails with the line and cause of a wrong row', async () => {
  const desk = await startTestServer({ onDisk: true });
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => {
    process.exitCode = undefined;
    printed.mockRestore();
    return desk.close();
  });
  const { dataDir, databaseUrl } = desk.platform.storage;
  async function run(content, ...flags) {
    const file = path.join(dataDir, 'list.csv');
    writeFileSync(file, content);
    process.exitCode = undefined;
    const place = [
      '--workspace',
      'Demo.example',
      '--data',
      dataDir,
      ...(databaseUrl ? ['--database-url', databaseUrl] : []),
    ];
    await importCommands[0].parseAsync(['assets', file, ...place, ...flags], { from: 'user' });
    const saved = (await desk.as('admin').get('/assets')).body.items.length;
    return { failed: Boolean(process.exitCode), saved, output: printed.mock.lastCall[0] };
  }

  expect(await run('Tag\nK-1', '--dry-run')).toMatchObject({ failed: false, saved: 0 });
  expect(await run('Tag,Status\nK-1,\nK-2,Lent')).toEqual({
    failed: true,
    saved: 0,
    output: expect.stringContaining('Line 3, wrong: K-2 - The status "Lent" is not known.'),
  });
  const chosen = ['--column', 'Sticker=Asset tag', '--column', 'State=status', '--value', 'lent=In use'];
  expect(await run('Sticker,State\nK-1,Lent', ...chosen)).toMatchObject({ failed: false, saved: 1 });
  const rest = path.join(dataDir, 'rest.csv');
  expect(await run('Sticker,State\nK-2,\nK-3,Odd', '--skip-wrong', rest)).toMatchObject({ failed: true, saved: 2 });
  expect(readFileSync(rest, 'utf8')).toMatch(/3,"The status .*","K-3","Odd"/);
});
