import { once } from 'node:events';
import type { ImportEvent, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { forkWorker } from '../../platform/workers';
import type { ImportJob, OnProgress } from './run';

export interface WorkerTask {
  platform: Pick<Platform, 'storage' | 'filesDir' | 'secret'>;
  /** Its file comes on standard input, since a message would copy it twice. */
  job: Omit<ImportJob, 'file'>;
}

/** The worker sends only an error's message and code, because a database error's other properties hold row values. */
export interface WorkerFailure {
  failure: { message: string; code?: string };
}

export interface Caller {
  onProgress?: OnProgress;
  /** Ends the import, which then saves nothing. */
  signal?: AbortSignal;
}

// Left alone, the heap grows to several times what the import keeps alive.
const HEAP_FLAGS = ['--max-old-space-size=1536', '--max-semi-space-size=4', '--heap-growing-percent=10'];

type Outcome = Exclude<ImportEvent, { progress: unknown }> | WorkerFailure;

/** Resolves once the process has gone, so that its memory is free for the next import. */
async function runInWorker(
  { storage, filesDir, secret }: Platform,
  { file, ...job }: ImportJob,
  { onProgress, signal }: Caller,
) {
  const worker = forkWorker('import', import.meta.url, HEAP_FLAGS);
  const outcomes: Outcome[] = [];
  worker.on('message', (message: ImportEvent | WorkerFailure) => {
    if ('progress' in message) onProgress?.(message.progress);
    else outcomes.push(message);
  });
  signal?.addEventListener('abort', () => worker.kill('SIGKILL'));
  // Sending fails when the process has gone, which is told below.
  const ignore = () => undefined;
  worker.send({ platform: { storage, filesDir, secret }, job } satisfies WorkerTask, ignore);
  worker.stdin?.on('error', ignore).end(file);
  await once(worker, 'close');

  const [outcome] = outcomes;
  if (!outcome) throw new Problem(503, 'import_stopped', 'The import stopped early. Try again, with a smaller file.');
  if ('report' in outcome) return outcome.report;
  if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
  const { status, code, detail, errors } = outcome.problem;
  throw new Problem(status, code, detail, errors);
}

/** The file readers are large, so they load with the first import and not with the server. */
export async function runInThisProcess(platform: Platform, job: ImportJob, { onProgress, signal }: Caller = {}) {
  const { runImport } = await import('./run');
  return runImport(platform, job, (progress) => {
    signal?.throwIfAborted();
    onProgress?.(progress);
  });
}

/**
 * Runs an import in a process of its own, so that the server keeps answering and gets the memory back. A database in
 * memory cannot be reached from there, so the demo's imports run here.
 */
export function runInBackground(platform: Platform, job: ImportJob, caller: Caller = {}): Promise<ImportReport> {
  caller.signal?.throwIfAborted();
  return (platform.storage.inMemory ? runInThisProcess : runInWorker)(platform, job, caller);
}
