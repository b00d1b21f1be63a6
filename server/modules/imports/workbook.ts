import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { maxBy, sumBy } from 'es-toolkit';
import { formatValue, streamXlsxRows } from 'hucre';
import { Problem } from '../../platform/problem';
import { HEADER_WITHIN_LINES, type Judge, type Line, tooLarge } from './lines';
import { paddedCellsOf, paddingStylesOf, worksheetsOf } from './workbookParts';
import { entriesOf } from './zips';

/** A workbook keeps a time as a fraction of a day, which can fall just short of its second. */
const dateText = (date: Date) =>
  new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().slice(0, 19).replace('T00:00:00', '');

/** A spreadsheet keeps 15 digits, so a longer number is given in the form that marks it as rounded. */
function cellText(cell: unknown, paddingFormat?: string): string {
  if (cell instanceof Date) return dateText(cell);
  if (typeof cell === 'number' && cell >= 1e15) return cell.toExponential();
  return (typeof cell === 'number' && paddingFormat ? formatValue(cell, paddingFormat) : String(cell ?? '')).trim();
}

/** A sheet's XML is several times the size of its values, so it is streamed. One with no header is left after its top. */
async function readSheet(
  bytes: Buffer,
  sheet: string,
  padded: (string | undefined)[][],
  judge: Judge,
  mostLines: number,
) {
  const lines: Line[] = [];
  for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
    const cells = values.map((value, column) => cellText(value, padded[column]?.[index]));
    if (cells.some(Boolean)) lines.push({ line: index + 1, cells });
    if (lines.length === mostLines || (lines.length === HEADER_WITHIN_LINES && judge(lines) === 0)) break;
  }
  return lines;
}

/** The lines of the one sheet that holds a list. */
export async function readWorkbook(bytes: Buffer, judge: Judge, mostLines: number): Promise<Line[]> {
  const unpackedSize = sumBy(entriesOf(bytes), ({ originalSize }) => originalSize);
  if (unpackedSize > IMPORT_LIMITS.unpackedBytes) throw tooLarge('This workbook holds too much.');
  const worksheets = worksheetsOf(bytes);
  if (worksheets.length > IMPORT_LIMITS.sheets)
    throw tooLarge(`This workbook has more than ${IMPORT_LIMITS.sheets} sheets.`);
  const styles = paddingStylesOf(bytes);
  const sheets = [];
  for (const sheet of worksheets) {
    const lines = await readSheet(bytes, sheet.name, paddedCellsOf(bytes, sheet, styles), judge, mostLines);
    sheets.push({ name: sheet.name, lines, score: judge(lines.slice(0, HEADER_WITHIN_LINES)) });
  }
  const tables = sheets.filter(({ score }) => score > 1);
  if (tables.length <= 1) return maxBy(sheets, ({ score }) => score)?.lines ?? [];
  const listed = tables.map(({ name }) => `"${name}"`).join(', ');
  throw Problem.invalid(
    'file',
    `Several sheets look like a list to import: ${listed}. Save each as a file of its own.`,
  );
}
