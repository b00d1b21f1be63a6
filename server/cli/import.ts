import { readFile, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { IMPORT_LIMITS, IMPORT_SUBJECTS, type ImportSubject, largerThan } from '@schooldesk/contract/imports/rules';
import type { ImportChoices, ImportProgress } from '@schooldesk/contract/imports/schemas';
import { PERSON_KINDS, type PersonKind } from '@schooldesk/contract/people/rules';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import { compact } from 'es-toolkit';
import { runInThisProcess } from '../modules/imports';
import { OperatorError } from '../platform/operatorError';
import { DeskCommand } from './command';
import { describeReport } from './importReport';
import { option, storageOf, type StorageOptions, withStorageOptions } from './options';
import { usingWorkspace } from './openDesk';

interface ImportOptions extends StorageOptions {
  workspace: string;
  kind?: PersonKind;
  roles?: string;
  messages?: string;
  dryRun?: boolean;
  column?: Pair[];
  value?: Pair[];
  skipWrong?: string;
  markLeft?: PersonKind[];
}

type Pair = [string, string];

function addPair(text: string, pairs: Pair[] = []): Pair[] {
  const at = text.lastIndexOf('=');
  if (at < 1) throw new InvalidArgumentError('Put = between its two parts.');
  return [...pairs, [text.slice(0, at).trim(), text.slice(at + 1).trim()]];
}

const choicesOf = ({ column = [], value = [], skipWrong, markLeft }: ImportOptions): ImportChoices => ({
  columns: column.map(([heading, field]) => ({ heading, field: field || null })),
  values: value.map(([text, meaning]) => ({ value: text, meaning })),
  skipWrong: Boolean(skipWrong),
  markLeft,
});

async function readInput(file: string, mostBytes = IMPORT_LIMITS.bytes): Promise<Buffer> {
  const unreadable = (error: Error) => Promise.reject(new OperatorError(`Cannot read ${file} (${error.message}).`));
  if ((await stat(file).catch(unreadable)).size > mostBytes) throw new OperatorError(largerThan(mostBytes));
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

async function writeRest(path?: string, rest?: string): Promise<void> {
  if (!path || !rest) return;
  await writeFile(path, rest, { mode: 0o600 }).catch((error: Error) => {
    throw new OperatorError(`Cannot write ${path} (${error.message}).`);
  });
  console.log(`The rows that are left out are in ${path}.`);
}

async function importFile(subject: ImportSubject, path: string, options: ImportOptions): Promise<void> {
  const { kind, dryRun } = options;
  if (subject !== 'people' && (kind ?? options.roles ?? options.markLeft))
    throw new OperatorError('--kind, --roles and --mark-left are for people only.');
  if (subject !== 'tickets' && options.messages) throw new OperatorError('--messages is for tickets only.');
  const restPath = options.skipWrong && resolve(options.skipWrong);
  const messagesRestPath = restPath?.replace(/(\.csv)?$/i, '-messages$1');
  const inputs = compact([path, options.messages]).map((input) => resolve(input));
  if (inputs.some((input) => input === restPath || input === messagesRestPath))
    throw new OperatorError('Give --skip-wrong another file than the one to import.');
  const choices = choicesOf(options);
  const file = await readInput(path);
  const roles = options.roles ? await readInput(options.roles) : undefined;
  const messages = options.messages ? await readInput(options.messages, IMPORT_LIMITS.messages.bytes) : undefined;
  const report = await usingWorkspace(storageOf(options), options.workspace, (platform, { id: workspaceId }) =>
    runInThisProcess(platform, { workspaceId, subject, file, roles, messages, kind, dryRun, choices }, showProgress),
  );
  console.log(describeReport(report, dryRun));
  if (report.obstacle)
    throw new OperatorError(`${report.obstacle} To read a column as a field, add --column "HEADING=FIELD".`);
  await writeRest(restPath, report.rest);
  await writeRest(messagesRestPath, report.messages?.rest);
  if (report.counts.wrong > 0) process.exitCode = 1;
}

export const importCommands: Command[] = [
  withStorageOptions(new DeskCommand('import'))
    .description("add or update assets, people or an old desk's tickets from a CSV, TSV or xlsx file")
    .addArgument(new Argument('<what>', 'what the file holds').choices(IMPORT_SUBJECTS))
    .argument('<file>', 'the file to read')
    .addOption(option('--workspace <address>', 'the workspace to import into').makeOptionMandatory())
    .addOption(option('--kind <kind>', 'who the people are, where the file does not say').choices(PERSON_KINDS))
    .addOption(option('--roles <file>', "OneRoster 1.2's roles.csv"))
    .addOption(option('--messages <file>', "the tickets' replies and notes"))
    .addOption(
      option('--column <heading=field>', 'the field that a column feeds, or none; repeatable').argParser(addPair),
    )
    .addOption(option('--value <value=meaning>', 'what an unknown value or unit means; repeatable').argParser(addPair))
    .addOption(option('--skip-wrong <file>', 'import the good rows, and write the rest to this file'))
    .addOption(option('--mark-left <kinds...>', 'make those whom the roster lacks inactive').choices(PERSON_KINDS))
    .addOption(option('--dry-run', 'show what would happen, and save nothing'))
    .action(importFile),
];
