import { uniq } from 'es-toolkit/array';
import type { Access } from '../permissions';
import { foldedWords } from '../text';

export const READS_ARTICLES: Access = { module: 'knowledge', permission: ['knowledge.read', 'knowledge.edit'] };
export const EDITS_ARTICLES: Access = { module: 'knowledge', permission: 'knowledge.edit' };

export const MAX_SEARCH_LENGTH = 200;

/** What a search reads. Words stand both apart and joined, so that "wifi" finds "Wi-Fi" and "wont" finds "won't". */
export const searchableWords = (text: string) => uniq(foldedWords(`${text} ${text.replace(/['’-]/g, '')}`)).join(' ');

/** Any other scheme could run script or open another app. */
export const isSafeLink = (url: string) => /^(https?:\/\/|mailto:)/i.test(url);
