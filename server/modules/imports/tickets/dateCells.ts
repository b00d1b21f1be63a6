import { type ImportTarget, type LeftOut, labelFrom, wrong } from '../plan';
import { DATE_ORDERS, dateReader, orderShownBy } from './dates';

export type DateCell = (column: string, text: string, untimed?: string) => string | LeftOut;

/**
 * A reader for each file's dates. A file shows its order by a day above 12, or else takes the other file's. Where
 * neither shows it, or one shows both, the admin is asked.
 */
export function dateCellReaders(target: ImportTarget, timeZone: string, files: (string | undefined)[][]): DateCell[] {
  const shown = files.map(orderShownBy);
  const anyShown = shown.find(({ orders }) => orders.length === 1)?.orders;
  return shown.map(({ orders, doubtful }) => {
    const [order, other] = orders.length > 0 ? orders : (anyShown ?? []);
    const isPlain = order ? !other : !doubtful;
    const answer = isPlain ? (order ?? DATE_ORDERS[0]) : target.ask('Dates', 'Dates', DATE_ORDERS);
    const isAnswered = typeof answer === 'string';
    const read = dateReader(timeZone, isAnswered ? answer : DATE_ORDERS[0]);
    return (column, text, untimed) => {
      if (!isAnswered && /^\D*\d\d?[-/.]\d/.test(text)) {
        return wrong(`${column} is ${labelFrom(text)}. Say whether dates are month first or day first.`);
      }
      return read(text, untimed) ?? wrong(`${column}: "${labelFrom(text)}" is not a date, such as 2026-03-01 14:30.`);
    };
  });
}
