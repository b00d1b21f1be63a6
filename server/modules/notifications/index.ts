export type { News } from './news';
export { titleOf } from './titles';
