import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ImportChoices, ImportProgress, ImportQuestion, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { compact, sumBy } from 'es-toolkit';
import { type Change, transact } from '../../platform/change';
import { toCsv } from '../../platform/csv';
import type { OnSaved } from '../../platform/database/upsertRows';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { queueTask } from '../../platform/tasks/queue';
import { saveAssets, type StoredAsset } from '../assets';
import { audit } from '../audit';
import { savePeople } from '../people';
import { reviewImportedLinks } from '../requests';
import { insertEntry } from '../schools';
import { followRenames, followStandIns, passTicketsOn } from '../tickets';
import { answerSheet } from './answers';
import { assetLayout } from './assetColumns';
import { planAssets } from './assetImporter';
import { rememberColumns, rememberedColumns, requireChosenHeadings } from './columnChoices';
import { openRoster } from './oneRoster';
import { personLayout } from './personColumns';
import type { Person } from './personFinders';
import { planPeople } from './personImporter';
import { requireKindSource } from './personKinds';
import type { ImportTarget, Plan } from './plan';
import { type Reading, readTable, type Table } from './table';
import { readTicketFiles } from './tickets/reading';
import { saveInBatches } from './tickets/saving';
import type { TicketLine } from './tickets/ticketImporter';

export interface ImportJob {
  workspaceId: string;
  /** Absent for the command line. */
  actorId?: string;
  subject: ImportSubject;
  file: Buffer;
  roles?: Buffer;
  messages?: Buffer;
  kind?: PersonKind;
  dryRun?: boolean;
  choices?: ImportChoices;
}

export type OnProgress = (progress: ImportProgress) => void;

/** A file that has been read, and what to do with its rows. */
type ReadFile<Row> = {
  /** The first is the one that the report is about. */
  tables: [Table<string>, ...Table<string>[]];
  plan: (workspace: ImportTarget) => Promise<Plan<Row>>;
} & (
  | { save: (change: Change, rows: Row[], onSaved: OnSaved) => Promise<void> }
  // For more rows than one write should hold the lock for. It opens transactions of its own.
  | { saveApart: (platform: Platform, rows: Row[], onSaved: OnSaved) => Promise<void> }
);

async function readAssets({ file }: ImportJob, reading: Reading): Promise<ReadFile<StoredAsset>> {
  const table = await readTable(file, assetLayout, reading);
  return { tables: [table], plan: (workspace) => planAssets(workspace, table), save: saveAssets };
}

async function readPeople({ file, roles, kind, choices }: ImportJob, reading: Reading): Promise<ReadFile<Person>> {
  const roster = await openRoster(file, roles);
  const table = await readTable(roster.users, personLayout, reading);
  for (const { values } of table.rows) roster.complete(values);
  if (!table.obstacle) requireKindSource(table, Boolean(kind) || roster.hasRoles);
  const options = { roster, kind, markLeft: choices?.markLeft };
  return { tables: [table], plan: (workspace) => planPeople(workspace, table, options), save: savePeople };
}

async function readTickets(job: ImportJob, reading: Reading): Promise<ReadFile<TicketLine>> {
  return {
    ...(await readTicketFiles(job, reading)),
    saveApart: (platform, rows, onSaved) =>
      saveInBatches(
        platform,
        job.workspaceId,
        rows.map(({ ticket }) => ticket),
        onSaved,
      ),
  };
}

function summaryOf<Row>(
  subject: ImportSubject,
  { counts, newSchools = [], missing = [], messages }: Plan<Row>,
): string {
  const left = sumBy(missing, ({ marked, count }) => (marked ? count : 0));
  return compact([
    `Imported ${subject}: ${counts.added} added, ${counts.changed} changed`,
    messages && `new messages: ${messages.added}`,
    counts.wrong > 0 && `${counts.wrong} wrong and left out`,
    left > 0 && `${left} marked as having left`,
    newSchools.length > 0 && `new schools: ${newSchools.length}`,
  ]).join(', ');
}

