export { standInFor } from './queries';
