import { PassThrough, Readable } from 'node:stream';
import { IMPORTS, type ImportSubject, PROGRESS_TYPE } from '@schooldesk/contract/imports/rules';
import type { ImportEvent } from '@schooldesk/contract/imports/schemas';
import { EDITS_ASSETS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { EDITS_PEOPLE, READS_PEOPLE } from '@schooldesk/contract/people/rules';
import type { FastifyError } from 'fastify';
import { requireAccess } from '../../platform/actor';
import { transact } from '../../platform/change';
import { CSV_TYPE } from '../../platform/csv';
import { toProblem } from '../../platform/http/problems';
import { read, type UserCall } from '../../platform/http/routes';
import { audit } from '../audit';
import { exportAssets, exportPeople } from './exports';
import { runInBackground } from './runInBackground';
import { receiveFiles } from './upload';

async function upload(call: UserCall<'POST /imports/people'>, subject: ImportSubject) {
  const { platform, actor, request, reply, query } = call;
  requireAccess(actor, subject === 'assets' ? EDITS_ASSETS : EDITS_PEOPLE);
  const job = {
    ...query,
    ...(await receiveFiles(request)),
    subject,
    workspaceId: actor.workspaceId,
    actorId: actor.id,
  };
  if (request.headers.accept !== PROGRESS_TYPE) return runInBackground(platform, job);

  // Progress travels in the answer itself, so no server has to remember a running import.
  const events = new PassThrough();
  const send = (event: ImportEvent) => void events.write(`${JSON.stringify(event)}\n`);
  void runInBackground(platform, job, (progress) => send({ progress }))
    .then((report) => send({ report }))
    .catch((error: FastifyError) => {
      const { status, code, detail, errors } = toProblem(error);
      if (status >= 500) request.log.error({ err: error }, 'import failed');
      send({ problem: { status, code, detail, errors } });
    })
    .finally(() => events.end());
  return reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(events);
}

async function download(call: UserCall<'GET /exports/assets'>, subject: ImportSubject) {
  const { platform, actor, reply } = call;
  requireAccess(actor, subject === 'assets' ? READS_ASSETS : READS_PEOPLE);
  await transact(platform, actor.workspaceId, (change) =>
    audit({ ...change, actor }, { action: `${subject}.exported`, summary: `Exported ${subject}` }),
  );
  const lines = subject === 'assets' ? exportAssets(call) : exportPeople(call);
  return reply
    .type(CSV_TYPE)
    .header('content-disposition', `attachment; filename="${subject}.csv"`)
    .send(Readable.from(lines));
}

// An import brings its own transaction, and needs no receipt, because repeating it changes nothing.
export const importRoutes = [
  read('POST /imports/assets', IMPORTS, (call) => upload(call, 'assets')),
  read('POST /imports/people', IMPORTS, (call) => upload(call, 'people')),
  read('GET /exports/assets', IMPORTS, (call) => download(call, 'assets')),
  read('GET /exports/people', IMPORTS, (call) => download(call, 'people')),
];
