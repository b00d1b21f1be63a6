import type { ServerModule } from '../../platform/module';
import { reviewChangesAbout, reviewChangesNear } from './confidentiality';
import { handOverIfUnstaffed, reviewHandOvers } from './handOver';
import { saveRequest } from './history';
import { followTicket } from './linkedTicket';
import { askDeciders } from './asking';
import { requestRoutes } from './routes';
import { requestMigrations } from './schema';
import { followTicketEdit } from './updates';

export const requestsModule: ServerModule = {
  migrations: requestMigrations,
  routes: requestRoutes,
  listeners: {
    'ticket.statusChanged': followTicket,
    async 'ticket.edited'(change, edit) {
      const { requestId, queueId } = edit.after;
      if (requestId && queueId !== edit.before?.queueId)
        await saveRequest(change, requestId, { ticketQueueId: queueId });
      await followTicketEdit(change, edit);
    },
    'ticket.moved': (change, { ticket }) => handOverIfUnstaffed(change, ticket),
    'ticket.followedUp': (change, { ticket }) => handOverIfUnstaffed(change, ticket),
    async 'person.linksChanged'(change, { personId }) {
      await reviewChangesAbout(change, personId);
      await askDeciders(change);
      await reviewHandOvers(change);
    },
    'users.added': (change, { userIds }) => reviewChangesNear(change, userIds),
    async 'access.changed'(change, { userId }) {
      if (userId) await reviewChangesNear(change, [userId]);
      await askDeciders(change);
      await reviewHandOvers(change);
    },
  },
};
