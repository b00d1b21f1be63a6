import { strToU8, zipSync } from 'fflate';
import { type ImportJob, runImport } from '../modules/imports/run';
import type { TestServer } from './server';

type Content = string | Uint8Array;

/** Imports into the demo's workspace, and reads back what is stored. */
export function importsOf({ platform, workspaceId }: TestServer) {
  const { db } = platform;
  return {
    run: (
      subject: ImportJob['subject'],
      file: Content,
      {
        roles,
        messages,
        ...job
      }: Pick<ImportJob, 'kind' | 'dryRun' | 'choices'> & { roles?: string; messages?: string } = {},
    ) =>
      runImport(platform, {
        ...job,
        workspaceId,
        subject,
        file: Buffer.from(file),
        messages: messages ? Buffer.from(messages) : undefined,
        roles: roles ? Buffer.from(roles) : undefined,
      }),
    assets: () => db.selectFrom('assets').selectAll().orderBy('tag').execute(),
    /** Those without an account. */
    people: () =>
      db
        .selectFrom('people')
        .selectAll()
        .where('id', 'not in', db.selectFrom('users').select('personId'))
        .orderBy('name')
        .execute(),
  };
}

const OFFICE = 'http://schemas.openxmlformats.org';

/** The smallest xlsx file with these sheets and a chart. Its numbers have the format. */
export function workbookOf(sheets: Record<string, (string | number)[][]>, numberFormat = 'General'): Uint8Array {
  const cell = (value: string | number, place: string) =>
    typeof value === 'number'
      ? `<c r="${place}" s="1"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (cells: (string | number)[], at: number) =>
    `<row r="${at + 1}">${cells.map((value, column) => cell(value, `${String.fromCharCode(65 + column)}${at + 1}`)).join('')}</row>`;
  const each = (write: (name: string, at: number) => string) => Object.keys(sheets).map(write).join('');
  const parts = {
    '[Content_Types].xml': `<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    '_rels/.rels': `<Relationships><Relationship Id="w" Type="${OFFICE}/officeDocument/2006/relationships/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${numberFormat}"/></numFmts><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/workbook.xml': `<workbook xmlns:r="${OFFICE}/officeDocument/2006/relationships"><sheets><sheet name="Chart" sheetId="99" r:id="c"/>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="c" Type="${OFFICE}/officeDocument/2006/relationships/chartsheet" Target="chartsheets/c.xml"/>${each((_, at) => `<Relationship Id="s${at}" Type="${OFFICE}/officeDocument/2006/relationships/worksheet" Target="worksheets/s${at}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/s${at}.xml`,
        `<worksheet><sheetData>${rows.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
