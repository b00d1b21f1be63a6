import { ALERT_READERS } from '@schooldesk/contract/operations/rules';
import type { Listeners } from '../../../platform/change';
import { usersWith } from '../../users';
import { type Recipient, tell } from '../news';

export const alertAudience: Listeners = {
  async 'alert.raised'(change, { alertId, severity, title }) {
    const readers: Recipient[] = [];
    for (const permission of ALERT_READERS) {
      const users = await usersWith(change.db, change.workspaceId, permission).select('id').execute();
      for (const { id } of users) readers.push({ userId: id, role: 'alertReader' });
    }
    await tell(
      change,
      { kind: 'alert', recordId: alertId, type: 'alert.raised', details: { severity, title } },
      readers,
    );
  },
};
