import type { ServerModule } from '../../platform/module';
import { reviewChangesNear } from './confidentiality';
import { followerListeners, reviewFollowers } from './followers';
import { formMigrations } from './formSchema';
import { handOverIfUnstaffed, reviewHandOvers } from './handOver';
import { followTicket } from './linkedTicket';
import { reviewImportedLinks, reviewLinks } from './linkReview';
import { askDeciders } from './asking';
import { remindDeciders } from './reminders';
import { refuseIfGivenWork } from './otherWork';
import { noteQueues } from './parts';
import { partMigrations } from './partSchema';
import { requestRoutes } from './routes';
import { requestMigrations } from './schema';
import { stageMigrations } from './stageSchema';
import { followContent, followReply, followTicketEdit, touchRequestsBy, touchSchoolApprovers } from './updates';

export const requestsModule: ServerModule = {
  migrations: { ...requestMigrations, ...stageMigrations, ...formMigrations, ...partMigrations },
  routes: requestRoutes,
  tasks: [reviewImportedLinks],
  jobs: [remindDeciders],
  listeners: [
    {
      'ticket.statusChanged': followTicket,
      async 'ticket.edited'(change, edit) {
        const { requestId, queueId } = edit.after;
        if (requestId && queueId !== edit.before?.queueId) await noteQueues(change, requestId);
        await followTicketEdit(change, edit);
      },
      'ticket.stepsChanged': followContent,
      'ticket.messagePosted': followReply,
      'ticket.messageWithdrawn': followContent,
      'queue.retiring': refuseIfGivenWork,
      'ticket.moved': (change, { ticket }) => handOverIfUnstaffed(change, ticket),
      'ticket.followedUp': (change, { ticket }) => handOverIfUnstaffed(change, ticket),
      'person.linksChanged': (change, { personId }) => reviewLinks(change, [personId]),
      'users.added': (change, { userIds }) => reviewChangesNear(change, userIds),
      'absence.changed': (change) => askDeciders(change),
      async 'staff.schoolsChanged'(change) {
        await touchSchoolApprovers(change);
        reviewFollowers(change);
        await askDeciders(change);
      },
      async 'access.changed'(change, { userId }) {
        if (userId) await reviewChangesNear(change, [userId]);
        if (userId) await touchRequestsBy(change, userId);
        await askDeciders(change);
        await reviewHandOvers(change);
      },
    },
    followerListeners,
  ],
};
