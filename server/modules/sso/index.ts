export { BLANK_SETTINGS, readStored, storeConnection } from './connection';
export { ssoModule } from './module';
