import { extensionOf, fitPhoto } from '@schooldesk/contract/attachments/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from '@/sync';
import { readLocal, releaseLocal, uprightSize } from './platform';

const QUALITY = 0.85;

/** PNG and WebP stay what they are, which keeps screenshots sharp and transparency intact. */
const FORMATS: Record<string, SaveFormat> = {
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
  'image/jpeg': SaveFormat.JPEG,
  'image/heic': SaveFormat.JPEG,
  'image/heif': SaveFormat.JPEG,
  'image/avif': SaveFormat.JPEG,
};

function nameAs(name: string, format: SaveFormat): string {
  const extension = extensionOf(name);
  if (format !== SaveFormat.JPEG || /^\.jpe?g$/i.test(extension)) return name;
  return `${name.slice(0, name.length - extension.length)}.jpg`;
}

async function redraw({ uri, name }: PickedFile, format: SaveFormat): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await uprightSize({ uri, context });
    const fitted = fitPhoto(original);
    if (fitted.width !== original.width || fitted.height !== original.height) context.resize(fitted);
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: QUALITY });
    // In a browser the rendered image holds an object URL that releasing it does not revoke.
    if ('uri' in image && typeof image.uri === 'string') releaseLocal(image.uri);
    image.release();
    return { uri: saved.uri, name: nameAs(name, format), mimeType: `image/${format}`, ...(await readLocal(saved.uri)) };
  } finally {
    context.release();
  }
}

/** Redrawing leaves all metadata behind. Any other file, and a photo that this device cannot read, stays as it is. */
export async function preparePhoto(file: PickedFile): Promise<PickedFile> {
  const format = FORMATS[file.mimeType];
  return format ? redraw(file, format).catch(() => file) : file;
}
