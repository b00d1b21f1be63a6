export { workedQueues, worksQueue } from './policy';
export { listQueueNames } from './queries';
export { chooseQueue, createQueue } from './service';
