import { rm } from 'node:fs/promises';
import { banner, button, goOffline, goOnline, ticketInHand, typeCredentials } from './offline-page.ts';
import { expect, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone });

test('unsent work survives a restore, and a change to a lost version asks first', async ({
  page,
  apiAs,
  server,
  guard,
}, testInfo) => {
  test.slow();
  guard.allowFailedRequests('/api/', '/favicon.ico');
  const technician = await apiAs('technician');
  const { path } = await ticketInHand(technician);
  const archive = testInfo.outputPath('desk.tar.gz');
  await server.command('backup', archive);
  await technician.post(`${path}/status-changes`, { field: 'priority', to: 'urgent' });

  await signIn(page, 'technician', path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await ticketOn(page).note('Lamp ordered');
  await ticketOn(page).pick('Priority', 'Low');

  await server.stop();
  await rm(server.dataFolder, { recursive: true });
  await server.command('restore', archive);
  await server.start();
  // One change, as many as the restore lost.
  const colleague = await apiAs('technician2');
  await colleague.post(`${path}/status-changes`, { field: 'priority', to: 'high' });

  await goOnline(page);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await typeCredentials(page, 'technician');
  await expect(page.getByTestId('conflict')).toContainText('A backup may have been restored');
  await expect(page.getByTestId('conflict-server')).toContainText(`High${colleague.user.name}`);
  expect(await colleague.get(path)).toMatchObject({ priority: 'high', messages: [{ body: 'Lamp ordered' }] });

  await button(page, 'Reapply my change').click();
  await expect.poll(() => colleague.get(path)).toMatchObject({ priority: 'low' });
  await expect(banner(page)).toBeHidden();
});
