import { demoPassword, expect, signIn, test, viewports } from './support';
import { openPane, ticketRows } from './queue-page';

test.use({ serverKind: 'shared-demo' });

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
