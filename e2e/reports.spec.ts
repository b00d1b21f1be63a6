import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, signIn, test } from './support';

test('an admin saves a report, sees its chart and table, exports it and deletes it', async ({ page, apiAs, guard }) => {
  // A poll can tell of the deletion before the screen has left the report.
  guard.allowFailedRequests('/result');
  const technician = await apiAs('technician');
  const ticket = await technician.post('/tickets', { subject: '=1+1' });
  await technician.post(`/tickets/${ticket.id}/time-entries`, { minutes: 720 });

  await signIn(page, 'admin', '/reports');
  await page.getByRole('button', { name: 'New report' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Longest jobs');
  for (const [field, option] of Object.entries({ Measure: 'Minutes logged', 'Group by': 'Ticket' })) {
    await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
    await page.getByRole('option', { name: option, exact: true }).click();
  }
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row').nth(1).getByRole('cell')).toHaveText([`#${ticket.number} =1+1`, '720']);
  await expect(page.getByTestId('report-chart').locator('svg')).toHaveCount(10);
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Longest jobs.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(`"#${ticket.number} =1+1",720`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByText('Delete report').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete report' }).last().click();
  await expect(page.getByText('Choose a report')).toBeVisible();
  await expect(page.getByText('Longest jobs')).toHaveCount(0);
});

test('a run that fails says so, and leaves the last figures on show', async ({ page, server, guard }) => {
  guard.allowFailedRequests('/api/reports');
  await signIn(page, 'admin', '/reports');
  await page.getByText('Tickets by queue').click();
  await expect(page.getByTestId('report-chart')).toBeVisible();
  await server.setFault('refusing', '/api/reports');
  const refusal = page.waitForResponse((response) => response.status() === 503);
  await page.getByRole('button', { name: 'Run again' }).click();
  await expect(page.getByText((await (await refusal).json()).detail).first()).toBeVisible();
  await expect(page.getByTestId('report-chart')).toBeVisible();
});
