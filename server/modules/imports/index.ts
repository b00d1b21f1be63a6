export { runInThisProcess } from './runInBackground';
