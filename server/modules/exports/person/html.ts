import { escape } from 'es-toolkit';

/** Each of these escapes all that it is given. */

type Value = string | number | null | undefined;
export type Facts = Record<string, Value>;

const STYLE = `
  body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; font: 15px/1.45 system-ui, sans-serif; color: #0b1c30 }
  h2 { margin-top: 2rem; border-bottom: 2px solid #0b1c30 }
  h2, h4 { break-after: avoid }
  h4 { margin-bottom: 0.4rem }
  table { width: 100%; margin-bottom: 1rem; border-collapse: collapse; font-size: 14px }
  th, td { padding: 0.3rem 0.8rem 0.3rem 0; border-bottom: 1px solid #c7c4d7; text-align: left; vertical-align: top }
  th[scope='row'] { width: 12rem }
  tr { break-inside: avoid }
  td, p, blockquote { white-space: pre-wrap; overflow-wrap: anywhere }
  blockquote { margin: 0.6rem 0; padding-left: 0.8rem; border-left: 4px solid #c7c4d7 }
  .warning { padding: 0.8rem; border: 2px solid #ba1a1a; font-weight: 600 }`;

const text = (value: Value) => escape(String(value ?? ''));

export const heading = (level: 2 | 4, words: string) => `<h${level}>${text(words)}</h${level}>\n`;
export const paragraph = (words: string) => `<p>${text(words)}</p>\n`;
export const warning = (words: string) => `<p class="warning">${text(words)}</p>\n`;
export const quote = (by: string, words: string) => `<blockquote><b>${text(by)}</b>\n${text(words)}</blockquote>\n`;
export const link = (path: string, label: string) => `<p><a href="${text(encodeURI(path))}">${text(label)}</a></p>\n`;

export const opening = (title: string) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${text(title)}</title><style>${STYLE}</style>
<h1>${text(title)}</h1>\n`;

/** Those without a value are left out. */
export function factTable(facts: Facts): string {
  const known = Object.entries(facts).filter(([, value]) => text(value));
  const rows = known.map(([label, value]) => `<tr><th scope="row">${text(label)}</th><td>${text(value)}</td></tr>\n`);
  return `<table>${rows.join('')}</table>\n`;
}

/** The first row's keys are the headings. */
export function* table(rows: Facts[]): Generator<string> {
  const [first] = rows;
  if (!first) return yield paragraph('None.');
  const line = (tag: string, cells: Value[]) =>
    `<tr>${cells.map((cell) => `<${tag}>${text(cell)}</${tag}>`).join('')}</tr>\n`;
  yield `<table><thead>${line('th', Object.keys(first))}</thead>\n`;
  for (const row of rows) yield line('td', Object.values(row));
  yield '</table>\n';
}

/** A heading with its table, or nothing if there are no rows. */
export const tableIfAny = (level: 2 | 4, title: string, rows: Facts[]) =>
  rows.length > 0 ? [heading(level, title), ...table(rows)] : [];
