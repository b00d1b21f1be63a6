export { type Exported, listAuditEntries } from './queries';
export { audit, hideAuditEntries } from './service';
