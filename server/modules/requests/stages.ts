import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Stage } from '@schooldesk/contract/requests/stages';
import { compact, omit, uniqBy } from 'es-toolkit';
import { seatOf } from '../../platform/actor';
import type { Change } from '../../platform/change';
import { saveRequest } from './history';
import type { StoredRequest } from './policy';
import type { RequestRow } from './schema';

/** A stage as one request keeps it. */
export interface KeptStage extends Stage {
  /** Its team sees the request from then on. */
  reached?: boolean;
  approvedById?: string;
  /** Who saw it here until an amendment took it back to the start. */
  formerSeat?: string;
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

const seatFor = ({ teamId, sameSchool }: Stage, schoolId: string | null) =>
  teamId && (!sameSchool || schoolId) ? seatOf(teamId, sameSchool ? schoolId : null) : undefined;

/** The stages as they stand after an amendment, when none has had its turn. */
export const restartedStages = (request: StoredRequest): KeptStage[] =>
  stagesOf(request).map((stage) =>
    stage.reached
      ? { ...omit(stage, ['reached', 'approvedById']), formerSeat: seatFor(stage, request.schoolId) }
      : stage,
  );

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
  const teams = stagesOf(request).flatMap((stage) => {
    const seat = stage.reached && seatFor(stage, schoolId);
    const hasDecided = stage.approvedById !== undefined || request.decidedAt !== null;
    return seat ? { seat, decidedAt: hasDecided ? decidedAt : null } : [];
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
