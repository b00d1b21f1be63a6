import { serverUrl } from '@/common/api/client';
import { fetchRaw, unreachable } from '@/common/api/download';
import { urlOf } from '@/common/api/http';

export type ContentPart = 'content' | 'thumbnail';

export const contentUrl = (id: string, part: ContentPart) =>
  urlOf(serverUrl(), `GET /attachments/:id/${part}`, { params: { id } });

/** Throws ApiError or OfflineError, as `api` does. */
export async function fetchContent(id: string, part: ContentPart): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetchRaw(contentUrl(id, part), { method: 'GET' });
  return new Uint8Array(await response.arrayBuffer().catch(unreachable));
}
