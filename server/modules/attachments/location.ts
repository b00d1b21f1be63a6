const GPS_POINTER = 0x8825;
const ENTRY_BYTES = 12;
/** Far more than a camera writes in one directory. */
const MOST_ENTRIES = 256;
/** A photo holds a few EXIF blocks at most, so this only bounds the work on a file of nothing else. */
const MOST_BLOCKS = 1000;
/** The size of one value, indexed by its TIFF type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const MOST_VALUE_BYTES = 1024;

const EXIF_START = /II\*\0|MM\0\*/g;
const XMP_LOCATION = /(:GPS\w{1,30}(?:=["']|>))[^"'<]{1,100}/g;

/** `exif` runs from a TIFF header, from which all of its offsets count, to the end of the file. */
function eraseGpsDirectory(exif: Buffer): void {
  const read = (at: number, size: number) => {
    if (at + size > exif.length) return 0;
    return exif[0] === 0x49 ? exif.readUIntLE(at, size) : exif.readUIntBE(at, size);
  };
  const erase = (at: number, size: number) => exif.subarray(at, at + size).fill(0);
  const entriesOf = (directory: number) => {
    const count = read(directory, 2);
    return Array.from({ length: count > MOST_ENTRIES ? 0 : count }, (_, index) => directory + 2 + index * ENTRY_BYTES);
  };

  const pointer = entriesOf(read(4, 4)).find((entry) => read(entry, 2) === GPS_POINTER && read(entry + 4, 4) === 1);
  if (pointer === undefined) return;
  const directory = read(pointer + 8, 4);
  const entries = entriesOf(directory);
  for (const entry of entries) {
    const size = (VALUE_BYTES[read(entry + 2, 2)] ?? 0) * read(entry + 4, 4);
    // A value of up to four bytes sits in its entry.
    if (size > 4 && size <= MOST_VALUE_BYTES) erase(read(entry + 8, 4), size);
  }
  if (entries.length > 0) erase(directory, 2 + entries.length * ENTRY_BYTES);
}

/**
 * For a photo that cannot be redrawn, such as HEIC, a raw one or a damaged one. Its coordinates are overwritten where
 * they lie, so every offset in the file still holds and its container need not be understood.
 */
export function withoutLocation(photo: Buffer): Buffer {
  const text = photo.toString('latin1').replace(XMP_LOCATION, (whole, name: string) => name.padEnd(whole.length));
  const cleaned = Buffer.from(text, 'latin1');
  let blocks = 0;
  for (const { index } of text.matchAll(EXIF_START)) {
    if (++blocks > MOST_BLOCKS) break;
    eraseGpsDirectory(cleaned.subarray(index));
  }
  return cleaned;
}
