import type { EndpointTable } from '@schooldesk/contract/api';
import { endpoints } from '@schooldesk/contract/endpoints';
import type { QueryKey } from '@tanstack/react-query';
import { readOf } from './keys';

/** Whether an answer, which another release may have saved, has the shape that this one's screens expect. */
export function fitsContract(queryKey: QueryKey, data: unknown): boolean {
  const { endpoint, paged } = readOf(queryKey);
  const schema = (endpoints as EndpointTable)[endpoint as keyof EndpointTable]?.response;
  const answers: unknown = paged ? (data as { pages?: unknown } | null)?.pages : [data];
  return Array.isArray(answers) && answers.every((answer) => schema?.safeParse(answer).success);
}
