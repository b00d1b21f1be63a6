import type { Access } from '../permissions';

export const READS_ARTICLES: Access = { module: 'knowledge', permission: ['knowledge.read', 'knowledge.edit'] };
export const EDITS_ARTICLES: Access = { module: 'knowledge', permission: 'knowledge.edit' };

export const MAX_SEARCH_LENGTH = 200;

/** Any other scheme could run script or open another app. */
export const isSafeLink = (url: string) => /^(https?:\/\/|mailto:)/i.test(url);
