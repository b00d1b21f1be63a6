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

test('acceptance 8: "1042" finds A-1042, and "New ticket for this" links it', async ({ page, apiAs }) => {
  await signIn(page, 'technician', '/lookup');
  await expectFirst(page, '1042', 'A-1042');
  await matches(page).first().click();
  await button(page, 'New ticket for this').click();
  await expect(button(page, /^Asset.*A-1042/)).toBeVisible();
  await page.getByLabel('Subject').fill('Lens cap is missing');
  await button(page, 'Create ticket').click();

  const api = await apiAs('technician');
  const [asset] = (await api.get('/search?q=A-1042')).assets;
  await expect
    .poll(async () => (await api.get(`/tickets?assetId=${asset.id}`)).items[0]?.subject)
    .toBe('Lens cap is missing');
  await page.goto(`/assets/${asset.id}`);
  await expect(button(page, /Lens cap is missing/)).toBeVisible();
});

test('the asset field takes a scan, and a ticket can be about a person', async ({ page, apiAs }) => {
  const api = await apiAs('technician');
  const [person] = (await api.get('/search?q=004218')).people;
  await signIn(page, 'technician', `/people/${person.id}`);
  await button(page, 'New ticket for this').click();
  await button(page, /^Asset/).click();
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('C-5102\n');
  await expect(button(page, /^Asset.*C-5102/)).toBeVisible();
  await page.getByLabel('Subject').fill('Needs a loaner');
  await button(page, 'Create ticket').click();
  await expect
    .poll(async () => (await api.get(`/tickets?personId=${person.id}`)).items[0]?.subject)
    .toBe('Needs a loaner');
});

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
  await page.keyboard.insertText('A-1107');
  await page.keyboard.type('\nA-1401\n');
  await expect(heading(page, 'Charging cart')).toBeVisible();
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
  await button(page, 'Undo').click();
  await expect(button(page, /Assigned to.*Ada Byron/)).toBeVisible();
  await expectAccessible(page);
});

test('a person leads the assets that match less well, and stays open when the window narrows', async ({
  page,
  apiAs,
}) => {
  await (await apiAs('admin')).post('/assets', { tag: 'M-1', name: 'Mayan history kit' });
  await page.setViewportSize(viewports.landscape);
  await signIn(page, 'technician', '/lookup');
  await expectFirst(page, 'maya', 'Maya Patel');
  await matches(page).first().click();
  await page.setViewportSize(viewports.phone);
  await expect(searchBox(page)).toBeHidden();
  await expect(heading(page, 'Maya Patel')).toBeVisible();
  await button(page, 'Back').click();
  await expect(matches(page).last()).toContainText('Mayan history kit');
});
