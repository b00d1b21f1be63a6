import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';

let desk, imports;
beforeEach(async () => {
  desk = await startTestServer();
  imports = importsOf(desk);
});
afterEach(() => desk.close());

const STOCK = 'Tag,Name,Serial,Location,Status\n0051,Kiln,K1,Art room,In use\nM-2,Mixer,M2,Stage,In repair';
const causes = ({ rows }) =>
  rows.filter(({ cause }) => cause).map(({ line, outcome, cause }) => `${line} ${outcome}: ${cause}`);

it('previews without saving, saves, and changes nothing the second time', async () => {
  expect(await imports.run('assets', STOCK, { dryRun: true })).toMatchObject({ applied: false, counts: { added: 2 } });
  expect(await imports.assets()).toEqual([]);
  expect(await imports.run('assets', STOCK)).toMatchObject({ applied: true, counts: { added: 2 } });
  const saved = await imports.assets();
  expect((await imports.run('assets', STOCK)).counts).toEqual({
    added: 0,
    changed: 0,
    unchanged: 2,
    skipped: 0,
    wrong: 0,
  });
  expect(await imports.assets()).toEqual(saved);
});

it('updates in place, and erases nothing for an absent row, an absent column or a blank cell', async () => {
  await imports.run('assets', STOCK);
  const [kiln, mixer] = await imports.assets();
  expect(causes(await imports.run('assets', 'Tag,Name,Location\nm-2,Sound desk,'))).toEqual(['2 changed: Name']);
  expect(await imports.assets()).toEqual([kiln, { ...mixer, name: 'Sound desk', searchText: expect.any(String) }]);
  expect((await desk.as('admin').get('/search?q=sound')).body.assets).toMatchObject([{ id: mixer.id }]);
  expect((await desk.as('admin').get('/search?q=mixer')).body.assets).toEqual([]);
});

it('saves nothing when a row is wrong, and names each line and cause', async () => {
  await imports.run('assets', STOCK);
  const before = await imports.assets();
  const rows = [
    'N-1,Good,',
    'N-1,Good,',
    'n-1,Other,',
    ',Nameless,',
    'N-2,Odd,Borrowed',
    '1.23E+11,Long,',
    '51,Kiln,',
    `N-3,${'x'.repeat(201)},`,
  ];
  const report = await imports.run('assets', ['Tag,Name,Status', ...rows].join('\n'));
  expect(causes(report)).toEqual([
    '3 skipped: It repeats line 2.',
    '4 wrong: Line 2 has the same tag, with other details.',
    '5 skipped: It has neither an asset tag nor a serial number.',
    '6 wrong: The status "Borrowed" is not known. Use In use, Spare, In repair or Retired.',
    '7 wrong: A spreadsheet has rounded 1.23E+11. Format that column as text, and export it again.',
    '8 wrong: 51 looks like 0051 without its zeros. Format that column as text.',
    '9 wrong: Name: Use at most 200 characters.',
  ]);
  expect(report.applied).toBe(false);
  expect(await imports.assets()).toEqual(before);
});

it('skips a row that holds only a remark', async () => {
  expect((await imports.run('assets', 'Tag,Remarks\nA-1,\n,Counted in May')).counts).toMatchObject({
    added: 1,
    skipped: 1,
  });
});

it("reads Google Admin's devices, and follows one that is labelled later", async () => {
  const header =
    'deviceId,serialNumber,model,provisionStatus,annotatedAssetId,annotatedUser,annotatedLocation,mostRecentUser';
  const first = await imports.run(
    'assets',
    `${header}\nd1,SER1,Flex 3,ACTIVE,,,Cart 1,admin@demo.example\nd2,SER2,Flex 3,DEPROVISIONED,G-2,library,,`,
  );
  expect(first).toMatchObject({ warnings: 1, ignoredHeadings: ['deviceId', 'mostRecentUser'] });
  const [retired, untagged] = await imports.assets();
  expect([retired, untagged]).toMatchObject([
    { tag: 'G-2', status: 'retired', assignedPersonId: null },
    { tag: 'SER1', name: 'Flex 3', status: 'in_use', location: 'Cart 1', assignedPersonId: null },
  ]);
  await desk.as('admin').patch(`/assets/${untagged.id}`, { status: 'repair' });
  await imports.run('assets', `${header}\nd1,SER1,Flex 3,ACTIVE,G-1,,,`);
  expect(await imports.assets()).toMatchObject([{ id: untagged.id, tag: 'G-1', status: 'repair' }, { tag: 'G-2' }]);
});

it("reads Intune's devices with their primary user", async () => {
  await imports.run(
    'assets',
    'Device ID,Device name,Serial number,Model,Primary user UPN\n7f,OFFICE-PC,PF11,T14,Requester@demo.example',
  );
  expect((await desk.as('admin').get('/assets')).body.items).toMatchObject([
    { tag: 'PF11', name: 'OFFICE-PC', assignedPersonName: 'Marisol Ortiz' },
  ]);
});

it("reads Snipe-IT's status labels", async () => {
  const rows = [
    '1,,S-1,Slate,Ready to Deploy',
    '2,,S-2,Slate,Ready to Deploy (deployed)',
    '3,,S-3,Slate,Sold (archived)',
  ];
  await imports.run('assets', ['ID,Asset Name,Asset Tag,Model,Status', ...rows].join('\n'));
  expect((await imports.assets()).map(({ name, status }) => `${name} ${status}`)).toEqual([
    'Slate spare',
    'Slate in_use',
    'Slate retired',
  ]);
});

it('does not take a serial for the tag of another asset, and points out a serial that is here already', async () => {
  await imports.run('assets', STOCK);
  expect(causes(await imports.run('assets', 'Serial,Name\n0051,Loom\nM2,Desk'))).toEqual([
    "2 wrong: Its serial number is another asset's tag. Add its own tag.",
    '3 changed: Name',
  ]);
  expect((await imports.run('assets', 'Tag,Serial\nK-9,K1')).rows).toMatchObject([
    { outcome: 'added', warning: '0051 has the same serial number.' },
  ]);
});

it('points out a tag that now names another device', async () => {
  await imports.run('assets', STOCK);
  const { rows } = await imports.run('assets', 'Tag,Serial\n0051,X9\nM-2,m2', { dryRun: true });
  expect(rows.map(({ warning }) => warning)).toEqual([expect.stringContaining('Its serial number was K1.'), undefined]);
});
