import { Readable } from 'node:stream';
import { text as streamText } from 'node:stream/consumers';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { maxBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { unshielded } from '../../platform/csv';
import { Problem } from '../../platform/problem';
import { HEADER_WITHIN_LINES, type Judge, type Line, MOST_LINES } from './lines';
import { readWorkbook } from './workbook';

const SEPARATORS = [',', ';', '\t', '|'];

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
  return parseText(text, separator, MOST_LINES);
}

/** The lines of a CSV, TSV or xlsx file, whatever its name says. */
export async function readGrid(bytes: Buffer, judge: Judge): Promise<Line[]> {
  try {
    const type = (await fileTypeFromBuffer(bytes))?.ext;
    if (type === 'xlsx' || type === 'xlsm') return await readWorkbook(bytes, judge);
    if (type === 'cfb') throw unreadable('This is an old .xls workbook, or one with a password.');
    if (type && ['zip', 'ods', 'pdf', 'docx', 'gz'].includes(type)) throw unreadable(`This is a .${type} file.`);
    return await readText(bytes, judge);
  } catch (error) {
    throw error instanceof Problem ? error : unreadable('This file is damaged, or is not a spreadsheet.');
  }
}