function reportOf<Row>(table: Table<string>, plan: Plan<Row>, questions: ImportQuestion[], applied: boolean) {
  const { counts, warnings, rows, rest, newSchools = [], missing = [], messages } = plan;
  return {
    ...table.preview,
    ...{ applied, counts, warnings, rows, questions, missing, messages },
    obstacle: table.obstacle,
    newSchools: newSchools.map(({ name }) => name),
    rest: rest.length > 0 ? toCsv(['Line', 'Cause', ...table.header], rest) : undefined,
  };
}

async function importRows<Row extends { id: string }>(
  platform: Platform,
  job: ImportJob,
  read: (job: ImportJob, reading: Reading) => Promise<ReadFile<Row>>,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const { workspaceId, actorId, subject, choices } = job;
  const announce = async (progress: ImportProgress) => {
    onProgress?.(progress);
    await nextTurn();
  };
  await announce({ stage: 'reading', done: 0, total: 0 });
  const { db } = platform;
  const remembered = await rememberedColumns({ db, workspaceId }, subject);
  const file = await read(job, {
    chosen: choices?.columns,
    remembered,
    keepsCells: choices?.skipWrong,
  });
  const { tables, plan } = file;
  const [table] = tables;
  const total = table.rows.length;
  requireChosenHeadings(tables, choices?.columns);
  if (table.obstacle && !choices) throw Problem.invalid('file', table.obstacle);
  if (total === 0 && !table.obstacle) throw Problem.invalid('file', 'This file has headings, but no rows under them.');
  await announce({ stage: 'checking', done: 0, total });

  const { ask, questions } = answerSheet(choices);
  const planUnlocked = () => plan({ db, workspaceId, now: new Date().toISOString(), ask });
  if (job.dryRun || table.obstacle) return reportOf(table, await planUnlocked(), questions(), false);

  const isBlocked = ({ counts }: Plan<Row>) => counts.wrong > 0 && !choices?.skipWrong;
  const progressOf =
    ({ changes }: Plan<Row>) =>
    (done: number) =>
      announce({ stage: 'saving', done, total: changes.length });
  const record = (change: Change, summary: string) =>
    audit(change, { action: `${subject}.imported`, summary, actorId });
  async function prepare(change: Change, { newSchools = [] }: Plan<Row>) {
    await rememberColumns(change, subject, tables);
    for (const { id, name } of newSchools) await insertEntry(change, 'schools', { id, name });
  }

  if ('saveApart' in file) {
    const planned = await planUnlocked();
    if (isBlocked(planned)) return reportOf(table, planned, questions(), false);
    await transact(platform, workspaceId, async (change) => {
      await prepare(change, planned);
      // One that is stopped halfway leaves this trace.
      await record(change, `Began to import ${subject}`);
    });
    await file.saveApart(platform, planned.changes, progressOf(planned));
    await transact(platform, workspaceId, (change) => record(change, summaryOf(subject, planned)));
    return reportOf(table, planned, questions(), true);
  }

  return transact(platform, workspaceId, async (change) => {
    const planned = await plan({ ...change, ask });
    const { changes, counts } = planned;
    if (isBlocked(planned)) return reportOf(table, planned, questions(), false);
    await prepare(change, planned);
    await file.save(change, changes, progressOf(planned));
    // No listener runs in an import's own process.
    if (counts.changed > 0) {
      await followRenames(
        change,
        subject === 'assets' ? 'assetId' : 'personId',
        changes.map(({ id }) => id),
      );
      await passTicketsOn(change);
      await followStandIns(change);
      if (subject === 'people') await queueTask(change, reviewImportedLinks, {});
    }
    await record(change, summaryOf(subject, planned));
    return reportOf(table, planned, questions(), true);
  });
}

/** The one way in, for the command and the upload. It saves nothing when a row is wrong, unless told to skip those. */
export function runImport(platform: Platform, job: ImportJob, onProgress?: OnProgress): Promise<ImportReport> {
  if (job.subject === 'tickets') return importRows(platform, job, readTickets, onProgress);
  return job.subject === 'assets'
    ? importRows(platform, job, readAssets, onProgress)
    : importRows(platform, job, readPeople, onProgress);
}
