import type { Locator } from '@playwright/test';
import { expect, signIn, test, viewports } from './support';

test.use({ viewport: viewports.phone });

/** The second tap lands once `changed` holds, and counts as 300 ms later however slow the machine is. */
async function tapTwice(target: Locator, changed: () => Promise<void>) {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = async (at: number) => {
    await page.evaluate((now) => void (performance.now = () => now), at);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.evaluate(() => Reflect.deleteProperty(performance, 'now'));
  };
  const first = (await page.evaluate(() => performance.now())) + 1000;
  await tap(first);
  await changed();
  await tap(first + 300);
}

test('a double tap starts one timer, and acknowledges one alert, which Undo brings back', async ({ page, apiAs }) => {
  const api = await apiAs('technician');
  const { id } = await api.post('/tickets', { subject: 'Loose cable' });
  await signIn(page, 'technician', `/tickets/${id}`);
  const stop = page.getByRole('button', { name: 'Stop timer' });
  await tapTwice(page.getByRole('button', { name: 'Start timer' }), () => expect(stop).toBeVisible());
  await expect.poll(async () => (await api.get('/timer')).running?.ticketId).toBe(id);
  expect((await api.get(`/tickets/${id}`)).totalMinutes).toBe(0);

  await page.goto('/operations');
  const alerts = page.getByTestId('alert');
  await tapTwice(page.getByRole('button', { name: /^Acknowledge: / }).first(), () => expect(alerts).toHaveCount(1));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(alerts).toHaveCount(2);
});
