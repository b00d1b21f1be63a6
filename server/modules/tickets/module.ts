import type { ServerModule } from '../../platform/module';
import { handBackTickets } from './assignment';
import { closeResolvedTickets } from './closing';
import { skipLostNumbers } from './numbering';
import { ticketRoutes } from './routes';
import { savedReplyRoutes } from './savedReplies';
import { ticketMigrations } from './schema';
import { eraseRemovedWords } from './search/erasing';
import { rebuildTicketSearch } from './search/rebuild';

export const ticketsModule: ServerModule = {
  migrations: ticketMigrations,
  routes: [...ticketRoutes, ...savedReplyRoutes],
  listeners: { 'access.changed': handBackTickets, 'workspace.restored': skipLostNumbers },
  tasks: [eraseRemovedWords],
  jobs: [closeResolvedTickets],
  rebuildSearch: rebuildTicketSearch,
};
