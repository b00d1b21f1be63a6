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
