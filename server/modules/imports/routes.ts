import { PassThrough } from 'node:stream';
import {
  IMPORT_LIMITS,
  IMPORTS,
  IMPORTS_TICKETS,
  type ImportSubject,
  PROGRESS_TYPE,
} from '@schooldesk/contract/imports/rules';
import type { ImportEvent, ImportReport } from '@schooldesk/contract/imports/schemas';
import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import { EDITS_PEOPLE } from '@schooldesk/contract/people/rules';
import { memoize } from 'es-toolkit';
import type { FastifyError } from 'fastify';
import { requireAccess } from '../../platform/actor';
import { toProblem } from '../../platform/http/problems';
import { read, type UserCall } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { slots } from '../../platform/slots';
import type { OnProgress } from './run';
import { startImport } from './runInBackground';
import { receiveFiles } from './upload';

type Upload = UserCall<'POST /imports/people'>;

/** Progress travels in the answer itself, so no server has to remember a running import. */
async function sendProgress({ request, reply }: Upload, run: (onProgress: OnProgress) => Promise<ImportReport>) {
  const events = new PassThrough();
  const send = (event: ImportEvent) => void events.write(`${JSON.stringify(event)}\n`);
  void reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(events);
  try {
    send({ report: await run((progress) => send({ progress })) });
  } catch (error) {
    const { status, code, detail, errors } = toProblem(error as FastifyError);
    if (status >= 500 && !(error instanceof Problem)) request.log.error({ err: error }, 'import failed');
    send({ problem: { status, code, detail, errors } });
  }
  events.end();
}

/** A file is not read before its turn, so an import that waits holds no memory. */
const importTurnOf = memoize((_workspaceId: string) => slots(1));

async function upload(call: Upload, subject: ImportSubject) {
  const { platform, actor, request, reply, query } = call;
  requireAccess(actor, { assets: EDITS_ASSETS, people: EDITS_PEOPLE, tickets: IMPORTS_TICKETS }[subject]);
  const secondBytes = (subject === 'tickets' ? IMPORT_LIMITS.messages : IMPORT_LIMITS).bytes;
  const abandoned = new AbortController();
  const abandon = () => abandoned.abort(new Problem(400, 'import_abandoned', 'The import was ended by its caller.'));
  reply.raw.once('close', abandon);

  const report = await importTurnOf(actor.workspaceId)(async () => {
    abandoned.signal.throwIfAborted();
    const started = startImport(platform, subject, abandoned.signal);
    const parts = await receiveFiles(request, reply, started.file, secondBytes).catch(async (error: unknown) => {
      abandon();
      await started.closed;
      throw error;
    });
    const job = { ...query, ...parts, subject, workspaceId: actor.workspaceId, actorId: actor.id };
    const run = (tell?: OnProgress) =>
      started.run(job, (progress) => {
        // A caller who has seen it saving counts on that.
        if (progress.stage === 'saving') reply.raw.off('close', abandon);
        tell?.(progress);
      });
    return request.headers.accept === PROGRESS_TYPE ? sendProgress(call, run) : run();
  });
  return report ?? reply;
}

// An import brings its own transaction, and needs no receipt, because repeating it changes nothing.
export const importRoutes = [
  read('POST /imports/assets', IMPORTS, (call) => upload(call, 'assets')),
  read('POST /imports/people', IMPORTS, (call) => upload(call, 'people')),
  read('POST /imports/tickets', IMPORTS, (call) => upload(call, 'tickets')),
];
