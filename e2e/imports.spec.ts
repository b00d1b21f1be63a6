import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support';

async function choose(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('an admin corrects a file, imports it, exports it again, and says who the people are', async ({ page, apiAs }) => {
  const api = await apiAs('admin@other.example');
  await signIn(page, 'admin@other.example', '/lookup');
  await page.getByRole('button', { name: 'Import a file' }).click();

  await choose(page, 'Tag;Item;Status\n0007;Kiln;Spare\n0008;Wheel;Lent');
  await expect(page.getByText('The status "Lent" is not known.')).toBeVisible();
  await expect(page.getByText('Line 3')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Status: Lent' }).click();
  await page.getByRole('option', { name: 'In use' }).click();
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeVisible();

  await choose(page, Buffer.from('Inventory\n\nTag;Item;Where\n0007;Kiln;Cafétéria\n0008;=Wheel;Studio', 'latin1'));
  await page.getByRole('button', { name: 'Where' }).click();
  await page.getByRole('option', { name: 'Location' }).click();
  await expect(page.getByText('Cafétéria', { exact: true })).toBeVisible();
  expect((await api.get('/assets')).items).toEqual([]);
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(page.getByText('Imported: 2 added, 0 changed.')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export assets/ }).click();
  const exported = await readFile(await (await download).path());
  expect(exported.toString()).toContain(`"0008","'=Wheel"`);
  await choose(page, exported);
  await expect(page.getByText('Everything in this file is here already.')).toBeVisible();

  await page.getByRole('tab', { name: 'People' }).click();
  await choose(page, 'First name,Last name,ID\nLee,Park,0912');
  await page.getByRole('button', { name: 'Who is in this file?' }).click();
  await page.getByRole('option', { name: 'Students' }).click();
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await expect(page.getByText('Imported: 1 added, 0 changed.')).toBeVisible();
  expect((await api.get('/search?q=park')).people).toMatchObject([{ kind: 'student', externalId: '0912' }]);
});
