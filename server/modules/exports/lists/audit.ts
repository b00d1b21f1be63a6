import type { AuditFilter } from '@schooldesk/contract/audit/schemas';
import type { Reading } from '../../../platform/change';
import { listAuditEntries } from '../../audit';
import { readWording } from '../words';
import { csvOf, everyPage } from './slices';

export async function* exportAudit(reading: Reading, filter: AuditFilter) {
  const { timeOf } = await readWording(reading);
  const slices = everyPage((page) => listAuditEntries(reading, { ...filter, ...page }));
  yield* csvOf(slices, {
    Time: ({ at }) => timeOf(at),
    Who: ({ actorName }) => actorName,
    What: ({ summary }) => summary,
    'Whose record': ({ personName }) => personName,
    'Their school ID': ({ personExternalId }) => personExternalId,
    Action: ({ action }) => action,
    'Record ID': ({ recordId }) => recordId,
    'Exact time (UTC)': ({ at }) => at,
  });
}
