import type { ServerModule } from '../../platform/module';
import { recogniseAccount } from './confidentiality';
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
    'ticket.edited': followTicketEdit,
    async 'ticket.moved'(change, { ticket }) {
      if (ticket.requestId) await saveRequest(change, ticket.requestId, { ticketQueueId: ticket.queueId });
      await handOverIfUnstaffed(change, ticket);
    },
    'ticket.followedUp': (change, { ticket }) => handOverIfUnstaffed(change, ticket),
    async 'access.changed'(change, { userId }) {
      if (userId) await recogniseAccount(change, userId);
      await askDeciders(change);
      await reviewHandOvers(change);
    },
  },
};
