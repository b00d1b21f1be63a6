import type { ParamsOf } from '@schooldesk/contract/api';
import type { EndpointKey, Received, Sent } from '@schooldesk/contract/endpoints';

export type ReadKey = Extract<EndpointKey, `GET ${string}`>;
export type WriteKey = Exclude<EndpointKey, ReadKey>;

type ParamsPart<Key> = keyof ParamsOf<Key> extends never ? { params?: undefined } : { params: ParamsOf<Key> };
type QueryPart<Query> = Record<never, never> extends Query ? { query?: Query } : { query: Query };

/** The `params`, `query` and `body` that an endpoint takes. */
export type Input<Key extends EndpointKey> = ParamsPart<Key> &
  (Sent<Key, 'query'> extends undefined ? { query?: undefined } : QueryPart<Sent<Key, 'query'>>) &
  (undefined extends Sent<Key, 'body'> ? { body?: Sent<Key, 'body'> } : { body: Sent<Key, 'body'> });

/** A write also answers nothing when it succeeded but the user can no longer see the record. */
export type Answer<Key extends EndpointKey> = Received<Key, 'response'>;

/** An argument that may be left out when all of its parts are optional. */
export type OptionalWhenEmpty<Value> = Record<never, never> extends Value ? [value?: Value] : [value: Value];

/** An endpoint's input once the compiler has checked it. */
export interface LooseInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** For calls that are known to take long, such as an import. */
  timeoutMs?: number;
}
