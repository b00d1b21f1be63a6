import type { TicketLink } from '@schooldesk/contract/tickets/schemas';
import { compact } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import { loadTickets } from './list';
import type { TicketRow } from './schema';

type Linkable = Pick<TicketRow, 'id' | 'duplicateOfId' | 'followUpOfId'>;

const MOST_LINKS = 200;

function kindsOfLink(ticket: Linkable, other: Linkable): TicketLink['kind'][] {
  return compact([
    ticket.duplicateOfId === other.id && 'duplicateOf',
    ticket.followUpOfId === other.id && 'followUpOf',
    other.duplicateOfId === ticket.id && 'duplicate',
    other.followUpOfId === ticket.id && 'followUp',
  ] as const);
}

const selectLinked = precompiled((db, { id, earlierIds }: { id: string; earlierIds: string[] }) =>
  db
    .selectFrom('tickets')
    .select(['id', 'number', 'duplicateOfId', 'followUpOfId'])
    .where((eb) =>
      eb.or([
        eb('duplicateOfId', '=', id),
        eb('followUpOfId', '=', id),
        ...earlierIds.map((earlier) => eb('id', '=', earlier)),
      ]),
    ),
);

/** A link grants nothing: the reader gets only those tickets that they may open anyway. */
export async function listLinks(reading: Reading, ticket: Linkable): Promise<TicketLink[]> {
  const earlierIds = compact([ticket.duplicateOfId, ticket.followUpOfId]);
  const linked = await selectLinked(reading.db, { id: ticket.id, earlierIds });
  const numbers = linked.map(({ number }) => number).sort((a, b) => a - b);
  const visible = await loadTickets(reading, numbers.slice(0, MOST_LINKS));
  return visible.flatMap((other) =>
    linked
      .filter(({ id }) => id === other.id)
      .flatMap((row) => kindsOfLink(ticket, row))
      .map((kind) => ({ ...other, kind })),
  );
}
