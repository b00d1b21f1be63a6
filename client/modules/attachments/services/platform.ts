import type { Dimensions } from '@schooldesk/contract/attachments/rules';
import { File, Paths } from 'expo-file-system';
import type { ImageManipulatorContext } from 'expo-image-manipulator';
import type { PickedFile } from '@/sync';

// What files need of a phone. `platform.web.ts` is the browser's twin.

export const SAVE_ACTION: 'share' | 'download' = 'share';

export const prefersSystemCamera = (): boolean => false;

export function readLocal(uri: string): Promise<Pick<PickedFile, 'sizeBytes' | 'blob'>> {
  return Promise.resolve({ sizeBytes: new File(uri).size });
}

/** Pickers leave their copies, location and all, in the app's cache. Nothing outside it is touched. */
export function releaseLocal(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** The manipulator turns a photo upright as it loads it. */
export async function uprightSize(photo: { uri: string; context: ImageManipulatorContext }): Promise<Dimensions> {
  const image = await photo.context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}
