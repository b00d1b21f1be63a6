import { expect, test } from 'vitest';
import { createApp } from '../../app';
import { sendMail } from '../../modules/mail';
import { TaskRunner } from '../../platform/tasks/runner';
import { startTestServer } from '../../testing';
import { catchMail } from './catching';
import { MAIL_PAGE_PATH, showCaughtMail } from './extension';

test('the demo shows its mail while it says that none is set up, and steps aside for real settings', async () => {
  const desk = await startTestServer({ publicUrl: 'http://127.0.0.1:8080' });
  const { platform } = desk;
  const catcher = await catchMail(platform);
  const app = await createApp({ platform, logLevel: 'error', extend: (each) => showCaughtMail(each, catcher) });
  const headers = { authorization: `Bearer ${(await desk.signIn('admin')).accessToken}` };
  const settings = async () => (await app.inject({ url: '/api/mail-settings', headers })).json();
  const page = async () => (await app.inject(MAIL_PAGE_PATH)).body;
  const invite = (name, email) => desk.as('admin').post('/users', { name, email, roles: ['requester'] });
  try {
    expect(await settings()).toMatchObject({ enabled: false, address: '', smtp: null, demoMailPath: MAIL_PAGE_PATH });
    await invite('<i>Nia</i>', 'nia@demo.example');
    await new TaskRunner(platform, [sendMail], { error() {} }).runDue();
    expect(await page()).toMatch(/To nia@demo.example[^]*welcome#/);
    expect(await page()).not.toContain('<i>');

    await invite('Omar', 'omar@demo.example');
    const smtp = { host: '127.0.0.1', port: 1, security: 'none' };
    await desk.as('admin').put('/mail-settings', { address: 'help@demo.example', smtp });
    await catcher.stop();
    expect(await page()).not.toContain('nia@');
    expect(await settings()).toMatchObject({ enabled: true, smtp });
    expect((await desk.as('admin').get('/mail-status')).body).toMatchObject({
      waiting: 0,
      sending: { succeededAt: null },
    });
  } finally {
    await app.close();
    await desk.close();
  }
});
