import type { Page } from '@playwright/test';
import type { Api } from './support/api.ts';

export const ticketRows = (page: Page) => page.getByTestId('ticket-row');
export const openPane = (page: Page) => page.getByTestId('pane-open');
export const pinnedPane = (page: Page) => page.getByTestId('pane-pinned');

/** Puts tickets in the demo's empty queue, so that they are listed in the order given. */
export async function fillEmptyQueue(api: Api, subjects: string[] = []) {
  const { items } = await api.get('/queue-names');
  const queueId: string = items.find(({ name }: { name: string }) => name === 'Summer Projects').id;
  const ids: string[] = [];
  for (const subject of [...subjects].reverse()) ids.unshift((await api.post('/tickets', { subject, queueId })).id);
  return { queueId, ids, path: `/tickets?queueId=${queueId}` };
}
