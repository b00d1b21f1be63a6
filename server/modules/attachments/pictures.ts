import { isPhotoType, MAX_PHOTO_EDGE } from '@schooldesk/contract/attachments/rules';
import { memoize } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';
import { Problem } from '../../platform/problem';
import { slots } from '../../platform/slots';
import { askWorker } from '../../platform/workers';
import { decode, type Decoding, type Picture } from './decode';
import { decodingBytes } from './decodingCost';

const MAX_MEGAPIXELS = 120;
const MAX_DECODING_BYTES = 250e6;
/** A phone's photo is within both. */
const SMALL = { pixels: 25e6, decodingBytes: 50e6 };

/** Decodes one picture at a time. A user has one place in its line, so users take turns. */
function lane(decodeOne: typeof decode) {
  const decoder = slots(1);
  const placeOf = memoize((_userId: string) => slots(1));
  return (userId: string, decoding: Decoding) => placeOf(userId)(() => decoder(() => decodeOne(decoding)));
}

const lanes = {
  small: lane(decode),
  // Only the end of a process gives all of a decoder's memory back.
  large: lane((decoding) => askWorker('decode', import.meta.url, decoding)),
};

/** Any of these blocks can hold a location. EXIF also holds the orientation. */
const hasMetadata = ({ exif, xmp, iptc, comments }: Metadata) => Boolean(exif ?? xmp ?? iptc ?? comments);

const tooLarge = (detail: string) => new Problem(413, 'too_many_pixels', detail);

/** Gives nothing for a file that only starts like a picture. */
export async function readPicture(file: string, mimeType: string, userId: string): Promise<Picture | undefined> {
  const metadata = await sharp(file, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => undefined);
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
  return inLane(userId, { file, mustClean, animated: pages > 1 });
}
