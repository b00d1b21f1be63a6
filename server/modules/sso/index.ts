export { BLANK_SETTINGS, readStored, storeConnection } from './connection';
