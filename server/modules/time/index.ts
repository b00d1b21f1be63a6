export { logTime } from './service';
