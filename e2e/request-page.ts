import type { Page } from '@playwright/test';
import { expect } from './support';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const row = (page: Page, text: string) => page.getByTestId('request-row').filter({ hasText: text });

export async function fillChange(page: Page, kind: string, date = '2099-03-02') {
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Effective date').fill(date);
}

export async function pickPerson(page: Page, label: 'Student' | 'Employee', typed: string, option: RegExp) {
  await button(page, label).click();
  await page.getByRole('searchbox').fill(typed);
  await page.getByRole('option', { name: option }).click();
}

/** Gives the new request's id. */
export async function submit(page: Page): Promise<string> {
  await button(page, 'Submit request').click();
  await expect(page.getByText('Waiting for School Office')).toBeVisible();
  return new URL(page.url()).pathname.split('/').at(-1) ?? '';
}
