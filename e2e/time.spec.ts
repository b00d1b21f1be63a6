import type { Page } from '@playwright/test';
import type { Api } from './support/api.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support';
import { ticketOn } from './ticket-page';

const HOUR = 3_600_000;

const create = (api: Api, subject = 'Projector dead Rm 12') =>
  api.post('/tickets', { subject, priority: 'high', kind: 'it' });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function startTimer(page: Page) {
  await button(page, 'Start timer').click();
  await expect(button(page, 'Stop timer')).toBeVisible();
}

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone });

  test('acceptance 4: a timer run for 90 seconds adds a 2-minute entry', async ({ page, apiAs }) => {
    const technician = await apiAs('technician');
    const { id } = await create(technician);
    const start = Date.now();
    await page.clock.setFixedTime(start);
    await signIn(page, 'technician', `/tickets/${id}`);
    await startTimer(page);
    await page.clock.setFixedTime(start + 90_000);
    await expect(button(page, 'Stop timer')).toContainText('1:30');
    await button(page, 'Stop timer').click();

    await ticketOn(page).tab('Time 2m');
    await expect(page.getByTestId('time-entry')).toHaveText([/Taylor Kim.*2m/]);
    await expect
      .poll(() => technician.get(`/tickets/${id}`))
      .toMatchObject({ totalMinutes: 2, timeEntries: [{ minutes: 2 }] });
    await expectAccessible(page);
  });

  test('a timer left from Friday to Monday survives, and asks for the real duration', async ({ page, apiAs }) => {
    const technician = await apiAs('technician');
    const { id } = await create(technician);
    const monday = Date.now();
    await page.clock.setFixedTime(monday - 65 * HOUR);
    await signIn(page, 'technician', `/tickets/${id}`);
    await startTimer(page);

    await page.clock.setFixedTime(monday);
    await page.goto('/lookup');
    await expect(page.getByTestId('running-timer')).toContainText('65:00:00');
    await page.getByTestId('running-timer').click();
    await button(page, 'Stop timer').click();
    await expect(page.getByRole('heading', { name: 'How long did you really work?' })).toBeVisible();
    const minutes = page.getByRole('textbox', { name: 'Minutes' });
    await expect(minutes).toHaveValue('');
    await minutes.fill('721');
    await button(page, 'Stop and log').click();
    await expect(page.getByText('Enter whole minutes from 1 to 720.')).toBeVisible();
    await expectAccessible(page);
    await minutes.fill('45');
    await button(page, 'Stop and log').click();

    await expect.poll(() => technician.get(`/tickets/${id}`)).toMatchObject({ totalMinutes: 45 });
    expect(await technician.get('/timer')).toEqual({ running: null, unlogged: [] });
    await expect(button(page, 'Start timer')).toBeVisible();
  });
});

test('one timer runs across devices, and starting another or resolving offers to log it', async ({
  page,
  openPage,
  apiAs,
  baseURL,
}) => {
  const technician = await apiAs('technician');
  const [first, second] = [await create(technician), await create(technician, 'Pen is offset')];
  await signIn(page, 'technician', `/tickets/${first.id}`);
  await startTimer(page);

  const phone = await openPage({ baseURL, viewport: viewports.phone });
  await signIn(phone, 'technician', `/tickets/${second.id}`);
  await expect(phone.getByTestId('running-timer')).toBeVisible();
  await button(phone, 'Start timer').click();
  await expect(phone.getByRole('heading', { name: `Stop the timer on #${first.number}?` })).toBeVisible();
  await phone.getByRole('textbox', { name: 'Minutes' }).fill('12');
  await button(phone, 'Stop and log').click();
  await expect(page.getByTestId('running-timer')).toContainText(`#${second.number}`);
  await expect(page.getByRole('tab', { name: 'Time 12m' })).toBeVisible();

  await ticketOn(phone).pick('Status', 'Take and resolve');
  await button(phone, 'Stop and log').click();
  await expect
    .poll(() => technician.get(`/tickets/${second.id}`))
    .toMatchObject({ status: 'resolved', timeEntries: [{}] });
  await expect(page.getByTestId('running-timer')).toHaveCount(0);
});

test("minutes are logged by hand, and only one's own are corrected or removed", async ({ page, apiAs }) => {
  const colleague = await apiAs('technician2');
  const { id } = await create(colleague);
  await colleague.post(`/tickets/${id}/time-entries`, { minutes: 10 });
  await signIn(page, 'technician', `/tickets/${id}`);
  const ticket = ticketOn(page);
  await ticket.logTime(15);
  await ticket.tab('Time 25m');

  const correct = page.getByRole('button', { name: 'Correct your entry' });
  await correct.click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('55');
  await button(page, 'Save').click();
  await expect(page.getByTestId('total-time')).toHaveText('1h 5m');

  await correct.click();
  await button(page, 'Remove entry').click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Remove entry' }).click();
  await expect(page.getByTestId('total-time')).toHaveText('10m');
  await expect(correct).toHaveCount(0);
});

test('time that a start on another device cut short waits in sight until it is logged', async ({ page, apiAs }) => {
  const technician = await apiAs('technician');
  const [first, second] = [await create(technician), await create(technician, 'Pen is offset')];
  const now = Date.now();
  await technician.post(`/tickets/${first.id}/timer`, { startedAt: new Date(now - 2 * HOUR) });
  await technician.post(`/tickets/${second.id}/timer`, { startedAt: new Date(now - HOUR) });
  await signIn(page, 'technician');
  await page.getByTestId('unlogged-timer').click();
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue('60');
  await button(page, 'Log time').click();
  await expect.poll(() => technician.get(`/tickets/${first.id}`)).toMatchObject({ totalMinutes: 60 });
  await expect(page.getByTestId('unlogged-timer')).toHaveCount(0);
  await expect(page.getByTestId('running-timer')).toContainText(`#${second.number}`);
});
