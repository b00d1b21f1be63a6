import type { Received } from '@schooldesk/contract/endpoints';
import { compact, keyBy } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import { listTickets, readablePeople } from '../../tickets';
import { inWords, readWording } from '../words';
import { csvOf, everyPage } from './slices';

type Filter = Received<'GET /exports/tickets', 'query'>;

async function* readSlices(reading: Reading, filter: Filter) {
  // In any other order, a ticket that changed meanwhile could come twice or not at all.
  const sort = filter.sort === 'oldest' ? 'oldest' : 'newest';
  for await (const listed of everyPage((page) => listTickets(reading, { ...filter, ...page, sort }))) {
    const tickets = listed.filter(({ canWork }) => canWork);
    const ids = tickets.map(({ id }) => id);
    if (ids.length === 0) continue;
    const details = await reading.db
      .selectFrom('tickets')
      .leftJoin('assets', 'assets.id', 'tickets.assetId')
      .select(['tickets.id', 'resolvedAt', 'formerNumber', 'tag'])
      .where('tickets.id', 'in', ids)
      .execute();
    const more = keyBy(details, ({ id }) => id);
    const people = keyBy(
      await readablePeople(reading, compact(tickets.map(({ personId }) => personId))),
      ({ id }) => id,
    );
    yield tickets.map((ticket) => ({ ...ticket, ...more[ticket.id], person: people[ticket.personId ?? ''] }));
  }
}

export async function* exportTickets(reading: Reading, filter: Filter) {
  const { nameOf, timeOf } = await readWording(reading);
  yield* csvOf(readSlices(reading, filter), {
    Number: ({ number }) => number,
    Subject: ({ subject }) => subject,
    Status: ({ status }) => inWords(status),
    Priority: ({ priority }) => inWords(priority),
    Queue: ({ queueName }) => queueName,
    School: ({ schoolId }) => nameOf(schoolId),
    Category: ({ categoryId }) => nameOf(categoryId),
    Room: ({ location }) => location,
    Requester: ({ requesterName }) => requesterName,
    Assignee: ({ assigneeName }) => assigneeName,
    About: ({ aboutName, person }) => aboutName ?? person?.name,
    'Asset tag': ({ tag }) => tag,
    Created: ({ createdAt }) => timeOf(createdAt),
    Due: ({ dueAt }) => timeOf(dueAt),
    Resolved: ({ resolvedAt }) => timeOf(resolvedAt),
    Minutes: ({ totalMinutes }) => totalMinutes,
    'Number at the old desk': ({ formerNumber }) => formerNumber,
    Description: ({ description }) => description,
  });
}
