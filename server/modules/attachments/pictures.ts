import { type Dimensions, isPhotoType, MAX_PHOTO_EDGE } from '@schooldesk/contract/attachments/rules';
import { memoize } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';
import { Problem } from '../../platform/problem';
import { slots } from '../../platform/slots';
import { decodingBytes } from './decodingCost';

const MAX_MEGAPIXELS = 120;
const MAX_DECODING_BYTES = 250e6;
/** A phone's photo is within both. */
const SMALL = { pixels: 25e6, decodingBytes: 50e6 };
const THUMBNAIL_EDGE = 480;

// Each file is read once, so a cache would only hold memory and file handles.
sharp.cache(false);

/** Decodes one picture at a time. A user has one place in its line, so users take turns. */
function lane() {
  const decoder = slots(1);
  const placeOf = memoize((_userId: string) => slots(1));
  return <Result>(userId: string, work: () => Promise<Result>) => placeOf(userId)(() => decoder(work));
}

// Two, because decoding shares four threads with all file work.
const lanes = { small: lane(), large: lane() };

export interface Picture extends Dimensions {
  /** Missing when the uploaded bytes can stay as they are. */
  cleaned?: Buffer;
  thumbnail: Buffer;
}

/** Any of these blocks can hold a location. EXIF also holds the orientation. */
const hasMetadata = ({ exif, xmp, iptc, comments }: Metadata) => Boolean(exif ?? xmp ?? iptc ?? comments);

// Decoding tolerates a damaged end, so that such a photo is still shown and still has its location removed.
const shrunk = (source: string | Buffer, edge: number, animated = false) =>
  sharp(source, { autoOrient: true, failOn: 'none', animated }).resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });

async function decode(file: string, metadata: Metadata, mustClean: boolean): Promise<Picture> {
  const cleaned = mustClean ? await shrunk(file, MAX_PHOTO_EDGE, (metadata.pages ?? 1) > 1).toBuffer() : undefined;
  const stored = cleaned ? await sharp(cleaned).metadata() : metadata;
  const thumbnail = await shrunk(cleaned ?? file, THUMBNAIL_EDGE)
    .webp({ effort: 2 })
    .toBuffer();
  return { width: stored.width, height: stored.height, cleaned, thumbnail };
}

const tooLarge = (detail: string) => new Problem(413, 'too_many_pixels', detail);
const unreadable = () => undefined;

/** Gives nothing for a file that only starts like a picture. */
export async function readPicture(file: string, mimeType: string, userId: string): Promise<Picture | undefined> {
  const metadata = await sharp(file, { limitInputPixels: false, failOn: 'none' }).metadata().catch(unreadable);
  if (!metadata) return undefined;
  const { width, height, pages = 1 } = metadata;
  const mustClean = isPhotoType(mimeType) && (hasMetadata(metadata) || Math.max(width, height) > MAX_PHOTO_EDGE);
  const frames = mustClean ? pages : 1;
  const [pixels, bytes] = [width * height * frames, decodingBytes(metadata, frames)];
  if (pixels > MAX_MEGAPIXELS * 1e6) throw tooLarge(`A picture can have at most ${MAX_MEGAPIXELS} megapixels.`);
  if (bytes > MAX_DECODING_BYTES) {
    throw tooLarge('This picture is too large to open. Make it smaller, or save it as a JPEG that is not progressive.');
  }
  const inLane = pixels <= SMALL.pixels && bytes <= SMALL.decodingBytes ? lanes.small : lanes.large;
  return inLane(userId, () => decode(file, metadata, mustClean)).catch(unreadable);
}
