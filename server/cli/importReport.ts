import { IMPORT_LIMITS, ROW_OUTCOMES } from '@schooldesk/contract/imports/rules';
import type { FileColumns, ImportQuestion, ImportReport } from '@schooldesk/contract/imports/schemas';
import { compact } from 'es-toolkit';

function questionLine({ field, value, options, answer }: ImportQuestion): string {
  if (answer) return `${field} "${value}" is read as: ${answer}. --value changes that.`;
  return `${field} "${value}" needs --value "${value}=MEANING", with one of: ${options.join(', ')}`;
}

function missingLine({ kind, count, names, looksFull, marked }: ImportReport['missing'][number]) {
  const who = `Not in this file, ${kind} (${count}): ${names.join(', ')}.`;
  return marked
    ? `${who} They count as having left.`
    : looksFull && `${who} If they have left, add --mark-left ${kind}.`;
}

function outcomeLines(
  { counts, rows, questions, newSchools, missing, messages, applied }: ImportReport,
  dryRun: boolean,
) {
  const told = rows.filter(({ outcome, cause, warning }) => cause || warning || (dryRun && outcome === 'added'));
  const unsaved =
    counts.wrong > 0
      ? 'Nothing was saved. Correct the wrong rows and run it again, or add --skip-wrong FILE.'
      : 'This was a dry run, so nothing was saved.';
  return [
    ...told.map(
      ({ line, outcome, label, cause, warning }) =>
        `Line ${line}, ${outcome}: ${compact([label, cause, warning]).join(' - ')}`,
    ),
    Math.max(...Object.values(counts)) > IMPORT_LIMITS.listedRows &&
      `At most ${IMPORT_LIMITS.listedRows} rows of each kind are listed.`,
    ...questions.map(questionLine),
    newSchools.length > 0 && `New schools: ${newSchools.join(', ')}`,
    ...missing.map(missingLine),
    ROW_OUTCOMES.map((outcome) => `${counts[outcome]} ${outcome}`).join(', '),
    messages && `Messages: ${messages.added} added, ${messages.unchanged} unchanged`,
    applied ? 'Saved.' : unsaved,
  ];
}

const columnLines = (title: string, { columns, ignoredHeadings }: FileColumns) => [
  title.padEnd(40),
  ...columns.map(({ field, headings }) => `  ${field.padEnd(16)} <- ${headings.join(', ')}`),
  ignoredHeadings.length > 0 && `Not used: ${ignoredHeadings.join(', ')}`,
];

export function describeReport(report: ImportReport, dryRun = false): string {
  const { messages, accentedValues } = report;
  const lines = [
    ...columnLines('Columns', report),
    ...(messages ? columnLines('Columns of the messages file', messages) : []),
    accentedValues.length > 0 && `Check that these read correctly: ${accentedValues.join(' | ')}`,
    ...(report.obstacle ? [] : outcomeLines(report, dryRun)),
  ];
  // A cell's control characters must not steer the terminal.
  return compact(lines)
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}
