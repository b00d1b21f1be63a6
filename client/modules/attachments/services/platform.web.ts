import type { Dimensions } from '@schooldesk/contract/attachments/rules';

export const SAVE_ACTION = 'download';

/** A phone's own camera app takes far better photos than a video stream, and works on plain http too. */
export const prefersSystemCamera = () => window.matchMedia('(pointer: coarse)').matches;

export async function readLocal(uri: string) {
  const blob = await (await fetch(uri)).blob();
  return { sizeBytes: blob.size, blob };
}

export function releaseLocal(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** Asking the manipulator would encode the whole photo as a PNG first. */
export async function uprightSize({ uri }: { uri: string }): Promise<Dimensions> {
  const image = new Image();
  await new Promise((resolve, reject) => Object.assign(image, { onload: resolve, onerror: reject, src: uri }));
  return { width: image.naturalWidth, height: image.naturalHeight };
}
