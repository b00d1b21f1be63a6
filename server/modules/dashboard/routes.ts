import { allows } from '@schooldesk/contract/permissions';
import { requireAccess } from '../../platform/actor';
import { read, SIGNED_IN } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { widgets } from './widgets';

export const dashboardRoutes = [
  read('GET /widgets', SIGNED_IN, ({ actor }) =>
    Promise.resolve({ items: widgets.filter(({ access }) => allows(actor, access)), nextCursor: null }),
  ),

  read('GET /widgets/:key', SIGNED_IN, async (call) => {
    const widget = found(
      widgets.find(({ key }) => key === call.params.key),
      'Widget',
    );
    requireAccess(call.actor, widget.access);
    return { ...(await widget.read(call)), key: widget.key, generatedAt: new Date().toISOString() };
  }),
];
