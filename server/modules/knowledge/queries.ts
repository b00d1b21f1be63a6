import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { readSearch } from '@schooldesk/contract/words';
import { expressionBuilder } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import type { Db, Flag, Tables } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { listAttachments } from '../attachments';
import { visibleArticles } from './policy';
import { holdsAll } from './search';

const eb = expressionBuilder<Tables, 'articles'>();

const selectSummaries = (reading: Reading) =>
  visibleArticles(reading)
    .innerJoin('users', 'users.id', 'articles.authorId')
    .select([
      'articles.id',
      'title',
      'authorId',
      'users.name as authorName',
      'published',
      'articles.version',
      'articles.updatedAt',
    ]);

async function withTags<Row extends { id: string; published: Flag }>(db: Db, rows: Row[]) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const tags = await db.selectFrom('articleTags').selectAll().where('articleId', 'in', ids).orderBy('tag').execute();
  return rows.map(({ published, ...row }) => ({
    ...row,
    published: Boolean(published),
    tags: tags.filter(({ articleId }) => articleId === row.id).map(({ tag }) => tag),
  }));
}

export async function listArticles(
  reading: Reading,
  query: { q?: string; tag?: string; brief?: boolean; cursor?: string; limit: number },
) {
  const { q = '', tag, brief, cursor, limit } = query;
  const words = readSearch(q);
  const before = readCursor(cursor, z.tuple([z.literal([0, 1]), z.string(), z.string()]));
  const inTitle = eb.case().when(holdsAll('titleWords', words)).then(eb.lit(1)).else(eb.lit(0)).end();

  let articles = selectSummaries(reading)
    .select(inTitle.as('inTitle'))
    .$if(!brief, (all) => all.select('bodyMarkdown'))
    .where(holdsAll('allWords', words));
  if (tag)
    articles = articles.where(
      'articles.id',
      'in',
      eb.selectFrom('articleTags').select('articleId').where('tag', '=', tag),
    );
  if (before)
    articles = articles.where(eb(eb.refTuple(inTitle, 'articles.updatedAt', 'articles.id'), '<', eb.tuple(...before)));
  const rows = await articles
    .orderBy('inTitle', 'desc')
    .orderBy('articles.updatedAt', 'desc')
    .orderBy('articles.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(await withTags(reading.db, rows), limit, (row) => [row.inTitle, row.updatedAt, row.id]);
}

export async function listTags(reading: Reading) {
  const items = await visibleArticles(reading)
    .innerJoin('articleTags', 'articleTags.articleId', 'articles.id')
    .select('tag')
    .distinct()
    .orderBy('tag')
    .execute();
  return { items, nextCursor: null };
}

export async function readArticle(reading: Reading, id: string): Promise<Article> {
  const rows = await selectSummaries(reading).select('bodyMarkdown').where('articles.id', '=', id).execute();
  const [article] = await withTags(reading.db, rows);
  return {
    ...found(article, 'Article'),
    attachments: await listAttachments(reading.db, { type: 'article', id, withInternal: false }),
  };
}
