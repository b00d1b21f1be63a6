import { expect, onTestFinished, test } from 'vitest';
import { noteBackup } from '../../platform/lastBackup';
import { startTestServer } from '../../testing';
import { diskTrouble, watchOwnHealth } from './ownHealth';

test.each([
  [5, 35, undefined],
  [3, 37, 'warning'],
  [0.5, 39.5, 'critical'],
  [50, 3950, undefined],
])('a disk with %d GB free and %d used is %s', (free, used, severity) => {
  expect(diskTrouble(free * 1e9, used * 1e9)?.severity).toBe(severity);
});

test('backups that stop raise one alert, which stays acknowledged until it gets worse', async () => {
  const desk = await startTestServer({ onDisk: true });
  onTestFinished(() => desk.close());
  const admin = desk.as('admin');
  async function openAlerts() {
    await watchOwnHealth.run(desk.platform, { workspaceId: desk.workspaceId });
    return (await admin.get('/alerts?acknowledged=false')).body.items.filter(({ title }) => title.includes('backup'));
  }
  const backUp = (daysAgo) =>
    noteBackup(desk.platform.storage.dataDir, new Date(Date.now() - daysAgo * 86_400_000).toISOString());

  expect(await openAlerts()).toEqual([]);
  await backUp(1.5);
  expect(await openAlerts()).toEqual([]);
  await backUp(3.5);
  await openAlerts();
  const alerts = await openAlerts();
  expect(alerts).toMatchObject([{ severity: 'warning', title: 'The desk has had no backup for 3 days' }]);
  await admin.post(`/alerts/${alerts[0].id}/ack`);
  expect(await openAlerts()).toEqual([]);
  await backUp(15);
  expect(await openAlerts()).toMatchObject([{ severity: 'critical' }]);
});
