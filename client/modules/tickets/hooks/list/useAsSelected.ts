import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';

const versionsOf = (tickets: readonly Ticket[]) => new Map(tickets.map(({ id, version }) => [id, version]));

/**
 * The tickets, each with the version that it had when it was selected. A row does not show a new reply, so what happens
 * after that counts as unseen.
 */
export function useAsSelected(selected: readonly Ticket[]): Ticket[] {
  const [versions, setVersions] = useState(() => versionsOf(selected));
  const tickets = selected.map((ticket) => ({ ...ticket, version: versions.get(ticket.id) ?? ticket.version }));
  if (versions.size !== tickets.length || tickets.some(({ id }) => !versions.has(id))) setVersions(versionsOf(tickets));
  return tickets;
}
