export { acknowledgeAlert, countOpenAlerts, listAlerts, raiseAlert } from './alerts';
export { operationsModule } from './module';
export { findServiceNamed, listServices, recordCheck } from './services';
