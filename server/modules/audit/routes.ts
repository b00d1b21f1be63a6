import { ADMINS } from '@schooldesk/contract/users/rules';
import { read } from '../../platform/http/routes';
import { listAuditEntries } from './queries';

export const auditRoutes = [read('GET /audit', ADMINS, (call) => listAuditEntries(call, call.query))];
