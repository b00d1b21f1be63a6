import { ADMINS } from '@schooldesk/contract/users/rules';
import { read, write } from '../../platform/http/routes';
import { raisedLimits, readUserLimits } from '../../platform/userLimits';
import { audit } from '../audit';

export const userLimitRoutes = [
  read('GET /user-limits', ADMINS, readUserLimits),

  write('PATCH /user-limits', ADMINS, {
    edits: { stored: readUserLimits },
    async apply(change, { body }) {
      await raisedLimits.write(change, { ...(await readUserLimits(change)), ...body });
      await audit(change, { action: 'settings.limitsChanged', summary: 'Changed the limits for each user' });
    },
    answer: readUserLimits,
  }),
];
