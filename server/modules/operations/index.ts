export { acknowledgeAlert, countOpenAlerts, listAlerts, raiseAlert } from './alerts';
export { findServiceNamed, listServices, recordCheck } from './services';
