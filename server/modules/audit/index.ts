export { auditModule } from './module';
export { audit, hideAuditEntries } from './service';
