import LinkifyIt from 'linkify-it';

export type TextRun = { text: string; url?: string };

// Without a scheme, file names such as setup.py would count as addresses.
const linkify = new LinkifyIt({ fuzzyLink: false }).add('ftp:', null).add('//', null);

/** Splits text at its web and mail addresses. No other scheme becomes a link. */
export function splitAtLinks(text: string): TextRun[] {
  const pieces: TextRun[] = [];
  let position = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    pieces.push({ text: text.slice(position, index) }, { text: raw, url });
    position = lastIndex;
  }
  return [...pieces, { text: text.slice(position) }].filter((piece) => piece.text);
}
