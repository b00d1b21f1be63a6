import iconv from 'iconv-lite';
import jschardet from 'jschardet';

// Left to choose among all that it knows, the detector takes many Windows-1252 files for Greek or Cyrillic.
const detectEncodings = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'];

// It needs about a second a megabyte, and learns nothing from plain ASCII, for which it names no encoding.
const SAMPLE_BYTES = 32_768;

export function decode(bytes: Buffer): string {
  const sample = bytes.subarray(bytes.findIndex((byte) => byte > 0x7f)).subarray(0, SAMPLE_BYTES);
  return iconv.decode(bytes, jschardet.detect(sample, { detectEncodings }).encoding || 'ascii');
}
