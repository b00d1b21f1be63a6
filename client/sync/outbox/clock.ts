import type { OutboxDependencies } from './types';

export const systemClock: OutboxDependencies['clock'] = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
