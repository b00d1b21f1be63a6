import { z } from 'zod';
import type { EndpointTable } from '../api';
import { clientMadeId, pageOf, pageQuery, queryFlag, text } from '../fields';
import { MAX_SEARCH_LENGTH } from './rules';
import { articleInput, articleSchema, articleSummarySchema } from './schemas';

const { tags, published } = articleInput.shape;

export const knowledgeEndpoints = {
  'GET /articles': {
    summary:
      'Articles, title matches first, then the last changed. Drafts are for editors. `brief` leaves out the text.',
    query: pageQuery.extend({
      q: text(MAX_SEARCH_LENGTH).optional(),
      tag: text(100).toLowerCase().optional(),
      brief: queryFlag,
    }),
    response: pageOf(articleSummarySchema),
  },
  'GET /article-tags': {
    summary: 'The tags of the articles that the user may read, by name',
    response: pageOf(z.object({ tag: z.string() })),
  },
  'GET /articles/:id': { summary: 'An article with its text and files', response: articleSchema },
  'POST /articles': {
    summary: 'Write an article, as a draft unless it says otherwise',
    body: articleInput.extend({ id: clientMadeId, tags: tags.default([]), published: published.default(false) }),
    response: articleSchema,
    creates: true,
  },
  'PATCH /articles/:id': {
    summary: "Change an article. With `seenVersion`, someone else's newer change answers 409.",
    body: articleInput.partial().extend({ seenVersion: z.int().optional() }),
    response: articleSchema,
  },
  'DELETE /articles/:id': { summary: 'Delete an article and its files' },
} satisfies EndpointTable;
