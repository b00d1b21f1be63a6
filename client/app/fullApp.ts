import type { Feature } from '@/common/navigation';
import { feature as administration } from '@/modules/administration/feature';
import { feature as assets } from '@/modules/assets/feature';
import { feature as attachments } from '@/modules/attachments/feature';
import { feature as audit } from '@/modules/audit/feature';
import { feature as auth } from '@/modules/auth/feature';
import { feature as dashboard } from '@/modules/dashboard/feature';
import { feature as heldMail } from '@/modules/heldMail/feature';
import { feature as imports } from '@/modules/imports/feature';
import { feature as install } from '@/modules/install/feature';
import { feature as knowledge } from '@/modules/knowledge/feature';
import { feature as licenses } from '@/modules/licenses/feature';
import { feature as loaners } from '@/modules/loaners/feature';
import { feature as lookup } from '@/modules/lookup/feature';
import { feature as mail } from '@/modules/mail/feature';
import { feature as notifications } from '@/modules/notifications/feature';
import { feature as offline } from '@/modules/offline/feature';
import { feature as operations } from '@/modules/operations/feature';
import { feature as people } from '@/modules/people/feature';
import { feature as queues } from '@/modules/queues/feature';
import { feature as recurring } from '@/modules/recurring/feature';
import { feature as reports } from '@/modules/reports/feature';
import { feature as requests } from '@/modules/requests/feature';
import { feature as routing } from '@/modules/routing/feature';
import { feature as schools } from '@/modules/schools/feature';
import { feature as settings } from '@/modules/settings/feature';
import { feature as sso } from '@/modules/sso/feature';
import { feature as tickets } from '@/modules/tickets/feature';
import { feature as time } from '@/modules/time/feature';
import { feature as users } from '@/modules/users/feature';
import { feature as workspaces } from '@/modules/workspaces/feature';
import { MoreScreen } from './MoreScreen';

export { SyncProvider } from '@/sync/SyncProvider';
export { Frame } from './Frame';
export { MainTabs } from './MainTabs';

const frame: Feature = { screens: [{ name: 'More', path: 'more', component: MoreScreen, main: true }] };

export const features: Feature[] = [
  administration,
  assets,
  attachments,
  audit,
  auth,
  dashboard,
  heldMail,
  imports,
  install,
  knowledge,
  licenses,
  lookup,
  mail,
  notifications,
  offline,
  operations,
  people,
  queues,
  recurring,
  reports,
  requests,
  routing,
  schools,
  settings,
  sso,
  tickets,
  time,
  loaners,
  users,
  workspaces,
  frame,
];
