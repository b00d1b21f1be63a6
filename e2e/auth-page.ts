import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { demoPassword, expect } from './support';

export const goodPassword = 'violet otter ladder 19';

/** Screens that were passed through stay in the page, hidden. */
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function openWorkspace(page: Page, address = 'demo.example') {
  await field(page, 'Workspace address').fill(address);
  await button(page, 'Continue').click();
}

export async function enterPassword(page: Page, email: string, password = demoPassword) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export const expectSignedIn = (page: Page) => expect(page.getByRole('navigation', { name: 'Main menu' })).toBeVisible();
export const expectSignInScreen = (page: Page) => expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

/** Reads the key from the screen, as someone setting up an app by hand does. */
export async function authenticatorFrom(page: Page) {
  const key = await page.getByTestId('authenticator-key').innerText();
  return new TOTP({ secret: key.replaceAll(' ', '') });
}
