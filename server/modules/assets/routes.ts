import { EDITS_ASSETS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { found, Problem } from '../../platform/problem';
import { findVisiblePerson } from '../people';
import { listCustody, type VisibleTickets } from './custodyHistory';
import { sendAssetIndex } from './deviceIndex';
import { assignAsset, returnAsset, undoReturn } from './holders';
import { listAssets, readAsset } from './queries';
import { createAsset, updateAsset } from './service';

type ById = Reading & { params: { id: string } };
const assetInPath = (call: ById) => readAsset(call, call.params.id);

export const assetRoutes = [
  read('GET /assets', READS_ASSETS, (call) => listAssets(call, call.query)),

  read('GET /asset-index', READS_ASSETS, sendAssetIndex),

  read('GET /assets/:id', READS_ASSETS, assetInPath),

  write('POST /assets', EDITS_ASSETS, { apply: (change, { body }) => createAsset(change, body), answer: readAsset }),

  write('PATCH /assets/:id', EDITS_ASSETS, {
    edits: { stored: assetInPath },
    apply: (change, { params, body }) => updateAsset(change, params.id, body),
    answer: assetInPath,
  }),

  write('POST /assets/:id/assign', EDITS_ASSETS, {
    async apply(change, { params, body }) {
      if (!(await findVisiblePerson(change, body.personId))) throw Problem.invalid('personId', 'Choose a person.');
      if (body.undoesReturn) await undoReturn(change, params.id, body.personId, body.statusBefore);
      else await assignAsset(change, params.id, body.personId);
    },
    answer: assetInPath,
    current: { as: 'GET /assets/:id', read: assetInPath },
  }),

  write('POST /assets/:id/return', EDITS_ASSETS, {
    apply: (change, { params }) => returnAsset(change, params.id),
    answer: assetInPath,
  }),
];

export const custodyRoutes = (visibleTickets: VisibleTickets) => [
  read('GET /assets/:id/custody', READS_ASSETS, async (call) =>
    listCustody(call, { assetId: (await assetInPath(call)).id }, visibleTickets),
  ),

  read('GET /people/:id/custody', READS_ASSETS, async (call) => {
    const person = found(await findVisiblePerson(call, call.params.id), 'Person');
    return listCustody(call, { personId: person.id }, visibleTickets);
  }),
];
