import type { Page } from '@playwright/test';
import { expect, test, viewports } from './support';
import { ticketRows } from './queue-page';

const ADMIN = { email: 'ada@maple.example', password: 'kettle orbit fern piano' };

async function enterCredentials(page: Page) {
  await page.getByRole('textbox', { name: 'Email' }).fill(ADMIN.email);
  await page.getByLabel('Password', { exact: true }).fill(ADMIN.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}

async function signInAt(page: Page, url: string) {
  await page.goto(url);
  await page.getByLabel('Workspace address').fill('maple.example');
  await page.keyboard.press('Enter');
  await enterCredentials(page);
}

test.use({ serverKind: 'empty' });

for (const viewport of [viewports.phone, viewports.desktop]) {
  test(`a first run at ${viewport.width} wide: set up, sign in, create, reply, resolve, and restart`, async ({
    page: setup,
    openPage,
    server,
    guard,
  }) => {
    test.slow();
    await setup.setViewportSize(viewport);
    await setup.goto(await server.setupLink());
    await setup.getByLabel('School or district name').fill('Maple Street School');
    await setup.getByRole('textbox', { name: 'Workspace address' }).fill('maple.example');
    await setup.getByLabel('Your name').fill('Ada Byrne');
    await enterCredentials(setup);
    await setup.close();

    const page = await openPage({ viewport });
    await signInAt(page, server.url);
    await page.getByRole('button', { name: 'New ticket' }).click();
    await page.getByLabel('Subject').fill('Projector dead Rm 12');
    await page.getByRole('button', { name: 'Create ticket' }).click();
    await expect(page.getByTestId('ticket-number')).toHaveText(/#\d+/);
    await page.getByRole('textbox', { name: 'Reply to the requester' }).fill('The lamp is replaced.');
    await page.getByTestId('send').click();
    await expect(page.getByTestId('ticket-status')).toContainText('Open');
    await page.getByTestId('ticket-status').click();
    const resolved = page.waitForResponse(/status-changes/);
    await page.getByRole('option', { name: /^Resolved/ }).click();
    await resolved;

    guard.allowFailedRequests('/api/');
    await server.restart();
    // A browser that has saved nothing shows that it all comes from the server.
    const later = await openPage({ viewport });
    await signInAt(later, server.url);
    await later.goto(`${server.url}/tickets?view=all`);
    await expect(ticketRows(later)).toHaveText([/Projector dead Rm 12.*Resolved/]);
    await ticketRows(later).click();
    await expect(later.getByText('The lamp is replaced.')).toBeVisible();
  });
}
