import type { ServerModule } from '../../platform/module';
import { watchMailHealth } from './health';
import { originalListeners } from './incoming/originals';
import { positionListeners } from './incoming/position';
import { incomingRoutes } from './incoming/routes';
import { incomingMigrations } from './incoming/schema';
import { watchMailboxes } from './incoming/watching';
import { lateFiles } from './outgoing/files';
import { gatherMail, mailChannel } from './outgoing/gather';
import { mailRetention } from './outgoing/retention';
import { sendMail } from './outgoing/send';
import { signInChannel } from './outgoing/signInChannel';
import { mailRoutes } from './routes';
import { mailMigrations } from './schema';
import { pauseMail } from './status';

export const mailModule: ServerModule = {
  migrations: { ...mailMigrations, ...incomingMigrations },
  routes: [...mailRoutes, ...incomingRoutes],
  services: [watchMailboxes],
  listeners: [
    mailChannel,
    lateFiles,
    signInChannel,
    positionListeners,
    originalListeners,
    { 'workspace.restored': pauseMail },
  ],
  tasks: [gatherMail, sendMail],
  jobs: [mailRetention, watchMailHealth],
};
