import type { QueryKey } from '@tanstack/react-query';
import type { LooseInput } from '@/common/api/types';

export interface Read extends Omit<LooseInput, 'body'> {
  endpoint: string;
  /** Its data is a list of pages. */
  paged?: true;
}

/** A key is its request, so that it alone can fetch its data. */
export const queryKeyOf = (read: Read): readonly [Read] => [read];

export const readOf = (queryKey: QueryKey) => queryKey.at(-1) as Read;
