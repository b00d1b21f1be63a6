import { foldedWords, foldText } from '@schooldesk/contract/text';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { Requester } from '@schooldesk/contract/tickets/schemas';
import { compact, uniq } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { knownLocations } from '../lookup';
import { selectFromSource, sourcesFor } from './sources';

const MOST_LOCATIONS = 50;
const MOST_REQUESTERS = 20;

const naturalOrder = new Intl.Collator('en', { numeric: true });

/** Where assets and staff are, and where the active tickets are that the user may see. */
export async function suggestLocations(reading: Reading, q: string): Promise<string[]> {
  const active = { status: [...ACTIVE_STATUSES] };
  const rows = await Promise.all(
    sourcesFor(reading.actor, active).map((source) =>
      selectFromSource(reading, source, active).select('location').distinct().execute(),
    ),
  );
  const locations = uniq(compact([...(await knownLocations(reading)), ...rows.flat().map(({ location }) => location)]));
  const words = foldedWords(q);
  return locations
    .filter((location) => words.every((word) => foldText(location).includes(word)))
    .sort(naturalOrder.compare)
    .slice(0, MOST_LOCATIONS);
}

export function suggestRequesters({ db, actor }: Reading, q: string): Promise<Requester[]> {
  return db
    .selectFrom('users')
    .leftJoin('people', 'people.id', 'users.personId')
    .select(['users.id', 'personId', 'users.name', 'users.email', 'location'])
    .where('users.workspaceId', '=', actor.workspaceId)
    .where('users.active', '=', 1)
    .where((eb) => eb.and(foldedWords(q).map((word) => eb('users.searchText', 'like', `%${word}%`))))
    .orderBy('users.searchText')
    .limit(MOST_REQUESTERS)
    .execute();
}
