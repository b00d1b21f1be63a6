import type { Ticket, TicketLink } from '@schooldesk/contract/tickets/schemas';
import { compact } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import { isHiddenFrom } from '../../platform/secrecy';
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

const selectLinked = keyed((db, { id, earlierIds }: { id: string; earlierIds: string[] }) =>
  db
    .selectFrom('tickets')
    .select(['id', 'number', 'status', 'duplicateOfId', 'followUpOfId', 'hiddenFromPersonId', 'alsoHiddenFrom'])
    .where((eb) =>
      eb.or([
        eb('duplicateOfId', '=', id),
        eb('followUpOfId', '=', id),
        ...earlierIds.map((earlier) => eb('id', '=', earlier)),
      ]),
    ),
);

/** A link grants nothing: the reader gets only those tickets that they may open anyway. */
export async function readLinks(reading: Reading, ticket: Linkable & Pick<Ticket, 'canWork'>) {
  const earlierIds = compact([ticket.duplicateOfId, ticket.followUpOfId]);
  const linked = await selectLinked(reading.db, { id: ticket.id, earlierIds });
  const numbers = linked.map(({ number }) => number).sort((a, b) => a - b);
  const visible = await loadTickets(reading, numbers.slice(0, MOST_LINKS));
  const links = visible.flatMap((other): TicketLink[] =>
    linked
      .filter(({ id }) => id === other.id)
      .flatMap((row) => kindsOfLink(ticket, row))
      .map((kind) => ({ ...other, kind })),
  );
  const duplicates = linked.filter(
    (row) => row.duplicateOfId === ticket.id && row.status !== 'closed' && !isHiddenFrom(row, reading.actor.personId),
  );
  return { links, duplicateCount: ticket.canWork ? duplicates.length : 0 };
}
