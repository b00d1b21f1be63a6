export { listAbsences, whoTakesWorkOf } from './queries';
