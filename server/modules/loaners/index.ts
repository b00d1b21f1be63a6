export { lendSpare } from './loans';
