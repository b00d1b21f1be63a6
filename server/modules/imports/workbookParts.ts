import { posix } from 'node:path';
import { Parser } from 'htmlparser2';
import { parseCellRef } from 'hucre/xlsx';
import { unpacked } from './zips';

/** What the streaming reader does not tell: which sheets are charts, and how a number is shown. */

type OnTag = (tag: string, attributes: Record<string, string | undefined>) => void;

const CHUNK_BYTES = 1 << 20;

function readTags(workbook: Buffer, path: string, onTag: OnTag): void {
  const part = unpacked(workbook, path) ?? new Uint8Array();
  const onopentag: OnTag = (name, attributes) => onTag(name.slice(name.indexOf(':') + 1), attributes);
  const parser = new Parser({ onopentag }, { xmlMode: true });
  const decoder = new TextDecoder();
  for (let at = 0; at < part.length; at += CHUNK_BYTES) {
    parser.write(decoder.decode(part.subarray(at, at + CHUNK_BYTES), { stream: true }));
  }
  parser.end();
}

export interface Worksheet {
  name: string;
  path: string;
}

/** The sheets that hold cells. */
export function worksheetsOf(workbook: Buffer): Worksheet[] {
  const paths = new Map<string | undefined, string>();
  readTags(workbook, 'xl/_rels/workbook.xml.rels', (_tag, { Id, Type, Target = '' }) => {
    if (Type?.endsWith('/worksheet')) paths.set(Id, posix.resolve('/xl', Target).slice(1));
  });
  const sheets: Worksheet[] = [];
  readTags(workbook, 'xl/workbook.xml', (tag, { name, ...others }) => {
    const path = paths.get(Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1]);
    if (tag === 'sheet' && name && path) sheets.push({ name, path });
  });
  return sheets;
}

/** A number format such as 000000 or "A-"0000 shows an identifier that its cell does not hold. */
const PADDING = /^(?:"[^"]*"|\\.)*00/;

/** The padding format of each cell style, if it has one. */
export function paddingStylesOf(workbook: Buffer): (string | undefined)[] {
  const formats = new Map<string | undefined, string>();
  const styles: (string | undefined)[] = [];
  let list = '';
  readTags(workbook, 'xl/styles.xml', (tag, { numFmtId, formatCode = '' }) => {
    if (tag === 'numFmt' && PADDING.test(formatCode)) formats.set(numFmtId, formatCode);
    if (tag.endsWith('Xfs')) list = tag;
    if (tag === 'xf' && list === 'cellXfs') styles.push(formats.get(numFmtId));
  });
  return styles;
}

/** The padding formats of a sheet's cells, by column and then row. */
export function paddedCellsOf(workbook: Buffer, { path }: Worksheet, styles: (string | undefined)[]) {
  const columns: (string | undefined)[][] = [];
  if (!styles.some(Boolean)) return columns;
  let row = -1;
  let column = -1;
  readTags(workbook, path, (tag, { r, s = 0 }) => {
    if (tag === 'row') [row, column] = [r ? Number(r) - 1 : row + 1, -1];
    if (tag !== 'c') return;
    column = r ? parseCellRef(r).col : column + 1;
    const format = styles[Number(s)];
    if (format) (columns[column] ??= [])[row] = format;
  });
  return columns;
}
