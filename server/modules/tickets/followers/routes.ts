import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { read, write } from '../../../platform/http/routes';
import { countAgainstLimit } from '../../../platform/userLimits';
import { currentTicket, ticketInPath } from '../detail';
import { addFollower, removeFollower } from './following';
import { suggestColleagues } from './queries';

export const followerRoutes = [
  read('GET /colleagues', USES_TICKETS, async (call) => ({
    items: await suggestColleagues(call, call.query.q),
    nextCursor: null,
  })),

  write('PUT /tickets/:id/followers/:userId', USES_TICKETS, {
    async apply(change, { params }) {
      // Each one notifies someone, as a reply does.
      await countAgainstLimit(change, 'repliesAnHour');
      await addFollower(change, params.id, params.userId);
    },
    answer: ticketInPath,
    current: currentTicket,
  }),

  write('DELETE /tickets/:id/followers/:userId', USES_TICKETS, {
    apply: (change, { params }) => removeFollower(change, params.id, params.userId),
    answer: ticketInPath,
  }),
];
