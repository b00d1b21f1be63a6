import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Stage } from '@schooldesk/contract/requests/stages';
import { compact, uniqBy } from 'es-toolkit';
import { seatOf } from '../../platform/actor';
import type { Change } from '../../platform/change';
import { saveRequest } from './history';
import type { StoredRequest } from './policy';
import type { RequestRow } from './schema';

/** A stage as one request keeps it. */
export interface KeptStage extends Stage {
  /** Its team sees the request from then on, even if an amendment takes that back to the start. */
  reached?: boolean;
  approvedById?: string;
}

export const stagesOf = ({ stages }: Pick<RequestRow, 'stages'>) => JSON.parse(stages) as KeptStage[];

export const stagesFrom = ({ teamId, sameSchool, laterStages }: Workflow): Stage[] => [
  { teamId, sameSchool, minCost: null },
  ...laterStages,
];

/** The stages that have yet to approve, the current one first. An unknown cost skips none. */
export const stagesLeft = (stages: KeptStage[], cost: number | undefined) =>
  stages.filter(({ approvedById, minCost }) => !approvedById && (cost ?? Infinity) >= (minCost ?? 0));

export const currentStage = (request: Pick<StoredRequest, 'stages' | 'formData'>) =>
  stagesLeft(stagesOf(request), request.formData.cost)[0];

/** Stores how far the stages have come, and gives the turn to the first that is left. False when there is none. */
export async function advance(change: Change, request: StoredRequest, stages: KeptStage[]): Promise<boolean> {
  const [next] = stagesLeft(stages, request.formData.cost);
  await saveRequest(change, request.id, {
    stages: JSON.stringify(stages.map((stage) => (stage === next ? { ...stage, reached: true } : stage))),
    ...(next && { stageTeamId: next.teamId, askedAt: change.now }),
  });
  return next !== undefined;
}

/** Works out again which approvers see a request, after its stages have moved. */
export async function seatApprovers({ db }: Change, requestId: string): Promise<void> {
  const request = await db.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirstOrThrow();
  const { type, status, createdAt, schoolId } = request;
  const decisions = await db
    .selectFrom('requestEvents')
    .select(['byId', 'at'])
    .where('requestId', '=', requestId)
    .where('kind', 'in', ['stage_approved', 'approved', 'rejected'])
    .orderBy('at', 'desc')
    .execute();
  // One time for all its seats, so that someone with two of them finds it once in a list.
  const decidedAt = request.decidedAt ?? decisions[0]?.at ?? null;
  const teams = stagesOf(request).flatMap(({ teamId, sameSchool, reached, approvedById }) => {
    if (!teamId || !reached || (sameSchool && !schoolId)) return [];
    const hasDecided = approvedById !== undefined || request.decidedAt !== null;
    return { seat: seatOf(teamId, sameSchool ? schoolId : null), decidedAt: hasDecided ? decidedAt : null };
  });
  const deciders = compact(decisions.map(({ byId }) => byId)).map((seat) => ({ seat, decidedAt }));
  const seats = uniqBy([...teams, ...deciders], ({ seat }) => seat);
  await db.deleteFrom('requestSeats').where('requestId', '=', requestId).execute();
  if (seats.length === 0) return;
  await db
    .insertInto('requestSeats')
    .values(seats.map((seat) => ({ ...seat, requestId, type, status, createdAt })))
    .execute();
}
