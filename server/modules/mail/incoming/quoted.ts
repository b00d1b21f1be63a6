// Only what is surely history is cut. Signatures stay, since no rule tells them from a last sentence.

export interface Clues {
  /** The desk's addresses and the writer's own: the only ones whose mail a reply can be quoting. */
  addresses: string[];
  hasToken(text: string): boolean;
}

const FORWARD_SUBJECT = /^\s*(fwd?|rv|tr|wg|enc):/i;
const FORWARD_LINE = /^(> ?)?(-{2,} ?(forwarded message|mensaje reenviado)|begin forwarded message:)/im;
const HEADER_LINE = /^\*?\p{L}[\p{L} ]{0,14}:\*? /u;
const FROM_LINE = /^\*?(from|de|von|van|da) ?:/i;
const RULE_LINE = /^([-_]{5,}|-{2,}[\p{L} ]+-{2,})?\s*$/u;

export const isForward = (subject: string, words: string) => FORWARD_SUBJECT.test(subject) || FORWARD_LINE.test(words);

const isQuoted = (line: string) => line.startsWith('>');
const isBlank = (line: string) => line.trim() === '';

/** Outlook marks no line of a quote: all that follows a block of From, Sent, To and Subject is history. */
function cutAtHeaders(lines: string[], { addresses, hasToken }: Clues): string[] {
  const opensBlock = (line: string, at: number) =>
    FROM_LINE.test(line) &&
    !FORWARD_LINE.test(lines.slice(Math.max(0, at - 2), at).join('\n')) &&
    lines.slice(at + 1, at + 5).filter((next) => HEADER_LINE.test(next)).length >= 2;
  const isOurs = (line: string) => addresses.some((address) => line.toLowerCase().includes(address));
  const tokenAt = lines.findIndex(hasToken);
  const named = lines.findIndex((line, at) => opensBlock(line, at) && isOurs(line));
  // Within one organisation the block may give a name alone.
  const start = named >= 0 ? named : lines.findLastIndex((line, at) => at <= tokenAt && opensBlock(line, at));
  if (start < 0) return lines;
  return lines.slice(0, lines.findLastIndex((line, at) => at < start && !RULE_LINE.test(line)) + 1);
}

/** Where "On Monday at 7:41, Pat wrote:" starts above a quote, in whatever language. Gmail wraps it over two lines. */
function attributionAbove(lines: string[], quoteAt: number): number | undefined {
  const last = lines.findLastIndex((line, at) => at < quoteAt && !isBlank(line));
  const hasTime = (line = '') => /\d:\d\d/.test(line);
  const line = lines[last] ?? '';
  if (!line.trimEnd().endsWith(':')) return undefined;
  if (hasTime(line) && /\d{4}|@/.test(line)) return last;
  if (hasTime(lines[last - 1]) && /\d{4}/.test(lines[last - 1] ?? '')) return last - 1;
  return /(@.*> ?\S+|^On .*wrote) ?:\s*$/.test(line.slice(-300)) ? last : undefined;
}

/** Answers between quotes need those quotes, so of several only the last goes, and only if nothing answers it. */
function cutQuote(lines: string[], { hasToken }: Clues): string[] {
  const end = lines.findLastIndex(isQuoted) + 1;
  if (end === 0) return lines;
  const above = lines.findLastIndex((line, at) => at < end && !isQuoted(line) && !isBlank(line));
  const start = lines.findIndex((line, at) => at > above && isQuoted(line));
  const [quote, below] = [lines.slice(start, end), lines.slice(end)];
  const attribution = attributionAbove(lines, start);
  const firstWords = quote.findIndex((line) => /[^>\s]/.test(line));
  // An iPhone puts the attribution inside the quote.
  const isAttributed = attribution !== undefined || attributionAbove(quote, firstWords + 1) !== undefined;
  const endsInterleaving = lines.slice(0, start).some(isQuoted) && below.every(isBlank);
  if (!isAttributed && !endsInterleaving && !quote.some(hasToken)) return lines;
  return [...lines.slice(0, attribution ?? start), ...below];
}

export const withoutHistory = (words: string, clues: Clues) =>
  cutQuote(cutAtHeaders(words.split('\n'), clues), clues).join('\n');
