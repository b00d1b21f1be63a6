import type { EndpointTable } from '../api';
import { pageOf, pageQuery, seenFields } from '../fields';
import { assetEditInput, assetIndexQuery, assetListQuery, assignmentInput, newAssetInput } from './inputs';
import { assetIndexSchema, assetSchema, custodySchema } from './schemas';

const custodyList = { query: pageQuery, response: pageOf(custodySchema) };

export const assetEndpoints = {
  'GET /assets': { summary: 'Assets, by tag', query: assetListQuery, response: pageOf(assetSchema) },
  'GET /asset-index': {
    summary: 'The assets that are not retired, in the compact form that devices keep',
    query: assetIndexQuery,
    response: assetIndexSchema,
  },
  'POST /assets': { summary: 'Add an asset', body: newAssetInput, response: assetSchema, creates: true },
  'GET /assets/:id': { summary: 'An asset', response: assetSchema },
  'PATCH /assets/:id': { summary: 'Edit an asset', body: assetEditInput.extend(seenFields), response: assetSchema },
  'POST /assets/:id/assign': { summary: 'Hand an asset to a person', body: assignmentInput, response: assetSchema },
  'POST /assets/:id/return': { summary: 'Take an asset back', response: assetSchema },
  'GET /assets/:id/custody': { summary: 'Who has held an asset, newest first', ...custodyList },
  'GET /people/:id/custody': { summary: 'What a person has held, newest first', ...custodyList },
} satisfies EndpointTable;
