import type { Metadata } from 'sharp';

/** Resizing buffers about this many rows, however tall the picture is. */
const BUFFERED_ROWS = 2500;

/** Most pictures are decoded row by row. These kinds are held whole. */
function heldBytesPerPixel({ format, isProgressive, chromaSubsampling, channels }: Metadata, pixelBytes: number) {
  if (format === 'gif') return 8;
  if (format === 'webp') return 4;
  if (!isProgressive) return 0;
  // A progressive JPEG keeps a 16-bit coefficient for each sample.
  if (format === 'jpeg') return 2 * (channels === 3 && chromaSubsampling === '4:2:0' ? 1.5 : channels);
  return pixelBytes;
}

/** The memory that libvips takes to shrink a picture, estimated from its header and a little on the high side. */
export function decodingBytes(metadata: Metadata, frames: number): number {
  const { width, height, channels, depth } = metadata;
  const pixelBytes = channels * (depth === 'ushort' ? 2 : 1);
  const buffers = width * Math.min(BUFFERED_ROWS, 2.5 * height) * pixelBytes;
  return buffers + width * height * frames * heldBytesPerPixel(metadata, pixelBytes);
}
