import type { Report, ReportResult } from '@schooldesk/contract/reports/schemas';
import { escape } from 'es-toolkit';
import { formatFullDate, formatTime } from '@/common/dates';
import { reportStrings } from '@/i18n/en/reports';
import { toBars } from './bars';
import { summaryOf } from './summary';

// A bar is a border, since printers leave backgrounds out.
const STYLE = `
  @page { margin: 18mm }
  .paper { font: 11pt/1.4 Inter, system-ui, sans-serif; color: black }
  .paper h1 { margin: 0 0 4pt; font-size: 20pt }
  .paper p { margin: 0 0 2pt }
  .paper table { width: 100%; margin: 16pt 0 8pt; border-collapse: collapse }
  .paper tr { break-inside: avoid }
  .paper th { border-bottom: 1.5pt solid black; text-align: left }
  .paper td { border-bottom: 0.5pt solid silver; overflow-wrap: anywhere }
  .paper th, .paper td { padding: 4pt 0 }
  .paper th + th { text-align: right }
  .paper .bar { width: 40%; padding-left: 12pt }
  .paper .bar div { border-top: 9pt solid slateblue }
  .paper .figure { width: 12%; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }`;

type Origin = { desk: string; name: string };

/** A report as HTML for a printer: one table with a bar in each row, whose heading repeats on every page. */
export function paperOf({ name, definition }: Report, result: ReportResult, origin: Origin): string {
  const { columns, rows, truncated, generatedAt } = result;
  const { t } = reportStrings;
  const [group = '', figure = ''] = columns.map(escape);
  const lines = toBars(rows).map(
    ({ label, value, width }) => `<tr><td>${escape(label)}</td>
      <td class="bar"><div style="width: ${width}"></div></td>
      <td class="figure">${value.toLocaleString()}</td></tr>`,
  );
  const time = `${formatFullDate(generatedAt)}, ${formatTime(generatedAt)}`;
  const paragraph = (text: string) => `<p>${escape(text)}</p>`;
  return `<style>${STYLE}</style><div class="paper">
    <h1>${escape(name)}</h1>
    ${paragraph(summaryOf(definition))}${paragraph(t('printed', { ...origin, time }))}
    <table><thead><tr><th>${group}</th><th colspan="2">${figure}</th></tr></thead>${lines.join('')}</table>
    ${rows.length === 0 ? paragraph(t('noRows')) : ''}
    ${truncated ? paragraph(t('truncated', { count: rows.length })) : ''}
  </div>`;
}
