import type { ServerModule } from '../../platform/module';
import { handBackTickets } from './assignment';
import { closeResolvedTickets } from './closing';
import { countMigrations } from './counts/schema';
import { followerRoutes } from './followers/routes';
import { followerMigrations } from './followers/schema';
import { leaveBoardIfResolved } from './duplicates/board';
import { passOnProgress } from './duplicates/progress';
import { duplicateRoutes } from './duplicates/routes';
import { duplicateMigrations } from './duplicates/schema';
import { noteTouch, resetAlarms } from './due/alarms';
import { ringTicketAlarms, setOlderAlarms } from './due/ringing';
import { alarmMigrations } from './due/schema';
import { handOverTickets } from './handingOver';
import { importedMigrations } from './imported/schema';
import { skipLostNumbers } from './numbering';
import { ticketRoutes } from './routes';
import { savedReplyRoutes } from './savedReplies';
import { ticketMigrations } from './schema';
import { eraseRemovedWords } from './search/erasing';
import { rebuildTicketSearch } from './search/rebuild';
import { followRenames, reindexTickets } from './search/renames';
import { followStandIns, passTicketsOn } from './standIns';
import { stepRoutes } from './steps/routes';
import { stepMigrations } from './steps/schema';
import { skipLostVersions } from './store';

export const ticketsModule: ServerModule = {
  migrations: {
    ...ticketMigrations,
    ...stepMigrations,
    ...alarmMigrations,
    ...followerMigrations,
    ...duplicateMigrations,
    ...importedMigrations,
    ...countMigrations,
  },
  routes: [...ticketRoutes, ...stepRoutes, ...followerRoutes, ...duplicateRoutes, ...savedReplyRoutes],
  listeners: {
    async 'access.changed'(change, whose) {
      await passTicketsOn(change);
      await handBackTickets(change, whose);
    },
    'user.renamed': (change, { userId }) => followRenames(change, 'requesterId', [userId]),
    async 'person.renamed'(change, { personId }) {
      await followRenames(change, 'personId', [personId]);
      await followStandIns(change);
    },
    'students.listed': followStandIns,
    async 'ticket.statusChanged'(change, event) {
      await leaveBoardIfResolved(change, event);
      await passOnProgress(change, event);
    },
    'person.linksChanged': passTicketsOn,
    'asset.renamed': (change, { assetId }) => followRenames(change, 'assetId', [assetId]),
    'ticket.edited': resetAlarms,
    'ticket.stepsChanged': noteTouch,
    'user.handingOver': handOverTickets,
    async 'workspace.restored'(change, { skip }) {
      await skipLostNumbers(change, skip);
      await skipLostVersions(change, skip);
    },
  },
  tasks: [eraseRemovedWords, reindexTickets, setOlderAlarms],
  jobs: [ringTicketAlarms, closeResolvedTickets],
  rebuildSearch: rebuildTicketSearch,
};
