export { whoTakesWorkOf } from './queries';
