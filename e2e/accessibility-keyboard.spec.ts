import type { Locator } from '@playwright/test';
import { button, expectSignedIn, field } from './auth-page.ts';
import { fillEmptyQueue, openPane, ticketRows } from './queue-page.ts';
import { demoPassword, expect, signIn, test } from './support';
import { expectFocusTrapped, tabTo } from './support/focus.ts';

// Nothing here uses a pointer, sets the focus from outside, or leans on a shortcut.

async function press(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function type(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test('signing in works by keyboard alone, and a mistake is corrected without a pointer', async ({ page, guard }) => {
  guard.allowFailedRequests('/api/auth/login');
  await page.goto('/');
  await type(field(page, 'Workspace address'), 'demo.example');
  await press(button(page, 'Continue'));
  await type(field(page, 'Email'), 'technician@demo.example');
  await type(field(page, 'Password'), 'not this one');
  await press(button(page, 'Sign in'));
  await expect(page.getByRole('alert')).toContainText('do not match');

  await tabTo(field(page, 'Password'), 'Shift+Tab');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(`${demoPassword}\n`);
  await expectSignedIn(page);
  await press(page.getByRole('link', { name: /^Tickets/ }));
  await expect(ticketRows(page).first()).toBeVisible();
});

test('a ticket is opened, answered and resolved by keyboard alone', async ({ page, apiAs }) => {
  const api = await apiAs('technician');
  const { path, ids } = await fillEmptyQueue(api, ['Projector dead Rm 12']);
  await signIn(page, 'technician', path);
  await press(ticketRows(page));
  const pane = openPane(page);
  await type(pane.getByTestId('composer'), 'The lamp is replaced.');
  await press(pane.getByTestId('send'));

  const status = pane.getByTestId('ticket-status');
  await expect(status).toContainText('Open');
  await tabTo(status, 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expectFocusTrapped(page.getByRole('dialog'));
  await press(page.getByRole('option', { name: /^Resolved/ }));
  await expect(status).toBeFocused();
  await expect
    .poll(() => api.get(`/tickets/${ids[0]}`))
    .toMatchObject({ status: 'resolved', messages: [{ body: 'The lamp is replaced.' }] });
});

test('a request is submitted and decided by keyboard alone', async ({ page, openPage }) => {
  await signIn(page, 'requester', '/requests');
  await press(button(page, 'New request').first());
  await press(page.getByRole('button', { name: /^Student change/ }));
  await press(page.getByRole('radio', { name: 'Withdrawal' }), 'Space');
  await press(button(page, 'Student'));
  await type(page.getByRole('searchbox'), 'maya');
  await press(page.getByRole('option', { name: /Maya Patel.*004220/ }));
  await expect(page.getByRole('button', { name: /^Student: Maya/ })).toBeFocused();
  await type(page.getByLabel('Effective date'), '03022099');
  await press(button(page, 'Submit request'));
  await expect(page.getByText('Waiting for School Office')).toBeVisible();

  const approver = await openPage();
  await signIn(approver, 'approver', '/requests');
  await press(approver.getByRole('button', { name: /Withdrawal.*Maya Patel/ }).first());
  await press(button(approver, 'Reject'));
  await approver.keyboard.type('That is the other Maya');
  await press(button(approver, 'Reject request'));
  await expect(page.getByText('Rejected: That is the other Maya')).toBeVisible();
});

test("the focus goes to a new screen's title, and back to the button that opened it", async ({ page }) => {
  await signIn(page, 'requester', '/requests');
  const opener = button(page, 'New request').first();
  await press(opener);
  await expect(page.getByRole('heading', { name: 'New request' })).toBeFocused();

  await tabTo(button(page, 'Back'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(opener).toBeFocused();
});

test('a dialog, and a question on top of it, each keep the focus and give it back', async ({ page }) => {
  await signIn(page, 'admin', '/licenses');
  const opener = button(page, 'Add a license');
  await press(opener);
  await expect(field(page, 'Product')).toBeFocused();
  await page.keyboard.type('Typing tutor');

  await page.keyboard.press('Escape');
  await expectFocusTrapped(page.getByRole('dialog', { name: 'Discard your changes?' }));
  await press(button(page, 'Keep editing'));
  await expect(field(page, 'Product')).toBeFocused();
  await expect(field(page, 'Product')).toHaveValue('Typing tutor');
  await expectFocusTrapped(page.getByRole('dialog', { name: 'Add a license' }));

  await page.keyboard.press('Escape');
  await press(button(page, 'Discard'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});
