import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support';

async function choose(page: Page, field: string, option: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${field}`) })
    .click();
  await page.getByRole('option', { name: option }).click();
}

test('an admin adds and tries a rule, and its technician’s cover gets the next report', async ({ page, apiAs }) => {
  await signIn(page, 'admin', '/administration/routing');
  await page.getByRole('button', { name: 'Add rule' }).click();
  await choose(page, 'School', 'Harbor High');
  await choose(page, 'Queue', 'IT Support');
  await choose(page, 'Assignee', 'Robin Ames');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Move rule 4' }).click();
  await page.getByRole('menuitem', { name: 'Move to the top' }).click();
  await expect(page.getByTestId('rule').first()).toContainText('1Harbor HighIT Support · Robin Ames');

  await page.getByRole('button', { name: 'Try a ticket' }).click();
  await choose(page, 'School', 'Harbor High');
  await expect(page.getByTestId('routing-trial')).toContainText('Rule 1 wins: IT Support · Robin Ames');

  await page.goto(`/administration/users/${(await apiAs('technician2')).user.id}`);
  await page.getByRole('button', { name: /^Mark as away/ }).click();
  await choose(page, 'Covered by', 'Taylor Kim');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Covered by Taylor Kim')).toBeVisible();

  const ticket = await (await apiAs('requester2')).post('/tickets', { subject: 'No sound in the gym' });
  await page.goto(`/tickets/${ticket.id}`);
  await expect(page.getByText('Sent to IT Support by rule 1 (Harbor High) · Assigned to Taylor Kim')).toBeVisible();
  await page.keyboard.press('a');
  await expect(page.getByRole('option', { name: /Robin Ames/ })).toContainText('Away until');
});
