import type { Topic } from '@schooldesk/contract/live/topics';
import type { QueryKey } from '@tanstack/react-query';
import type { LooseInput } from '@/common/api/types';

export interface Read extends Omit<LooseInput, 'body'> {
  endpoint: string;
  /** Its data is a list of pages. */
  paged?: true;
}

/** A key starts with the topics that outdate it and ends with its request, so that it alone can fetch its data. */
export type ReadKeyParts = readonly [...Topic[], Read];

export function queryKeyOf(topic: Topic | readonly Topic[], read: Read): ReadKeyParts {
  return [...[topic].flat(), read];
}

export function readOf(queryKey: QueryKey): Read {
  return queryKey.at(-1) as Read;
}
