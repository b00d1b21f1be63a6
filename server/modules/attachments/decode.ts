import { type Dimensions, MAX_PHOTO_EDGE } from '@schooldesk/contract/attachments/rules';
import sharp from 'sharp';

const THUMBNAIL_EDGE = 480;

// Each file is read once, so a cache would only hold memory and file handles.
sharp.cache(false);

export interface Decoding {
  file: string;
  mustClean: boolean;
  animated: boolean;
}

export interface Picture extends Dimensions {
  /** Missing when the uploaded bytes can stay as they are. */
  cleaned?: Buffer;
  thumbnail: Buffer;
}

// Decoding tolerates a damaged end, so that such a photo is still shown and still has its location removed.
const opened = (source: string | Buffer, animated = false) =>
  sharp(source, { autoOrient: true, failOn: 'none', animated });
const within = (edge: number) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

/** Gives nothing for a file that only starts like a picture. */
export async function decode({ file, mustClean, animated }: Decoding): Promise<Picture | undefined> {
  try {
    const cleaned = mustClean ? await opened(file, animated).resize(within(MAX_PHOTO_EDGE)).toBuffer() : undefined;
    const { width, height } = await opened(cleaned ?? file).metadata();
    const thumbnail = await opened(cleaned ?? file)
      .resize(within(THUMBNAIL_EDGE))
      .webp({ effort: 2 })
      .toBuffer();
    return { width, height, cleaned, thumbnail };
  } catch {
    return undefined;
  }
}
