import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { maxBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { Problem } from '../../platform/problem';
import { HEADER_WITHIN_LINES, type Judge, type Line, MOST_LINES, tooLarge } from './lines';

function unpackedSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** A number format such as 000000 or "A-"0000 shows an identifier that its cell does not hold. */
function padsNumbers(bytes: Buffer): boolean {
  const [styles] = Object.values(unzipSync(bytes, { filter: ({ name }) => name === 'xl/styles.xml' }));
  return styles !== undefined && /formatCode="(?:&quot;[^&]*&quot;|\\.)*00/.test(strFromU8(styles));
}

/** A spreadsheet keeps 15 digits, so a longer number is given in the form that marks it as rounded. */
function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return typeof cell === 'number' && cell >= 1e15 ? cell.toExponential() : String(cell ?? '').trim();
}

async function sheetNames(bytes: Buffer): Promise<string[]> {
  const names: string[] = [];
  await readXlsx(bytes, {
    sheets({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

/** A sheet's XML is several times the size of its values, so it is streamed. One with no header is left after its top. */
async function readSheet(bytes: Buffer, sheet: string, judge: Judge): Promise<Line[]> {
  const lines: Line[] = [];
  for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
    const cells = values.map(cellText);
    if (cells.some(Boolean)) lines.push({ line: index + 1, cells });
    if (lines.length === MOST_LINES || (lines.length === HEADER_WITHIN_LINES && judge(lines) === 0)) break;
  }
  return lines;
}

/** The lines of the one sheet that holds a list. */
export async function readWorkbook(bytes: Buffer, judge: Judge): Promise<Line[]> {
  if (unpackedSize(bytes) > IMPORT_LIMITS.unpackedBytes) throw tooLarge('This workbook holds too much.');
  if (padsNumbers(bytes)) {
    throw Problem.invalid(
      'file',
      'A number format in this workbook, such as 000000, shows zeros that its cells do not hold. Save it as "CSV UTF-8", which keeps them.',
    );
  }
  const names = await sheetNames(bytes);
  if (names.length > IMPORT_LIMITS.sheets)
    throw tooLarge(`This workbook has more than ${IMPORT_LIMITS.sheets} sheets.`);
  const sheets = [];
  for (const name of names) {
    const lines = await readSheet(bytes, name, judge);
    sheets.push({ name, lines, score: judge(lines.slice(0, HEADER_WITHIN_LINES)) });
  }
  const tables = sheets.filter(({ score }) => score > 1);
  if (tables.length <= 1) return maxBy(sheets, ({ score }) => score)?.lines ?? [];
  const listed = tables.map(({ name }) => `"${name}"`).join(', ');
  throw Problem.invalid(
    'file',
    `Several sheets look like a list to import: ${listed}. Save each as a file of its own.`,
  );
}
