import type { Actor } from '../../platform/actor';
import { byDesk, type Change, type CommitStep, type Listeners } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { dropFollower } from '../tickets';
import { loadActor } from '../users';
import { findVisibleRequest, visibleRequests } from './policy';

// A request's ticket, or a follow-up of it, tells what the request says. So its followers must see the request.

/** Turning a module off for a while is no reason to drop anyone. */
const withModulesOn = (actor: Actor): Actor => ({ ...actor, enabledModules: ['tickets', 'requests'] });

async function reviewFollower(change: Change, userId: string): Promise<void> {
  const { db } = change;
  const actor = await loadActor(db, userId);
  let lost = db
    .selectFrom('ticketFollowers')
    .innerJoin('requests', 'requests.id', 'ticketFollowers.requestId')
    .select('ticketFollowers.ticketId')
    .where('ticketFollowers.userId', '=', userId);
  if (actor) lost = lost.where((eb) => eb(eb.parens(visibleRequests(withModulesOn(actor))), 'is not', true));
  for (const { ticketId } of await lost.execute()) await dropFollower(byDesk(change), ticketId, userId);
}

type Whose = { userId?: string; requestId?: string };

const review: CommitStep<Whose> = async (change, wanted) => {
  for (const { userId, requestId } of wanted) {
    const followers = await change.db
      .selectFrom('ticketFollowers')
      .innerJoin('users', 'users.id', 'userId')
      .select('userId')
      .distinct()
      .where('workspaceId', '=', change.workspaceId)
      .where('requestId', requestId ? '=' : 'is not', requestId ?? null)
      .$if(Boolean(userId), (query) => query.where('userId', '=', userId!))
      .execute();
    for (const follower of followers) await reviewFollower(change, follower.userId);
  }
};

/** For a write that may hide requests from someone. At its commit, such a follower leaves their tickets. */
export const reviewFollowers = (change: Change, whose: Whose = {}) => change.beforeCommit(review, whose);

export const followerListeners: Listeners = {
  async 'ticket.followerAdded'(change, { follower, requestId }) {
    if (requestId && !(await findVisibleRequest({ ...change, actor: withModulesOn(follower) }, requestId)))
      throw Problem.invalid('userId', 'This ticket comes from a request. Only those who can see that may follow it.');
  },
  'access.changed': (change, { userId }) => Promise.resolve(reviewFollowers(change, { userId })),
  'ticket.edited'(change, { before, after: { requestId, queueId, delegateId } }) {
    if (requestId && before && (queueId !== before.queueId || delegateId !== before.delegateId))
      reviewFollowers(change, { requestId });
    return Promise.resolve();
  },
};
