import { API_HEADER } from '@schooldesk/contract/api';
import type { EndpointKey } from '@schooldesk/contract/endpoints';
import { saveFile } from '@/common/device/saveFile';
import { importStrings } from '@/i18n/en/imports';
import { ApiError, authorized, OfflineError, serverUrl } from './client';
import { headersOf, readAnswer, urlOf } from './http';
import type { LooseInput } from './types';

export function unreachable(cause: unknown): never {
  throw new OfflineError({ cause });
}

type RawRequest = Pick<RequestInit, 'method' | 'body' | 'signal'> & { headers?: Record<string, string> };

/** A request whose answer is not one JSON document. It throws as `api` does. */
export function fetchRaw(url: string, { headers, ...init }: RawRequest = {}): Promise<Response> {
  return authorized(async (accessToken) => {
    const response = await fetch(url, { ...init, headers: { ...headersOf({ accessToken }), ...headers } }).catch(
      unreachable,
    );
    const marked = response.headers.has(API_HEADER);
    if (response.status === 413 && !marked)
      throw new ApiError({ status: 413, code: 'too_large', detail: importStrings.t('proxyLimit') });
    if (!marked || !response.ok) readAnswer({ status: response.status, marked, text: await response.text() });
    return response;
  });
}

/** Saves or shares a file that the server gives. It throws as `api` does. */
export async function downloadFile(
  endpoint: EndpointKey,
  file: { name: string; mimeType: string },
  input?: LooseInput,
) {
  const response = await fetchRaw(urlOf(serverUrl(), endpoint, input));
  await saveFile({ ...file, content: new Uint8Array(await response.arrayBuffer().catch(unreachable)) });
}

export const downloadCsv = (endpoint: EndpointKey, name: string, input?: LooseInput) =>
  downloadFile(endpoint, { name: `${name}.csv`, mimeType: 'text/csv' }, input);
