export type { News, NewsDetails, NewsType, Recipient, Story } from './news';
export { isUrgent, type Titled, titleOf } from './titles';
