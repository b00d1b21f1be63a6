import { Semaphore } from 'es-toolkit/promise';

/** Makes a function that runs at most `count` pieces of work at once and queues the rest. */
export function slots(count: number) {
  const free = new Semaphore(count);
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    await free.acquire();
    return work().finally(() => free.release());
  };
}
