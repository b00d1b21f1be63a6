import type { z } from 'zod';

export interface Endpoint {
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The parts of a multipart body, which the route reads and checks itself. */
  parts?: z.ZodType;
  /** Without this, `sends`, `redirects` or `accepts`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of bytes that the route sends itself. */
  sends?: string;
  /** Answers 303. */
  redirects?: true;
  /** Answers 201. */
  creates?: true;
  /** Answers 202, with no body. */
  accepts?: true;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Keys carry method and path, so the app needs only the types of these tables and no schemas. */
export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<Key> = Record<ParamNames<Key>, string>;

/** Marks every answer of the API, so that a captive portal or a proxy's error page is never taken for one. */
export const API_HEADER = 'schooldesk-api';

/** On a write that waited on a device. It is an age, not a time, so that a wrong clock there does no harm. */
export const WRITTEN_HEADER = 'written-seconds-ago';

export const PROBLEM_TYPE = 'application/problem+json';

export const PAGE_SIZE = { default: 50, max: 200 };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** An RFC 9457 problem document. */
export interface ProblemDocument {
  status: number;
  title: string;
  code: string;
  detail: string;
  /** On a 400: a message for each field, by its dotted path. */
  errors?: Record<string, string>;
  /** On a 409: the server's version of the record. */
  current?: unknown;
}
