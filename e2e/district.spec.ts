import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function choose(page: Page, field: RegExp, option: string) {
  await button(page, field).click();
  await page.getByRole('option', { name: option }).click();
}

test('an empty desk shows no school until its admin has typed two, and then asks for one once', async ({
  page,
  guard,
}) => {
  guard.allowFailedRequests('/api/schools');
  await signIn(page, 'admin@other.example', '/requests/new?type=facilities');
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
  await expect(button(page, /^School/)).toHaveCount(0);

  await page.goto('/administration/schools');
  await page.getByRole('textbox', { name: 'New school' }).click();
  await page.keyboard.type('North\nSouth\nWest\nnorth\n');
  await expect(page.getByRole('alert')).toContainText('Another school has this name.');
  await button(page, 'West').click();
  await page.getByRole('switch', { name: 'Retired' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /West.*Retired/)).toBeVisible();

  await page.goto('/requests/new?type=facilities');
  await button(page, 'School').click();
  await expect(page.getByRole('option')).toHaveText([/North/, /South/]);
  await page.getByRole('option', { name: 'South' }).click();
  await page.getByRole('textbox').first().fill('Gym');
  await page.getByRole('textbox').last().fill('Set out 200 chairs');
  await button(page, /^Submit/).click();
  await expect(page.getByTestId('request-answers')).toContainText('South');
  await expect(page.getByTestId('request-status')).not.toContainText(/sent|sending/i);

  await page.goto('/requests/new?type=equipment');
  await expect(button(page, /^School.*South/)).toBeVisible();
});

test("a ticket's school and category are changed offline, and arrive", async ({ page, context, apiAs, guard }) => {
  guard.allowFailedRequests('/api/');
  const api = await apiAs('requester');
  const { id } = await api.post('/tickets', { subject: 'Paper jam', location: 'Room 12' });
  await signIn(page, 'technician', `/tickets/${id}`);
  await expect(page.getByText('Maple Middle · Room 12').last()).toBeVisible();

  await context.setOffline(true);
  await button(page, 'More actions').last().click();
  await page.getByText('Edit details').click();
  await choose(page, /^Category/, 'Printing');
  await choose(page, /^School/, 'Harbor High');
  await button(page, 'Save').click();
  await expect(page.getByText('Harbor High · Room 12').last()).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await api.get(`/tickets/${id}`)).statusChanges)
    .toMatchObject([{ toName: 'Printing' }, { fromName: 'Maple Middle', toName: 'Harbor High' }]);
});
