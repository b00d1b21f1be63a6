import { once } from 'es-toolkit';
import type { FormatCallback } from 'html-to-text';
import { type ParsedMail, storable } from './parse';

/** Converting more would hold up the server's one thread. */
const MOST = { characters: 400_000, effort: 300_000 };
const NEVER_CLOSED = new Set(['br', 'hr', 'img', 'meta', 'link', 'col', 'wbr', 'input']);

/** The converter's time grows with each tag and line times the depth at which it lies. */
export function isConvertible(html: string): boolean {
  if (html.length > MOST.characters) return false;
  const open = new Map<string, number>();
  let [depth, effort] = [0, 0];
  for (const [, slash, name] of html.toLowerCase().matchAll(/<(\/?)([a-z][^\s/<>]*)|\n/g)) {
    effort += depth;
    if (!name || NEVER_CLOSED.has(name)) continue;
    const count = open.get(name) ?? 0;
    const step = slash ? -Math.min(count, 1) : 1;
    open.set(name, count + step);
    depth += step;
  }
  return effort <= MOST.effort;
}

const PICTURE_MARK = / ?\[cid:[^\]\s]{0,300}\]/g;
export const markOfPicture = (cid: string) => `[cid:${cid}]`;

/** Marks where a picture of the mail's own stands, which tells a new one from one in the quoted history. */
const picture: FormatCallback = ({ attribs }, _walk, builder) => {
  const { src = '' } = attribs as { src?: string };
  if (src.startsWith('cid:')) builder.addInline(markOfPicture(src.slice(4)));
};

const loadConverter = once(async () => {
  const { compile } = await import('html-to-text');
  const headings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
  const line = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
  return compile({
    wordwrap: false,
    // By default it reads only what is in a <body>, which may be that of a quoted mail.
    baseElements: { selectors: [] },
    formatters: { picture },
    selectors: [
      ...headings.map((selector) => ({ selector, options: { uppercase: false } })),
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
      { selector: 'a[href^="mailto:"]', format: 'inline' },
      { selector: 'a[href^="tel:"]', format: 'inline' },
      { selector: 'img', format: 'picture' },
      // Outlook makes a paragraph of each line.
      { selector: 'p.MsoNormal', format: 'block', options: line },
      { selector: 'tr', format: 'block', options: line },
      ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
      { selector: 'title', format: 'skip' },
    ],
  });
});

export const tidy = (text: string) =>
  text
    .replace(PICTURE_MARK, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** From the HTML where there is some, since its plain twin has lines broken at 76 characters and links spelt twice. */
export async function wordsOf({ html, text }: Pick<ParsedMail, 'html' | 'text'>): Promise<string> {
  const converted = html && isConvertible(html) ? storable((await loadConverter())(html)) : '';
  return (tidy(converted) ? converted : text.slice(0, MOST.characters).toWellFormed() || converted)
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ');
}
