import type { ArticleFields } from '@schooldesk/contract/knowledge/schemas';
import { needlesOf, searchableWords } from '@schooldesk/contract/knowledge/search';
import type { Readings, TypedPart } from '@schooldesk/contract/words';
import { expressionBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables';

const eb = expressionBuilder<Tables, 'articles'>();

/** A reader never sees the address of a link or a picture, so a search does not either. */
const withoutAddresses = (markdown: string) => markdown.replace(/\]\([^\s()]*\)/g, ']');

export const searchColumnsOf = ({ title, tags, bodyMarkdown }: Omit<ArticleFields, 'published'>) => ({
  titleWords: searchableWords(title),
  allWords: searchableWords([title, ...tags.toSorted(), withoutAddresses(bodyMarkdown)].join(' ')),
});

/** Needles hold letters, digits and spaces only, so none acts as a wildcard. */
export function holdsAll(column: 'titleWords' | 'allWords', words: Readings[]) {
  const holds = (part: TypedPart) => eb.or(needlesOf(part).map((needle) => eb(column, 'like', `%${needle}%`)));
  return eb.and(words.map((readings) => eb.or(readings.map((parts) => eb.and(parts.map(holds))))));
}

export async function rebuildArticleSearch(db: Db): Promise<void> {
  for (const { id } of await db.selectFrom('articles').select('id').execute()) {
    const texts = db.selectFrom('articles').select(['title', 'bodyMarkdown']);
    const article = await texts.where('id', '=', id).executeTakeFirstOrThrow();
    const tags = await db.selectFrom('articleTags').select('tag').where('articleId', '=', id).execute();
    const columns = searchColumnsOf({ ...article, tags: tags.map(({ tag }) => tag) });
    await db.updateTable('articles').set(columns).where('id', '=', id).execute();
  }
}
