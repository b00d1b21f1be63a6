import { once } from 'node:events';
import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import type { ImportEvent } from '@schooldesk/contract/imports/schemas';
import { connect } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { relayListeners } from './relay';
import { runImport } from './run';
import type { WorkerFailure, WorkerTask } from './runInBackground';

const send = (message: ImportEvent | WorkerFailure) => new Promise((sent) => process.send?.(message, sent));

/** Gathering the chunks first would take as much memory again. Pages that are never written take none. */
async function readFile(): Promise<Buffer> {
  const room = Buffer.allocUnsafeSlow(IMPORT_LIMITS.bytes);
  let length = 0;
  for await (const chunk of process.stdin as AsyncIterable<Buffer>) length += chunk.copy(room, length);
  return room.subarray(0, length);
}

// Without its server nobody would learn the outcome, and ending here undoes the transaction.
process.once('disconnect', () => process.exit());

const [file, [{ platform, job }]] = await Promise.all([readFile(), once(process, 'message') as Promise<[WorkerTask]>]);
const connection = connect(platform.storage);
let outcome: ImportEvent | WorkerFailure;
try {
  outcome = {
    report: await runImport(
      { ...platform, ...connection, listeners: [relayListeners] },
      { ...job, file },
      (progress) => void send({ progress }),
    ),
  };
} catch (error) {
  const { message, code, status, detail, errors } = error as Problem;
  outcome = error instanceof Problem ? { problem: { status, code, detail, errors } } : { failure: { message, code } };
}
await connection.db.destroy();
await send(outcome);
process.disconnect();
