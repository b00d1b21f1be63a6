import { API_HEADER } from '@schooldesk/contract/api';
import type { EndpointKey } from '@schooldesk/contract/endpoints';
import { saveFile } from '@/common/device/saveFile';
import { authorized, OfflineError, serverUrl } from './client';
import { headersOf, readAnswer, urlOf } from './http';
import type { LooseInput } from './types';

function unreachable(cause: unknown): never {
  throw new OfflineError({ cause });
}

/** Saves or shares a CSV that the server makes. It throws as `api` does. */
export async function downloadCsv(endpoint: EndpointKey, name: string, input?: LooseInput): Promise<void> {
  const content = await authorized(async (accessToken) => {
    const response = await fetch(urlOf(serverUrl(), endpoint, input), { headers: headersOf({ accessToken }) }).catch(
      unreachable,
    );
    const marked = response.headers.has(API_HEADER);
    if (!marked || !response.ok) readAnswer({ status: response.status, marked, text: await response.text() });
    return new Uint8Array(await response.arrayBuffer().catch(unreachable));
  });
  await saveFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
}
