import { gzipSync } from 'node:zlib';
import { demoPassword, expect, signIn, test, viewports } from './support';
import { openPane, ticketRows } from './queue-page';

test('a link survives a detour through sign-in, with its view and its open ticket', async ({ page, apiAs }) => {
  const [, ticket] = (await (await apiAs('technician')).get('/tickets?view=mine')).items;
  await page.setViewportSize(viewports.desktop);
  await page.goto(`/tickets?view=mine&sort=due&selected=${ticket.id}`);
  await page.getByLabel('Workspace address').fill('demo.example');
  await page.keyboard.press('Enter');
  await page.getByLabel('Email').fill('technician@demo.example');
  await page.getByLabel('Password', { exact: true }).fill(demoPassword);
  await page.keyboard.press('Enter');

  await expect(openPane(page).getByTestId('ticket-subject')).toHaveText(ticket.subject);
  await expect(page.getByRole('button', { name: 'Sort: Due first' })).toBeVisible();
  await expect(page.getByTestId('screen-title')).toContainText('My tickets');
});

test('Back and Forward retrace dashboard, list and ticket, and a ticket survives a reload', async ({ page }) => {
  await page.setViewportSize(viewports.phone);
  await signIn(page, 'technician');
  await page.getByTestId('widget-unassigned').click();
  await ticketRows(page).first().click();
  await expect(page).toHaveURL(/\/tickets\/[\w-]+$/);
  const subject = await page.getByTestId('ticket-subject').innerText();

  await page.goBack();
  await expect(page).toHaveURL('/tickets?view=unassigned');
  await expect(ticketRows(page).first()).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await page.goForward();
  await expect(ticketRows(page).first()).toBeVisible();
  await page.goForward();
  await expect(page.getByTestId('ticket-subject')).toHaveText(subject);

  await page.reload();
  await expect(page.getByTestId('ticket-subject')).toHaveText(subject);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/tickets?view=unassigned');
});

test('Back undoes a filter, a search, a queue and an opened ticket, but not each key', async ({ page }) => {
  await page.setViewportSize(viewports.tablet);
  await signIn(page, 'dispatcher', '/tickets?view=all');
  await expect(page.getByRole('link', { name: 'Knowledge' })).toBeVisible();
  const visited: string[] = [];
  const arrive = async (address: RegExp) => {
    await expect(page).toHaveURL(address);
    visited.push(page.url());
  };
  await arrive(/view=all/);
  await page.getByLabel('Search tickets').fill('pr');
  await expect(page).toHaveURL(/q=pr/);
  await page.getByLabel('Search tickets').fill('proj');
  await arrive(/q=proj/);
  await page.getByTestId('screen-title').click();
  await page.getByRole('dialog').getByText('Unassigned').click();
  await arrive(/view=unassigned/);
  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('dialog').getByText('Due first').click();
  await arrive(/sort=due/);
  await ticketRows(page).first().click();
  await expect(page).toHaveURL(/selected=/);
  const first = page.url();
  await page.keyboard.press('j');
  await page.keyboard.press('j');
  await expect(ticketRows(page).nth(2)).toHaveAttribute('aria-current');
  await expect(page).not.toHaveURL(first);

  for (const address of visited.reverse()) {
    await page.goBack();
    await expect(page).toHaveURL(address);
  }
  await expect(page.getByTestId('screen-title')).toContainText('All tickets');
  await expect(openPane(page)).toBeHidden();
});

test('Back undoes a tab, a filter and an opened record on the other screens', async ({ page }) => {
  const steps = [
    ['/operations', page.getByRole('button', { name: 'Acknowledged', exact: true })],
    ['/administration/import', page.getByRole('tab', { name: 'People' })],
    ['/lookup', page.getByRole('button', { name: /A-\d+/ }).first()],
    ['/reports', page.getByRole('button', { name: / by /i }).first()],
  ] as const;
  await signIn(page, 'admin');
  for (const [address, control] of steps) {
    await page.goto(address);
    await control.click();
    await expect(page).toHaveURL(/\?/);
    const chosen = page.url();
    await page.goBack();
    await expect(page).toHaveURL(address);
    await page.goForward();
    await expect(page).toHaveURL(chosen);
  }
});

test('Back leads from a shared link to the list', async ({ page, apiAs }) => {
  const [ticket] = (await (await apiAs('technician')).get('/tickets?view=mine')).items;
  await signIn(page, 'technician', `/tickets/${ticket.id}`);
  await expect(page.getByTestId('ticket-subject')).toHaveText(ticket.subject);
  await page.goBack();
  await expect(ticketRows(page).first()).toBeVisible();
  await page.goForward();
  await expect(page.getByTestId('ticket-subject')).toHaveText(ticket.subject);
});

test('a resize from desktop to phone and back keeps the open ticket and its text', async ({ page }) => {
  await page.setViewportSize(viewports.desktop);
  await signIn(page, 'technician', '/tickets?view=mine&sort=nonsense&priority=a,b&status=a&status=b');
  await ticketRows(page).first().click();
  const reply = openPane(page).getByRole('textbox');
  await reply.fill('Half a thought');
  for (const viewport of [viewports.tablet, viewports.phone, viewports.landscape]) {
    await page.setViewportSize(viewport);
    await expect(reply).toHaveValue('Half a thought');
    await expect(reply).toBeFocused();
  }
});

test('on a small phone the header gives way when a draft’s file would squeeze the thread', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 620 });
  await signIn(page, 'dispatcher', '/tickets?view=overdue');
  await ticketRows(page).first().click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /file/i }).last().click();
  await (await chooser).setFiles({ name: 'quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') });
  await expect(page.getByText('quote.pdf')).toBeVisible();
  await expect.poll(async () => (await page.getByTestId('thread').boundingBox())?.height).toBeGreaterThan(200);
});

test('the script that sign-in waits for is under 300 KB gzipped', async ({ request }) => {
  const html = await (await request.get('/')).text();
  const sources = [...html.matchAll(/<script src="(.+?)"/g)].map(([, source]) => source);
  const scripts = await Promise.all(sources.map(async (source) => (await request.get(source)).body()));
  expect(scripts).not.toEqual([]);
  expect(gzipSync(Buffer.concat(scripts)).length).toBeLessThan(300_000);
});
