import { noop } from 'es-toolkit';
import { OfflineError } from '@/common/api/client';
import { isOnline } from '@/common/api/connection';
import { useSession } from '@/common/session/store';
import { fetchContent } from './content';
import type { PictureRef } from './pictureSource';

const KEPT_PICTURES = 150;

/** Oldest first. Pictures stay in memory only, and leave with their account. */
const kept = new Map<string, Promise<{ uri: string }>>();

function forget(key: string): void {
  kept.get(key)?.then(({ uri }) => URL.revokeObjectURL(uri), noop);
  kept.delete(key);
}

useSession.subscribe((now, before) => {
  if (now.scope !== before.scope) [...kept.keys()].forEach(forget);
});

async function load({ id, mimeType, part }: PictureRef) {
  if (!isOnline()) throw new OfflineError();
  const type = part === 'thumbnail' ? 'image/webp' : mimeType;
  return { uri: URL.createObjectURL(new Blob([await fetchContent(id, part)], { type })) };
}

/** An `img` cannot send a token, and expo-image's own fetch neither refreshes one nor remembers a picture. */
export function pictureSource(picture: PictureRef): Promise<{ uri: string }> {
  const key = `${picture.id}/${picture.part}`;
  const source = kept.get(key) ?? load(picture);
  kept.delete(key);
  kept.set(key, source);
  source.catch(() => kept.delete(key));
  [...kept.keys()].slice(0, -KEPT_PICTURES).forEach(forget);
  return source;
}
