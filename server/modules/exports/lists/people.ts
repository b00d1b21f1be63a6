import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { Reading } from '../../../platform/change';
import { unindexed } from '../../../platform/database/unindexed';
import { inWords, readWording, yesOrNo } from '../words';
import { csvOf, everyPage } from './slices';

export async function* exportPeople(reading: Reading) {
  const { db, actor } = reading;
  const { hasSchools, nameOf } = await readWording(reading);
  const slices = everyPage(async ({ cursor = '', limit }) => {
    const items = await db
      .selectFrom('people')
      .selectAll()
      .where((eb) => unindexed(eb('workspaceId', '=', actor.workspaceId)))
      .where((eb) => eb.or(visibleKinds(actor).map((kind) => eb('kind', '=', kind))))
      .where('id', '>', cursor)
      .orderBy('id')
      .limit(limit)
      .execute();
    return { items, nextCursor: items.at(-1)?.id ?? null };
  });
  yield* csvOf(slices, {
    Name: ({ name }) => name,
    Kind: ({ kind }) => inWords(kind),
    'School ID': ({ externalId }) => externalId,
    Email: ({ email }) => email,
    Role: ({ role }) => role,
    Department: ({ department }) => department,
    Location: ({ location }) => location,
    Active: ({ active }) => yesOrNo(active),
    ...(hasSchools && { School: ({ schoolId }) => nameOf(schoolId) }),
  });
}
