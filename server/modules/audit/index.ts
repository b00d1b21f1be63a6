export { audit, hideAuditEntries } from './service';
