import type { ServerModule } from '../../platform/module';
import { readTicketRow, touchTicket } from '../tickets';
import { loanerRoutes } from './routes';

export const loanersModule: ServerModule = {
  routes: loanerRoutes,
  listeners: {
    async 'asset.loanChanged'(change, { ticketId }) {
      touchTicket(change, await readTicketRow(change, ticketId), { internal: true });
    },
  },
};
