/** Whole amounts go without decimals: $1,200 and $19.50. */
export function formatMoney(amount: number, currency?: string | null): string {
  const decimals = Number.isInteger(amount) ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
  return amount.toLocaleString('en', currency ? { style: 'currency', currency, ...decimals } : {});
}
