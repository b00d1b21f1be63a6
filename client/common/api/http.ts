import { API_HEADER, type ProblemDocument, WRITTEN_HEADER } from '@schooldesk/contract/api';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { attempt } from 'es-toolkit/util';
import { ApiError, OfflineError } from './errors';
import type { CallOptions, LooseInput } from './types';

const TIMEOUT_MS = 15_000;

export interface HttpRequest extends LooseInput, CallOptions {
  /** A method and a path, as the contract writes them. */
  endpoint: string;
  accessToken?: string;
  /** The tag of a copy that the caller holds. The answer is then undefined if that copy is current. */
  etag?: string;
  writtenSecondsAgo?: number;
}

export interface RawAnswer {
  status: number;
  /** Whether it carries the header that marks answers of our API. */
  marked: boolean;
  text: string;
}

export function urlOf(serverUrl: string, endpoint: string, { params, query }: LooseInput = {}): string {
  const path = endpoint
    .slice(endpoint.indexOf('/'))
    .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${serverUrl}/api${path}${search && `?${search}`}`;
}

export function headersOf({
  accessToken,
  idempotencyKey,
  etag,
  writtenSecondsAgo,
  body,
}: Omit<HttpRequest, 'endpoint'>) {
  const headers = {
    authorization: accessToken && `Bearer ${accessToken}`,
    'idempotency-key': idempotencyKey,
    [WRITTEN_HEADER]: writtenSecondsAgo?.toString(),
    'if-none-match': etag,
    'content-type': body === undefined ? undefined : 'application/json',
  };
  return omitBy(headers, (value) => !value) as Record<string, string>;
}

function isProblem(body: unknown): body is ProblemDocument {
  return isPlainObject(body) && typeof body.code === 'string' && typeof body.detail === 'string';
}

/** Returns the body of a success. An answer that is not from our API, such as a proxy's page, counts as no answer. */
export function readAnswer({ status, marked, text }: RawAnswer): unknown {
  if (!marked) throw new OfflineError({ foreignStatus: status });
  if ([202, 204, 304].includes(status)) return undefined;
  const [cause, body] = attempt((): unknown => JSON.parse(text));
  if (cause) throw new OfflineError({ cause });
  if (status < 300) return body;
  throw isProblem(body) ? new ApiError({ ...body, status }) : new OfflineError();
}

/** One request and its answer. It knows nothing of sessions or screens. */
export async function exchange(serverUrl: string, request: HttpRequest, send = fetch): Promise<unknown> {
  const { endpoint, body, signal, timeoutMs = TIMEOUT_MS } = request;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const deadline = setTimeout(abort, timeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  let answer: RawAnswer;
  try {
    const response = await send(urlOf(serverUrl, endpoint, request), {
      method: endpoint.slice(0, endpoint.indexOf(' ')),
      headers: headersOf(request),
      body: JSON.stringify(body),
      credentials: 'include',
      signal: controller.signal,
    });
    answer = { status: response.status, marked: response.headers.has(API_HEADER), text: await response.text() };
  } catch (cause) {
    throw signal?.aborted ? cause : new OfflineError({ cause });
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
  return readAnswer(answer);
}
