import {
  EDITS_ASSETS,
  EDITS_PEOPLE,
  READS_ASSETS,
  READS_PEOPLE,
  USES_LOOKUP,
  visibleKinds,
} from '@schooldesk/contract/lookup/rules';
import { allows } from '@schooldesk/contract/permissions';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { readAssetIndex } from './assetIndex';
import { assignAsset, createAsset, returnAsset, updateAsset } from './assets';
import { createPerson, updatePerson } from './people';
import { findVisiblePerson, listAssets, readAsset, readPerson } from './queries';
import { searchAssets, searchPeople } from './search';
import { auditOpening } from './studentAudit';

type ById = Reading & { params: { id: string } };
const assetInPath = (call: ById) => readAsset(call, call.params.id);

async function openPerson(call: Reading & { platform: Platform }, id: string) {
  const person = await readPerson(call, id);
  await auditOpening(call.platform, call.actor, person);
  return person;
}

export const lookupRoutes = [
  read('GET /search', USES_LOOKUP, async (call) => {
    const { q, only } = call.query;
    const [assets, people] = await Promise.all([
      only !== 'people' && allows(call.actor, READS_ASSETS) ? searchAssets(call, q) : [],
      only !== 'assets' ? searchPeople(call, q, { kinds: visibleKinds(call.actor) }) : [],
    ]);
    return { assets, people };
  }),

  read('GET /assets', READS_ASSETS, (call) => listAssets(call, call.query)),

  read('GET /asset-index', READS_ASSETS, (call) => readAssetIndex(call, call.query.bytes)),

  read('GET /assets/:id', READS_ASSETS, assetInPath),

  write('POST /assets', EDITS_ASSETS, { apply: (change, { body }) => createAsset(change, body), answer: readAsset }),

  write('PATCH /assets/:id', EDITS_ASSETS, {
    apply: (change, { params, body }) => updateAsset(change, params.id, body),
    answer: assetInPath,
  }),

  write('POST /assets/:id/assign', EDITS_ASSETS, {
    async apply(change, { params, body }) {
      if (!(await findVisiblePerson(change, body.personId))) throw Problem.invalid('personId', 'Choose a person.');
      await assignAsset(change, params.id, body.personId);
    },
    answer: assetInPath,
    current: assetInPath,
  }),

  write('POST /assets/:id/return', EDITS_ASSETS, {
    apply: (change, { params }) => returnAsset(change, params.id),
    answer: assetInPath,
  }),

  read('GET /people/:id', READS_PEOPLE, (call) => openPerson(call, call.params.id)),

  write('POST /people', EDITS_PEOPLE, {
    apply(change, { body }) {
      if (!visibleKinds(change.actor).includes(body.kind)) throw Problem.forbidden();
      return createPerson(change, body);
    },
    answer: openPerson,
  }),

  write('PATCH /people/:id', EDITS_PEOPLE, {
    async apply(change, { params, body }) {
      found(await findVisiblePerson(change, params.id), 'Person');
      await updatePerson(change, params.id, body);
    },
    answer: (call) => openPerson(call, call.params.id),
  }),
];
