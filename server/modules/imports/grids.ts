import { Readable } from 'node:stream';
import { text as streamText } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { maxBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { unshielded } from '../../platform/csv';
import { Problem } from '../../platform/problem';

/** A row that is not empty. */
export interface Line {
  line: number;
  cells: string[];
  /** Why its cells cannot be trusted. */
  flaw?: string;
}

/** How well some lines would serve as the top of a table; 0 when none of them is a header. */
type Judge = (top: Line[]) => number;

const SEPARATORS = [',', ';', '\t', '|'];
export const HEADER_WITHIN_LINES = 30;

const tooLarge = (detail: string) => new Problem(413, 'too_large', `${detail} Split it, and import each part.`);
export const tooManyRows = () => tooLarge(`This file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows.`);
const unreadable = (detail: string) => Problem.invalid('file', `${detail} Save it as CSV or .xlsx, and try again.`);

function parseText(text: string, delimiter: string, most: number): Line[] {
  const lines: Line[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map((cell) => unshielded(cell.trim()));
      const flaw = errors.length > 0 ? 'A quotation mark is out of place or never closed.' : undefined;
      if (cells.some(Boolean)) lines.push({ line, cells, flaw });
      for (const cell of data) if (cell.includes('\n')) line += cell.split('\n').length - 1;
      line += 1;
      if (lines.length >= most) parser.abort();
    },
  });
  return lines;
}

async function readText(bytes: Buffer, judge: Judge): Promise<Line[]> {
  const decoder = new AutoDetectDecoderStream({ defaultEncoding: 'windows-1252' });
  const text = (await streamText(Readable.from([bytes]).pipe(decoder))).replace(/\r\n?/g, '\n');
  const top = text.slice(0, 100_000);
  const separator = maxBy(SEPARATORS, (candidate) => judge(parseText(top, candidate, HEADER_WITHIN_LINES))) ?? ',';
  return parseText(text, separator, IMPORT_LIMITS.rows + HEADER_WITHIN_LINES + 1);
}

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

const cellText = (cell: unknown) =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : typeof cell === 'string' || typeof cell === 'boolean'
      ? String(cell).trim()
      : '';

async function readSheets(bytes: Buffer, judge: Judge): Promise<Line[]> {
  if (unpackedSize(bytes) > IMPORT_LIMITS.unpackedBytes) throw tooLarge('This workbook holds too much.');
  if (padsNumbers(bytes)) {
    throw Problem.invalid(
      'file',
      'A number format in this workbook, such as 000000, shows zeros that its cells do not hold. Save it as "CSV UTF-8", which keeps them.',
    );
  }
  // Numbers stay as they are written, since they are identifiers here.
  const sheets = (await readWorkbook(bytes, { parseNumber: (digits) => digits })).map(({ sheet, data }) => {
    const lines = data
      .map((row, index) => ({ line: index + 1, cells: row.map(cellText) }))
      .filter(({ cells }) => cells.some(Boolean));
    return { sheet, lines, score: judge(lines.slice(0, HEADER_WITHIN_LINES)) };
  });
  const tables = sheets.filter(({ score }) => score > 1);
  if (tables.length <= 1) return maxBy(sheets, ({ score }) => score)?.lines ?? [];
  const names = tables.map(({ sheet }) => `"${sheet}"`).join(', ');
  throw Problem.invalid('file', `Several sheets look like a list to import: ${names}. Save each as a file of its own.`);
}

/** The lines of a CSV, TSV or xlsx file, whatever its name says. */
export async function readGrid(bytes: Buffer, judge: Judge): Promise<Line[]> {
  try {
    const type = (await fileTypeFromBuffer(bytes))?.ext;
    if (type === 'xlsx' || type === 'xlsm') return await readSheets(bytes, judge);
    if (type === 'cfb') throw unreadable('This is an old .xls workbook, or one with a password.');
    if (type && ['zip', 'ods', 'pdf', 'docx', 'gz'].includes(type)) throw unreadable(`This is a .${type} file.`);
    return await readText(bytes, judge);
  } catch (error) {
    throw error instanceof Problem ? error : unreadable('This file is damaged, or is not a spreadsheet.');
  }
}
