import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { workbookOf } from '../../testing/imports';
import { assetLayout } from './assetColumns';
import { readTable } from './table';

const ROWS = [
  ['Asset tag', 'Name', 'Location'],
  ['000031', 'Kiln; large', 'Atelier café'],
  ['K-2', 'Écran 24"', 'Salle des fêtes'],
];
const VALUES = ROWS.slice(1).map(([tag, name, location]) => ({ tag, name, location }));

const written = (rows, separator = ',', end = '\n') =>
  rows
    .map((row) => row.map((cell) => (/[";]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)).join(separator))
    .join(end);
async function read(content) {
  const table = await readTable(Buffer.from(content), assetLayout);
  if (table.obstacle) throw new Error(table.obstacle);
  return table;
}

it.each([
  ['commas', written(ROWS)],
  ['semicolons under a sep= line', `sep=;\r\n${written(ROWS, ';', '\r\n')}`],
  ['tabs', written(ROWS, '\t')],
  ['old Mac line ends', written(ROWS, ',', '\r')],
  ['UTF-8 with a mark', `\uFEFF${written(ROWS)}`],
  ['UTF-16', Buffer.from(`\uFEFF${written(ROWS, '\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${written(ROWS)}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(written(ROWS), 'latin1')],
  ['a title and empty rows', written([['Art, music and drama'], [], ROWS[0], ROWS[1], ['', '', ''], ROWS[2], []], ';')],
  [
    'other letter case and notes in the header',
    written([[' ASSET_TAG [Required]', 'name', 'LOCATION (room)'], ...ROWS.slice(1)]),
  ],
  ['accents apart and no-break spaces', written(ROWS).normalize('NFD').replaceAll(' ', '\u00A0')],
  ['the header repeated', written([ROWS[0], ROWS[1], ROWS[0], ROWS[2]])],
  ['a zip round it', zipSync({ 'a/list.csv': strToU8(written(ROWS)), '__MACOSX/a/._list.csv': strToU8('x') })],
  [
    'xlsx with a ZIP code in a column that is not read',
    workbookOf({ Stock: ROWS.map((row, at) => [...row, at ? 2134 : 'ZIP']) }, '00000'),
  ],
  ['xlsx with a format for prices', workbookOf({ Stock: ROWS }, '&quot;$&quot;#,##0.00')],
  ['xlsx behind a sheet of notes', workbookOf({ Notes: [['Counted in May']], Stock: [['Stock'], [], ...ROWS] })],
])('reads the same rows from a file with %s', async (_, content) => {
  const table = await read(content);
  expect(table.rows.map(({ values }) => values)).toEqual(VALUES);
  expect(table.preview.accentedValues).toEqual(['Atelier café', 'Écran 24"', 'Salle des fêtes']);
});

it.each(['utf8', 'latin1'])('decodes %s whose first accent is on the last line of a long file', async (encoding) => {
  const plain = `T,${'Desk '.repeat(30)},Hall\n`.repeat(2500);
  const { rows } = await read(Buffer.from(`Tag,Name,Location\n${plain}T,Desk,Café`, encoding));
  expect(rows.at(-1).values.location).toBe('Café');
});

it.each(['José Núñez', 'Björn Größe', 'Søren Åberg', 'Thaís Araújo', 'Inês', 'Zoë O’Kane', 'Šárka – 5 €'])(
  'reads %s from Windows-1252',
  async (name) => {
    expect((await read(iconv.encode(`Tag,Name\nT,${name}`, 'windows-1252'))).rows[0].values.name).toBe(name);
  },
);

it.each([
  ['000000', '000417'],
  ['&quot;A-&quot;0000', 'A-0417'],
])('reads a number with the format %s as it is shown', async (format, tag) => {
  expect((await read(workbookOf({ Stock: [['Tag'], [417]] }, format))).rows).toEqual([{ line: 2, values: { tag } }]);
});

it('takes other alphabets and units as they are', async () => {
  const names = ['Проектор Epson', 'Βιβλιοθήκη', 'ספרייה', '图书馆PC', 'Probe 10 μF', 'Meter 5μm'];
  const { rows } = await read(`Tag,Name\n${names.map((name) => `T,${name}`).join('\n')}`);
  expect(rows.map(({ values }) => values.name)).toEqual(names);
});

it("keeps a workbook's numbers as they are written", async () => {
  expect(
    (
      await read(
        workbookOf({
          Stock: [
            ['Tag', 'Serial'],
            [1042, 123456789012],
            [1043, 1234567890123450],
          ],
        }),
      )
    ).rows,
  ).toMatchObject([
    { line: 2, values: { tag: '1042', serial: '123456789012' } },
    { values: { serial: '1.23456789012345e+15' } },
  ]);
});

it('numbers lines as an editor does, and flags those that it cannot trust', async () => {
  const { rows } = await read('Tag,Name\n\nA,"Two\nlines"\nB,Cart, blue\nPrinted on Monday\nC,Nul\x81\nD,"Open');
  expect(rows.map(({ line, flaw }) => [line, flaw?.slice(0, 17)])).toEqual([
    [3, undefined],
    [5, 'It has more cells'],
    [6, 'It is one piece o'],
    [7, 'It holds a charac'],
    [8, 'A quotation mark '],
  ]);
});

it.each([
  ['Total,2', 'It is a total'],
  ['A,#N/A', 'A formula has left #N/A'],
  ['A,JosŽ', 'could not be read'],
  ['A,MÃ¼ller', 'could not be read'],
])('does not take %s for a record', async (row, cause) => {
  expect((await read(`Tag,Name\n${row}`)).rows).toEqual([
    { line: 2, values: {}, flaw: expect.stringContaining(cause) },
  ]);
});

describe('refuses, with the cause,', () => {
  it.each([
    ['an empty file', '', /is empty/],
    [
      'a file without a tag or serial column',
      'Name,Location\nDesk,Hall',
      /needs one of these headings: "Asset tag", .*"Serial number"/,
    ],
    ['two columns of one name', 'Tag,Location,location\nA,B,C', /Two columns are headed "Location"/],
    ['two sheets that could be meant', workbookOf({ North: ROWS, South: ROWS }), /Several sheets.*"North", "South"/],
    ['a damaged workbook', workbookOf({ Stock: ROWS }).subarray(0, 400), /Save it as CSV or .xlsx/],
    ['a zip of several lists', zipSync({ 'a.csv': strToU8('Tag'), 'b.csv': strToU8('Tag') }), /one CSV file/],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /old .xls/],
    ['too many rows', `Tag\n${'A\n'.repeat(IMPORT_LIMITS.rows + 1)}`, /more than 200,000 rows/],
  ])('%s', async (_, content, cause) => {
    await expect(read(content)).rejects.toThrow(cause);
  });
});
