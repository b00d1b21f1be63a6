export { addRecurring } from './service';
