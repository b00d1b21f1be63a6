import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { maxBy, sumBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { unshielded } from '../../platform/csv';
import { Problem } from '../../platform/problem';
import { HEADER_WITHIN_LINES, type Judge, type Line, unreadable } from './lines';
import { csvFilesIn } from './zips';

const SEPARATORS = [',', ';', '\t', '|'];
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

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

function readText(bytes: Buffer, judge: Judge, mostLines: number): Line[] {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: IMPORT_LIMITS.messages.bytes });
  if (!encoding) throw unreadable('This file is not text.');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const tops = SEPARATORS.map((separator) => {
    const lines = parseText(text.slice(0, 100_000), separator, HEADER_WITHIN_LINES);
    return { separator, score: judge(lines), cells: sumBy(lines, ({ cells }) => cells.length) };
  });
  // Where no heading is known, the separator is the one that splits the most.
  const best = maxBy(tops, ({ score }) => score);
  const { separator = ',' } = (best?.score ? best : maxBy(tops, ({ cells }) => cells)) ?? {};
  return parseText(text, separator, mostLines);
}

/** Intune zips its export. */
function onlyCsvIn(zip: Buffer): Buffer {
  const [file, another] = csvFilesIn(zip);
  if (file && !another) return file.read();
  throw Problem.invalid(
    'file',
    "A zip must hold one CSV file, or OneRoster's users.csv. Unpack it, and choose the list.",
  );
}

/** The lines of a CSV, TSV or xlsx file, whatever its name says. */
export async function readGrid(bytes: Buffer, judge: Judge, mostLines: number): Promise<Line[]> {
  try {
    const type = (await fileTypeFromBuffer(bytes))?.ext;
    // The workbook reader is slow to load, and most files are CSV.
    if (type === 'xlsx' || type === 'xlsm')
      return await (await import('./workbook')).readWorkbook(bytes, judge, mostLines);
    if (type === 'cfb') throw unreadable('This is an old .xls workbook, or one with a password.');
    if (type === 'zip') return readText(onlyCsvIn(bytes), judge, mostLines);
    if (type && ['ods', 'pdf', 'docx', 'gz'].includes(type)) throw unreadable(`This is a .${type} file.`);
    return readText(bytes, judge, mostLines);
  } catch (error) {
    throw error instanceof Problem ? error : unreadable('This file is damaged, or is not a spreadsheet.');
  }
}
