import { buffer } from 'node:stream/consumers';
import { uniq } from 'es-toolkit';
import type { Platform } from '../../../platform/platform';
import { tokensIn } from '../tokens';
import { type Arrival, readArrival } from './arrival';
import type { Addresses } from './origin';
import { readOriginal } from './originals';
import { type Chunks, isAttachedMail, parseMail } from './parse';

const START_BYTES = 256 * 1024;
const MOST_TOKENS = 50;

const withRawTokens = (arrival: Arrival, raw: Buffer): Arrival => ({
  ...arrival,
  tokens: uniq([...arrival.tokens, ...tokensIn(raw.toString('latin1'))]).slice(0, MOST_TOKENS),
});

/** What the headers alone say of a mail that cannot be read whole. */
export async function readHeaders(start: Buffer, flaw: Arrival['flaw'], addresses: Addresses): Promise<Arrival> {
  const headers = start.subarray(0, /\r?\n\r?\n|$/.exec(start.toString('latin1'))?.index);
  const mail = await parseMail([headers, Buffer.from('\r\n\r\n')]).catch(() => parseMail([]));
  return withRawTokens({ ...(await readArrival(mail, addresses)), flaw }, start);
}

/** `source` saves reading the file, for a caller that has its bytes. */
export async function readStored(platform: Platform, storageKey: string, addresses: Addresses, source?: Chunks) {
  const readStart = () => buffer(readOriginal(platform, storageKey, { end: START_BYTES }));
  try {
    const arrival = await readArrival(await parseMail(source ?? readOriginal(platform, storageKey)), addresses);
    // A bounce, or a forward as an attachment, has our token outside its text.
    const encloses = arrival.origin === 'bounce' || arrival.whole.files.some(isAttachedMail);
    return encloses ? withRawTokens(arrival, await readStart()) : arrival;
  } catch {
    return readHeaders(await readStart(), 'unreadable', addresses);
  }
}
