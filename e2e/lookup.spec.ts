import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test, viewports } from './support';

const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search assets and people' });
const matches = (page: Page) => page.getByRole('region', { name: /match/ }).getByRole('button');
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function expectFirst(page: Page, query: string, first: string) {
  await searchBox(page).fill('');
  await searchBox(page).fill(query);
  await expect(matches(page).first()).toContainText(first);
}

const savedOnDevice = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('schooldesk-saved');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('entries').objectStore('entries').getAll();
          reading.onsuccess = () => resolve(reading.result.join('\n'));
        };
      }),
  );

test('a search ignores punctuation and accents, online and offline, and the roster stays off the device', async ({
  page,
  context,
  guard,
  apiAs,
}) => {
  guard.allowFailedRequests('/api/', 'favicon');
  await (await apiAs('admin')).post('/assets', { tag: 'A-10420', name: 'Amplifier' });
  const indexFetched = page.waitForResponse(/asset-index/);
  await signIn(page, 'technician', '/lookup');
  const findAll = async () => {
    for (const query of ['1042', 'a1042', '0001042']) await expectFirst(page, query, 'A-1042 · Projector');
    await expectFirst(page, 'jose nunez', 'José Núñez');
  };
  await expectFirst(page, 'patel', 'Maya Patel');
  await findAll();
  await matches(page).first().click();
  await expect(heading(page, 'Assigned assets')).toBeVisible();
  await expectAccessible(page);
  await indexFetched;
  await expect.poll(() => savedOnDevice(page)).toContain('C-5105');
  expect(await savedOnDevice(page)).not.toContain('Patel');

  await context.setOffline(true);
  await expect(page.getByText('Searching saved assets')).toBeVisible();
  await findAll();
  await searchBox(page).fill('patel');
  await expect(page.getByText('Try scanning the barcode, or check the tag.')).toBeVisible();
  await expectFirst(page, 'copier', 'A-1210');
  await matches(page).first().click();
  await expect(heading(page, 'Copier')).toBeVisible();
  await expect(button(page, 'New ticket for this')).toBeVisible();
});

test('a USB scanner opens each asset that it reads, without a click', async ({ page }) => {
  await signIn(page, 'technician', '/lookup');
  await expect(heading(page, 'All assets')).toBeVisible();
  for (const [code, name] of Object.entries({ '0001042': 'Projector', 'A-1210': 'Copier', '004218': 'José Núñez' })) {
    await page.keyboard.type(`${code}\n`);
    await expect(heading(page, name)).toBeVisible();
  }
});

test('on a phone, an admin fills an empty workspace, and assigns and returns an asset', async ({ page, guard }) => {
  guard.allowFailedRequests('/api/people');
  await page.setViewportSize(viewports.phone);
  await signIn(page, 'admin@other.example', '/lookup');
  await button(page, 'Add a person').click();
  await page.getByLabel('Name', { exact: true }).fill('Ada Byron');
  await page.getByLabel('Email').fill('admin@other.example');
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else has this email address.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Email').fill('');
  await button(page, 'Save').click();
  await button(page, 'Edit person').click();
  await page.getByRole('textbox', { name: 'Location' }).fill('Lab 2');
  await button(page, 'Save').click();
  await expect(page.getByText('Lab 2')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Add an asset').click();
  await page.getByLabel('Asset tag').fill('T-1');
  await page.getByLabel('Name', { exact: true }).fill('Tablet');
  await button(page, 'Save').click();
  await button(page, 'Assign').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('byron');
  await page.getByRole('option', { name: /Ada Byron/ }).click();
  await button(page, /Assigned to.*Ada Byron/).click();
  await button(page, /T-1 · Tablet/).click();
  await button(page, 'Return').click();
  await expect(button(page, 'Assign')).toBeVisible();
  await expectAccessible(page);
});
