const GROUPED_WHOLE = /^[1-9]\d{0,2}([,.'’\s]\d{3})+$/;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}([,'’\s]\d{3})+(\.\d+)?$/;

/** Null when empty, and NaN for what is no number. */
export function toNumber(typed: string, decimal = false): number | null {
  const text = typed.trim();
  if (text === '') return null;
  if (!decimal) return Number(GROUPED_WHOLE.test(text) ? text.replace(/\D/g, '') : text);
  // Some keypads offer only a comma for decimals.
  return Number(GROUPED_DECIMAL.test(text) ? text.replace(/[^\d.]/g, '') : text.replace(',', '.'));
}

/** A browser's date field reads a year typed as 27 as the year 0027. */
export const withCentury = (date: string) => date.replace(/^00/, '20');

const CURRENCY_MARKS = /^([a-z]{0,3}[$€£¥₹]|[a-z]{3})\s*|\s*([$€£¥₹]|\b[a-z]{3})$/gi;
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:([,.'’\s])\d{3})(?:\2\d{3})*)(?:[.,](\d{0,2}))?$/;

/** An amount as people type it: "$1,200", "1.200,50 €", "USD 45". Three digits after a mark are never cents. */
export function toAmount(typed: string): number | null {
  if (typed.trim() === '') return null;
  const [, whole = '', , cents = ''] = AMOUNT.exec(typed.trim().replace(CURRENCY_MARKS, '')) ?? [];
  return whole || cents ? Number(`0${whole.replace(/\D/g, '')}.${cents}`) : NaN;
}
