import type { ImportEvent, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { forkWorker } from '../../platform/workers';
import type { ImportJob, OnProgress } from './run';

export interface WorkerTask {
  platform: Pick<Platform, 'storage' | 'filesDir' | 'secret'>;
  job: ImportJob;
}

/** Only these two parts of an error travel, since a database's errors hold the values of its rows in others. */
export interface WorkerFailure {
  failure: { message: string; code?: string };
}

// Nearly all that an import allocates stays alive, so a small young heap would copy it again and again.
const HEAP_FLAGS = ['--max-old-space-size=1536', '--max-semi-space-size=64'];

function runInWorker({ storage, filesDir, secret }: Platform, job: ImportJob, onProgress?: OnProgress) {
  return new Promise<ImportReport>((resolve, reject) => {
    const worker = forkWorker('import', import.meta.url, HEAP_FLAGS);
    worker.on('message', (message: ImportEvent | WorkerFailure) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('report' in message) resolve(message.report);
      else if ('failure' in message) reject(Object.assign(new Error(), message.failure));
      else
        reject(
          new Problem(message.problem.status, message.problem.code, message.problem.detail, message.problem.errors),
        );
    });
    worker.on('error', reject);
    worker.on('close', () =>
      reject(new Problem(503, 'import_stopped', 'The import stopped early. Try again, with a smaller file.')),
    );
    worker.send({ platform: { storage, filesDir, secret }, job } satisfies WorkerTask);
  });
}

/** The file readers are large, so they load with the first import and not with the server. */
export async function runInThisProcess(platform: Platform, job: ImportJob, onProgress?: OnProgress) {
  const { runImport } = await import('./run');
  return runImport(platform, job, onProgress);
}

/**
 * Runs an import in a process of its own, so that the server keeps answering and gets the memory back. A database in
 * memory cannot be reached from there, so the demo's imports run here.
 */
export function runInBackground(platform: Platform, job: ImportJob, onProgress?: OnProgress): Promise<ImportReport> {
  return (platform.storage.inMemory ? runInThisProcess : runInWorker)(platform, job, onProgress);
}
