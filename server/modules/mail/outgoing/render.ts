import { compact, escape } from 'es-toolkit';
import type { Content, Link } from './content';

/** What surrounds the content. */
export interface Frame {
  deskName: string;
  urlOf(path: string): string;
  answerHint?: string;
  settingsLink?: Link;
  token: string;
}

type Block = Content['blocks'][number];

function blockAsText(block: Block, { urlOf }: Frame): string {
  if (block.type === 'text') return block.text;
  if (block.type === 'quote') return `${block.by}:\n${block.text}`;
  const lines = block.entries.map(({ label, detail, path }) =>
    path ? compact([label, detail, urlOf(path)]).join('\n') : compact([label, detail]).join(': '),
  );
  const gap = block.entries.some(({ path }) => path) ? '\n\n' : '\n';
  return compact([block.title && `${block.title}:`, ...lines]).join(gap);
}

export function renderText({ heading, lead, blocks, action }: Content, frame: Frame): string {
  const link = (to?: Link) => to && `${to.label}: ${frame.urlOf(to.path)}`;
  const footer = compact([frame.deskName, link(frame.settingsLink), `Ref: ${frame.token}`]);
  const parts = [
    compact([heading, lead]).join('\n'),
    ...blocks.map((block) => blockAsText(block, frame)),
    link(action),
    frame.answerHint,
    footer.join('\n'),
  ];
  return `${compact(parts).join('\n\n')}\n`;
}

// The app's light colours. Mail programs drop style sheets and Outlook knows no `max-width`, hence inline styles and tables.
const COLORS = {
  page: '#f8f9ff',
  card: '#ffffff',
  well: '#eff4ff',
  text: '#0b1c30',
  soft: '#464554',
  action: '#4648d4',
};
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const BODY = `font-size:16px;line-height:24px;color:${COLORS.text}`;
const SMALL = `font-size:14px;line-height:20px;color:${COLORS.soft}`;

const asHtml = (text: string) => escape(text).replace(/\r?\n/g, '<br>').replace(/ {2}/g, ' &nbsp;');
const line = (style: string, text?: string) => (text ? `<div dir="auto" style="${style}">${asHtml(text)}</div>` : '');
const anchor = (url: string, label: string, style = '') =>
  `<a href="${escape(url)}" style="color:${COLORS.action};${style}">${asHtml(label)}</a>`;
const box = (style: string, inner: string, tableStyle = 'width:100%;table-layout:fixed') =>
  `<table role="presentation" cellpadding="0" cellspacing="0" style="${tableStyle}"><tr><td style="${FONT};word-wrap:break-word;${style}">${inner}</td></tr></table>`;
const spaced = (inner: string, gap = 16) => inner && box(`padding-top:${gap}px`, inner);

function blockAsHtml(block: Block, { urlOf }: Frame): string {
  if (block.type === 'text') return line(BODY, block.text);
  if (block.type === 'quote') {
    const words = line(`${SMALL};font-weight:600`, block.by) + line(BODY, block.text);
    return box(`padding:12px 16px;border-radius:16px;background:${COLORS.well}`, words);
  }
  const entries = block.entries.map(({ label, detail, path }) =>
    path
      ? anchor(urlOf(path), label, 'font-size:16px;line-height:24px;font-weight:600') + line(SMALL, detail)
      : line(detail ? SMALL : BODY, label) + line(BODY, detail),
  );
  return compact([line(`${SMALL};font-weight:600`, block.title), ...entries])
    .map((entry, at) => spaced(entry, at === 0 ? 0 : 12))
    .join('');
}

function button({ label, path }: Link, { urlOf }: Frame): string {
  const style = `display:inline-block;padding:12px 20px;color:${COLORS.card};font-size:16px;line-height:24px;font-weight:600;text-decoration:none`;
  return box(
    `border-radius:8px;background:${COLORS.action};mso-padding-alt:12px 20px`,
    anchor(urlOf(path), label, style),
    '',
  );
}

export function renderHtml({ subject, heading, lead, blocks, action }: Content, frame: Frame): string {
  const { deskName, answerHint, settingsLink, token } = frame;
  const card = [
    `<h1 dir="auto" style="margin:0;font-size:20px;line-height:28px;color:${COLORS.text}">${asHtml(heading)}</h1>`,
    line(`${BODY};color:${COLORS.soft}`, lead),
    ...blocks.map((block) => spaced(blockAsHtml(block, frame))),
    action && spaced(button(action, frame), 20),
    spaced(line(SMALL, answerHint)),
  ];
  const footer = [
    line(SMALL, deskName),
    settingsLink && anchor(frame.urlOf(settingsLink.path), settingsLink.label, 'font-size:14px;line-height:32px'),
    line(`${SMALL};font-size:12px`, `Ref: ${token}`),
  ];
  const column =
    box(
      `padding:24px 20px;border-left:4px solid ${COLORS.action};border-radius:24px;background:${COLORS.card}`,
      card.join('\n'),
    ) + box('padding:16px 24px', footer.join('\n'));
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(subject)}</title></head>
<body style="margin:0;background:${COLORS.page}">
${box(`padding:20px 12px;background:${COLORS.page}`, `<div style="max-width:600px;margin:0 auto">${column}</div>`)}
</body></html>`;
}
