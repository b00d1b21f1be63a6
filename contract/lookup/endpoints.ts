import type { EndpointTable } from '../api';
import { pageOf, pageQuery } from '../fields';
import {
  assetEditInput,
  assetIndexQuery,
  assignmentInput,
  newAssetInput,
  newPersonInput,
  personEditInput,
  searchQuery,
} from './inputs';
import { assetIndexSchema, assetSchema, personDetailSchema, searchResultSchema } from './schemas';

export const lookupEndpoints = {
  'GET /search': {
    summary: 'Find assets and people, best match first',
    query: searchQuery,
    response: searchResultSchema,
  },
  'GET /assets': { summary: 'All assets, by tag', query: pageQuery, response: pageOf(assetSchema) },
  'GET /asset-index': {
    summary: 'The assets that are not retired, in the compact form that devices keep',
    query: assetIndexQuery,
    response: assetIndexSchema,
  },
  'POST /assets': { summary: 'Add an asset', body: newAssetInput, response: assetSchema, creates: true },
  'GET /assets/:id': { summary: 'An asset', response: assetSchema },
  'PATCH /assets/:id': { summary: 'Edit an asset', body: assetEditInput, response: assetSchema },
  'POST /assets/:id/assign': { summary: 'Hand an asset to a person', body: assignmentInput, response: assetSchema },
  'POST /assets/:id/return': { summary: 'Take an asset back', response: assetSchema },
  'POST /people': { summary: 'Add a person', body: newPersonInput, response: personDetailSchema, creates: true },
  'GET /people/:id': {
    summary: 'A person and their assets. Opening a student is audited.',
    response: personDetailSchema,
  },
  'PATCH /people/:id': { summary: 'Edit a person', body: personEditInput, response: personDetailSchema },
} satisfies EndpointTable;
