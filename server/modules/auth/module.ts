import type { ServerModule } from '../../platform/module';
import { accountRoutes } from './accountRoutes';
import { followEmail } from './emailChange';
import { answerForgotten } from './forgot';
import { invitationRoutes } from './invitations';
import { mailInvitation } from './mailedLinks';
import { voidOneTimeTokens } from './oneTimeTokens';
import { authRoutes } from './routes';
import { authMigrations } from './schema';
import { securityRoutes } from './securityRoutes';
import { sessionRoutes } from './sessionRoutes';
import { setupRoutes } from './setup';
import { expirySweep, futureSweep } from './sweeps';

export const authModule: ServerModule = {
  migrations: authMigrations,
  routes: [...authRoutes, ...securityRoutes, ...sessionRoutes, ...accountRoutes, ...invitationRoutes, ...setupRoutes],
  listeners: {
    async 'user.deactivated'(change, { userId }) {
      await change.db.deleteFrom('sessions').where('userId', '=', userId).execute();
      await voidOneTimeTokens(change, userId);
    },
    // The backup does not know which of these have been ended or used since.
    async 'workspace.restored'({ db, workspaceId }) {
      const users = db.selectFrom('users').select('id').where('workspaceId', '=', workspaceId);
      await db.deleteFrom('sessions').where('userId', 'in', users).execute();
      await db.deleteFrom('oneTimeTokens').where('userId', 'in', users).execute();
    },
    'user.emailChanged': followEmail,
    'user.invited': mailInvitation,
  },
  tasks: [answerForgotten],
  jobs: [expirySweep, futureSweep],
};
