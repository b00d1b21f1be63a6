import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { USES_LOOKUP } from '@schooldesk/contract/lookup/rules';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import { allows } from '@schooldesk/contract/permissions';
import { read } from '../../platform/http/routes';
import { searchAssets, searchPeople } from './search';

export const lookupRoutes = [
  read('GET /search', USES_LOOKUP, async (call) => {
    const { q, only } = call.query;
    const [assets, people] = await Promise.all([
      only !== 'people' && allows(call.actor, READS_ASSETS) ? searchAssets(call, q) : [],
      only !== 'assets' ? searchPeople(call, q, { kinds: visibleKinds(call.actor) }) : [],
    ]);
    return { assets, people };
  }),
];
