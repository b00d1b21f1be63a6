import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import type { ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ImportEvent, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { forkWorker } from '../../platform/workers';
import type { ImportJob, OnProgress } from './run';

type JobWithoutFile = Omit<ImportJob, 'file'>;

export interface WorkerTask {
  platform: Pick<Platform, 'storage' | 'filesDir' | 'secret'>;
  /** Its file comes first, on standard input. */
  job: JobWithoutFile;
}

/** The worker sends only an error's message and code, because a database error's other properties hold row values. */
export interface WorkerFailure {
  failure: { message: string; code?: string };
}

/** An import that waits for its file to be written to `file`, and then for `run`. */
export interface StartedImport {
  file: Writable;
  /** Resolves once its process has gone, and its memory is free for the next import. */
  closed?: Promise<unknown>;
  run(job: JobWithoutFile, onProgress: OnProgress): Promise<ImportReport>;
}

// Left alone, the heap grows to several times what the import keeps alive.
const HEAP_FLAGS = ['--max-old-space-size=1536', '--max-semi-space-size=8', '--heap-growing-percent=10'];
// An old desk keeps so much alive that collecting as often would take most of its time.
const TICKET_HEAP_FLAGS = ['--max-old-space-size=2560', '--heap-growing-percent=50'];

type Outcome = Exclude<ImportEvent, { progress: unknown }> | WorkerFailure;

function reportOf(outcome: Outcome | undefined): ImportReport {
  if (!outcome) throw new Problem(503, 'import_stopped', 'The import stopped early. Try again, with a smaller file.');
  if ('report' in outcome) return outcome.report;
  if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
  const { status, code, detail, errors } = outcome.problem;
  throw new Problem(status, code, detail, errors);
}

function startInWorker(
  { storage, filesDir, secret }: Platform,
  subject: ImportSubject,
  ended: AbortSignal,
): StartedImport {
  const worker = forkWorker('import', import.meta.url, subject === 'tickets' ? TICKET_HEAP_FLAGS : HEAP_FLAGS);
  // A failure to start it or to reach it shows as a missing outcome.
  const ignore = () => undefined;
  const closed = once(worker, 'close').catch(ignore);
  ended.addEventListener('abort', () => worker.kill('SIGKILL'));
  return {
    file: worker.stdin!,
    closed,
    async run(job, onProgress) {
      let outcome: Outcome | undefined;
      worker.on('message', (message: ImportEvent | WorkerFailure) => {
        if ('progress' in message) onProgress(message.progress);
        else outcome = message;
      });
      worker.send({ platform: { storage, filesDir, secret }, job } satisfies WorkerTask, ignore);
      await closed;
      return reportOf(outcome);
    },
  };
}

/** The file readers are large, so they load with the first import and not with the server. */
export async function runInThisProcess(platform: Platform, job: ImportJob, onProgress: OnProgress) {
  const { runImport } = await import('./run');
  return runImport(platform, job, onProgress);
}

function startHere(platform: Platform, ended: AbortSignal): StartedImport {
  const file = new PassThrough();
  const chunks: Buffer[] = [];
  file.on('data', (chunk: Buffer) => chunks.push(chunk));
  return {
    file,
    run: (job, onProgress) =>
      runInThisProcess(platform, { ...job, file: Buffer.concat(chunks) }, (progress) => {
        ended.throwIfAborted();
        onProgress(progress);
      }),
  };
}

/**
 * Starts an import in a process of its own, so that the server keeps answering and never holds the file. A database in
 * memory cannot be reached from there, so the demo's imports run here. One that is `ended` saves nothing.
 */
export const startImport = (platform: Platform, subject: ImportSubject, ended: AbortSignal) =>
  platform.storage.inMemory ? startHere(platform, ended) : startInWorker(platform, subject, ended);
