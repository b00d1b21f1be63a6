import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { escape } from 'es-toolkit';
import { renderSVG } from 'uqr';
import { installStrings } from '@/i18n/en/install';

/** What the poster says, on screen and on paper. */
export function posterOf(url: string, { displayName, address }: Pick<Workspace, 'displayName' | 'address'>) {
  const { t } = installStrings;
  return {
    url,
    heading: t('poster.heading'),
    lead: t('poster.lead', { name: displayName }),
    notes: [url, t('poster.workspace', { address }), t('poster.keep')],
  };
}

export const isOnlyThisDevice = (url: string) => /^https?:\/\/((.+\.)?localhost|127(\.\d+){3}|\[::1])(:|$)/.test(url);

/** One page, of Letter or A4. */
export const paperOf = ({ url, heading, lead, notes }: ReturnType<typeof posterOf>) => `
  <div style="font: 16pt/1.4 Inter, sans-serif; text-align: center; overflow-wrap: anywhere">
    <h1 style="font-size: 44pt; margin: 0.6em 0 0">${escape(heading)}</h1>
    <p style="font-size: 22pt">${escape(lead)}</p>
    <div style="width: 11cm; margin: auto">${renderSVG(url, { border: 4 })}</div>
    ${notes.map((note) => `<p>${escape(note)}</p>`).join('')}
  </div>`;
