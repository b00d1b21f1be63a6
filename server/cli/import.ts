import { readFile, stat } from 'node:fs/promises';
import {
  IMPORT_LIMITS,
  IMPORT_SUBJECTS,
  type ImportSubject,
  ROW_OUTCOMES,
  TOO_LARGE,
} from '@schooldesk/contract/imports/rules';
import type { ImportProgress, ImportReport } from '@schooldesk/contract/imports/schemas';
import { PERSON_KINDS, type PersonKind } from '@schooldesk/contract/people/rules';
import { Argument, Command } from 'commander';
import { compact } from 'es-toolkit';
import { runInThisProcess } from '../modules/imports';
import { OperatorError } from '../platform/operatorError';
import { option, storageOf, type StorageOptions, withStorageOptions } from './options';
import { usingWorkspace } from './openDesk';

interface ImportOptions extends StorageOptions {
  workspace: string;
  kind?: PersonKind;
  roles?: string;
  dryRun?: boolean;
}

async function readInput(file: string): Promise<Buffer> {
  const unreadable = (error: Error) => Promise.reject(new OperatorError(`Cannot read ${file} (${error.message}).`));
  if ((await stat(file).catch(unreadable)).size > IMPORT_LIMITS.bytes) throw new OperatorError(TOO_LARGE);
  return readFile(file).catch(unreadable);
}

function showProgress({ stage, done, total }: ImportProgress): void {
  if (!process.stderr.isTTY) return;
  const text = {
    reading: 'Reading the file',
    checking: `Checking ${total} rows`,
    saving: `Saving ${done} of ${total} rows`,
  };
  process.stderr.write(`\x1b[K${text[stage]}\r`);
}

function describeReport(report: ImportReport, dryRun = false): string {
  const { columns, ignoredHeadings, accentedValues, counts, rows } = report;
  const told = rows.filter(({ outcome, cause, warning }) => cause || warning || (dryRun && outcome === 'added'));
  const verdict =
    counts.wrong > 0
      ? 'Nothing was saved. Correct the wrong rows and run it again.'
      : dryRun
        ? 'This was a dry run, so nothing was saved.'
        : 'Saved.';
  const lines = [
    'Columns'.padEnd(40),
    ...columns.map(({ field, headings }) => `  ${field.padEnd(16)} <- ${headings.join(', ')}`),
    ignoredHeadings.length > 0 && `Not used: ${ignoredHeadings.join(', ')}`,
    accentedValues.length > 0 && `Check that these read correctly: ${accentedValues.join(' | ')}`,
    ...told.map(
      ({ line, outcome, label, cause, warning }) =>
        `Line ${line}, ${outcome}: ${compact([label, cause, warning]).join(' - ')}`,
    ),
    Math.max(...Object.values(counts)) > IMPORT_LIMITS.listedRows &&
      `At most ${IMPORT_LIMITS.listedRows} rows of each kind are listed.`,
    ROW_OUTCOMES.map((outcome) => `${counts[outcome]} ${outcome}`).join(', '),
    verdict,
  ];
  // A cell's control characters must not steer the terminal.
  return compact(lines)
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}

async function importFile(subject: ImportSubject, path: string, options: ImportOptions): Promise<void> {
  const { kind, dryRun } = options;
  if (subject === 'assets' && (kind ?? options.roles))
    throw new OperatorError('--kind and --roles are for people only.');
  const file = await readInput(path);
  const roles = options.roles ? await readInput(options.roles) : undefined;
  const report = await usingWorkspace(storageOf(options), options.workspace, (platform, { id: workspaceId }) =>
    runInThisProcess(platform, { workspaceId, subject, file, roles, kind, dryRun }, showProgress),
  );
  console.log(describeReport(report, dryRun));
  if (report.counts.wrong > 0) process.exitCode = 1;
}

export const importCommands: Command[] = [
  withStorageOptions(new Command('import'))
    .description('add or update assets or people from a CSV, TSV or xlsx file')
    .addArgument(new Argument('<what>', 'what the file holds').choices(IMPORT_SUBJECTS))
    .argument('<file>', 'the file to read')
    .addOption(option('--workspace <address>', 'the workspace to import into').makeOptionMandatory())
    .addOption(option('--kind <kind>', 'who the people are, where the file does not say').choices(PERSON_KINDS))
    .addOption(option('--roles <file>', "OneRoster 1.2's roles.csv"))
    .addOption(option('--dry-run', 'show what would happen, and save nothing'))
    .action(importFile),
];
