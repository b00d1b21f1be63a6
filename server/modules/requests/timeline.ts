import { dependOnCost } from '@schooldesk/contract/requests/rules';
import type { Reading } from '../../platform/change';
import { mayOverride } from './decide';
import { isAskedToday, type StoredRequest } from './policy';
import { stagesLeft, stagesOf } from './stages';

async function listEvents({ db }: Reading, requestId: string) {
  const events = await db
    .selectFrom('requestEvents')
    .leftJoin('users', 'users.id', 'byId')
    .leftJoin('users as absent', 'absent.id', 'forId')
    .selectAll('requestEvents')
    .select(['users.name as byName', 'absent.name as forName'])
    .where('requestId', '=', requestId)
    .orderBy('at')
    .orderBy('requestEvents.id')
    .execute();
  return events.map((event) => ({ ...event, overridden: event.overridden === 1 }));
}

async function listStagesAhead({ db }: Reading, request: StoredRequest) {
  const [, ...ahead] = request.status === 'submitted' ? stagesLeft(stagesOf(request), request.formData.cost) : [];
  if (ahead.length === 0) return [];
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('workspaceId', '=', request.workspaceId)
    .execute();
  return ahead.map(({ teamId }) => ({ teamName: teams.find(({ id }) => id === teamId)?.name ?? null }));
}

/** What has happened to a request, which stages are to come, and the reader's part in the current one. */
export async function readProgress(reading: Reading, request: StoredRequest) {
  const { db, actor } = reading;
  const asked = await db
    .selectFrom('requestDeciders')
    .leftJoin('users', 'users.id', 'forId')
    .select('users.name as forName')
    .where('requestId', '=', request.id)
    .where(isAskedToday(actor))
    .executeTakeFirst();
  return {
    timeline: await listEvents(reading, request.id),
    stagesAhead: await listStagesAhead(reading, request),
    needsCost: dependOnCost(stagesOf(request)),
    coveringFor: asked?.forName ?? null,
    canOverride: !asked && mayOverride(request, actor),
  };
}
