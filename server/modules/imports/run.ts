import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ImportProgress, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { type Change, transact } from '../../platform/change';
import type { OnSaved } from '../../platform/database/upsertRows';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { queueTask } from '../../platform/tasks/queue';
import { saveAssets } from '../assets';
import { audit } from '../audit';
import { savePeople } from '../people';
import { reviewImportedLinks } from '../requests';
import { followRenames, followStandIns, passTicketsOn } from '../tickets';
import { assetLayout } from './assetColumns';
import { assetImporter } from './assetImporter';
import { personLayout, roleLayout } from './personColumns';
import { personImporter, requireKindSource } from './personImporter';
import { type Plan, planRows, type ImportTarget } from './plan';
import { readTable } from './table';

export interface ImportJob {
  workspaceId: string;
  /** Absent for the command line. */
  actorId?: string;
  subject: ImportSubject;
  file: Buffer;
  roles?: Buffer;
  kind?: PersonKind;
  dryRun?: boolean;
}

export type OnProgress = (progress: ImportProgress) => void;

/** A file that has been read, and what to do with its rows. */
interface ReadFile<Row> {
  total: number;
  plan: (workspace: ImportTarget) => Promise<Plan<Row>>;
  save: (change: Change, rows: Row[], onSaved: OnSaved) => Promise<void>;
}

async function readRoles(bytes: Buffer) {
  try {
    return await readTable(bytes, roleLayout);
  } catch (error) {
    throw error instanceof Problem ? Problem.invalid('roles', `In the roles file: ${error.detail}`) : error;
  }
}

async function readAssets({ file }: ImportJob) {
  const table = await readTable(file, assetLayout);
  const plan = async (workspace: ImportTarget) => planRows(workspace, table, await assetImporter(workspace));
  return { total: table.rows.length, plan, save: saveAssets };
}

async function readPeople({ file, roles, kind }: ImportJob) {
  const table = await readTable(file, personLayout);
  const sources = { kind, roles: roles && (await readRoles(roles)) };
  requireKindSource(table, sources);
  const plan = async (workspace: ImportTarget) => planRows(workspace, table, await personImporter(workspace, sources));
  return { total: table.rows.length, plan, save: savePeople };
}

async function importRows<Row extends { id: string }>(
  platform: Platform,
  job: ImportJob,
  read: (job: ImportJob) => Promise<ReadFile<Row>>,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const { workspaceId, actorId, subject } = job;
  const announce = async (progress: ImportProgress) => {
    onProgress?.(progress);
    await nextTurn();
  };
  await announce({ stage: 'reading', done: 0, total: 0 });
  const { total, plan, save } = await read(job);
  if (total === 0) throw Problem.invalid('file', 'This file has headings, but no rows under them.');
  await announce({ stage: 'checking', done: 0, total });

  const reportOf = ({ changes: _changes, ...report }: Plan<Row>, applied: boolean) => ({ ...report, applied });
  if (job.dryRun) return reportOf(await plan({ db: platform.db, workspaceId, now: new Date().toISOString() }), false);

  return transact(platform, workspaceId, async (change) => {
    const planned = await plan(change);
    const { changes, counts } = planned;
    if (counts.wrong > 0) return reportOf(planned, false);
    await save(change, changes, (done) => announce({ stage: 'saving', done, total: changes.length }));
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
    const summary = `Imported ${subject}: ${counts.added} added, ${counts.changed} changed`;
    await audit(change, { action: `${subject}.imported`, summary, actorId });
    return reportOf(planned, true);
  });
}

/** The one way in, for the command and the upload. It saves every row, or none when one of them is wrong. */
export function runImport(platform: Platform, job: ImportJob, onProgress?: OnProgress): Promise<ImportReport> {
  return job.subject === 'assets'
    ? importRows(platform, job, readAssets, onProgress)
    : importRows(platform, job, readPeople, onProgress);
}
