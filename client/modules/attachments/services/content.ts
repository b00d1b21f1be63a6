import { API_HEADER } from '@schooldesk/contract/api';
import { authorized, OfflineError, serverUrl } from '@/common/api/client';
import { headersOf, readAnswer, urlOf } from '@/common/api/http';

export type ContentPart = 'content' | 'thumbnail';

export const contentUrl = (id: string, part: ContentPart) =>
  urlOf(serverUrl(), `GET /attachments/:id/${part}`, { params: { id } });

function unreachable(cause: unknown): never {
  throw new OfflineError({ cause });
}

/** Throws ApiError or OfflineError, as `api` does. */
export function fetchContent(id: string, part: ContentPart): Promise<Uint8Array<ArrayBuffer>> {
  return authorized(async (accessToken) => {
    const response = await fetch(contentUrl(id, part), { method: 'GET', headers: headersOf({ accessToken }) }).catch(
      unreachable,
    );
    const marked = response.headers.has(API_HEADER);
    if (!marked || !response.ok) readAnswer({ status: response.status, marked, text: await response.text() });
    return new Uint8Array(await response.arrayBuffer().catch(unreachable));
  });
}
