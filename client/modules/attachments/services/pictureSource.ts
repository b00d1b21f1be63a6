import type { ImageSource } from 'expo-image';
import { freshAccessToken } from '@/common/api/client';
import { headersOf } from '@/common/api/http';
import { type ContentPart, contentUrl } from './content';

export interface PictureRef {
  id: string;
  mimeType: string;
  part: ContentPart;
}

/** The cache key leaves the token out, so that a refreshed one does not load the picture again. */
export async function pictureSource({ id, part }: PictureRef): Promise<ImageSource> {
  const headers = headersOf({ accessToken: await freshAccessToken() });
  return { uri: contentUrl(id, part), headers, cacheKey: `${id}/${part}` };
}
