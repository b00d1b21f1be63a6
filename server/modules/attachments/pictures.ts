import { type Dimensions, isPhotoType, MAX_PHOTO_EDGE } from '@schooldesk/contract/attachments/rules';
import { Semaphore } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';
import { Problem } from '../../platform/problem';

const MAX_MEGAPIXELS = 120;
const THUMBNAIL_EDGE = 480;

// Each file is read once, so a cache would only hold memory and file handles.
sharp.cache(false);

// Decoding shares four threads with all file work.
const decoders = new Semaphore(2);

export interface Picture extends Dimensions {
  /** Missing when the uploaded bytes can stay as they are. */
  cleaned?: Buffer;
  thumbnail: Buffer;
}

/** A location can sit in any of these, and the orientation sits in the first. */
const hasMetadata = ({ exif, xmp, iptc, comments }: Metadata) => Boolean(exif ?? xmp ?? iptc ?? comments);

// A photo with a damaged end is still shown, and still loses its location.
const shrunk = (source: string | Buffer, edge: number, animated = false) =>
  sharp(source, { autoOrient: true, failOn: 'none', animated }).resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });

async function decode(file: string, mimeType: string): Promise<Picture> {
  const metadata = await sharp(file, { limitInputPixels: false, failOn: 'none' }).metadata();
  const { width, height, pages = 1 } = metadata;
  const mustClean = isPhotoType(mimeType) && (hasMetadata(metadata) || Math.max(width, height) > MAX_PHOTO_EDGE);
  if (width * height * (mustClean ? pages : 1) > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(413, 'too_many_pixels', `A picture can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const cleaned = mustClean ? await shrunk(file, MAX_PHOTO_EDGE, pages > 1).toBuffer() : undefined;
  const stored = cleaned ? await sharp(cleaned).metadata() : metadata;
  const thumbnail = await shrunk(cleaned ?? file, THUMBNAIL_EDGE)
    .webp({ effort: 2 })
    .toBuffer();
  return { width: stored.width, height: stored.height, cleaned, thumbnail };
}

/** Gives nothing for a file that only starts like a picture. */
export async function readPicture(file: string, mimeType: string): Promise<Picture | undefined> {
  await decoders.acquire();
  try {
    return await decode(file, mimeType);
  } catch (error) {
    if (error instanceof Problem) throw error;
    return undefined;
  } finally {
    decoders.release();
  }
}
