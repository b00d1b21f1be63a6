import type { ArticleFields } from '@schooldesk/contract/knowledge/schemas';
import type { Change, UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { removeFilesOf } from '../attachments';
import { audit } from '../audit';
import { whoSeesArticle } from './policy';
import { readArticle } from './queries';
import { searchColumnsOf } from './search';

const columnsOf = ({ now }: UserChange, fields: ArticleFields) => ({
  title: fields.title,
  bodyMarkdown: fields.bodyMarkdown,
  published: flag(fields.published),
  updatedAt: now,
  ...searchColumnsOf(fields),
});

async function setTags({ db }: UserChange, articleId: string, tags: string[]): Promise<void> {
  await db.deleteFrom('articleTags').where('articleId', '=', articleId).execute();
  if (tags.length > 0)
    await db
      .insertInto('articleTags')
      .values(tags.map((tag) => ({ articleId, tag })))
      .execute();
}

export async function addArticle(change: UserChange, { id = newId(), ...fields }: ArticleFields & { id?: string }) {
  const { db, workspaceId, actor } = change;
  await db
    .insertInto('articles')
    .values({ ...columnsOf(change, fields), id, workspaceId, authorId: actor.id, version: 1 })
    .execute();
  await setTags(change, id, fields.tags);
  change.touch({ topic: 'articles', id, ...whoSeesArticle(fields) });
  return id;
}

export async function editArticle(
  change: UserChange,
  id: string,
  { seenVersion, ...edits }: Partial<ArticleFields> & { seenVersion?: number },
) {
  const article = await readArticle(change, id);
  if (seenVersion !== undefined && seenVersion !== article.version) {
    throw Problem.conflict('conflict', 'Someone else has changed this article since you opened it.');
  }
  const fields = { ...article, ...edits };
  await change.db
    .updateTable('articles')
    .set({ ...columnsOf(change, fields), version: article.version + 1 })
    .where('id', '=', id)
    .execute();
  await setTags(change, id, fields.tags);
  if (article.published && !fields.published) change.touch({ topic: 'articles', id, withdrawn: true });
  change.touch({ topic: 'articles', id, ...whoSeesArticle(fields) });
  return id;
}

/** A draft may rest on a version that a restore has lost, which a later edit must not reach again. */
export async function skipLostVersions({ db, workspaceId }: Change, { skip }: { skip: number }): Promise<void> {
  await db
    .updateTable('articles')
    .set('version', (eb) => eb('version', '+', skip))
    .where('workspaceId', '=', workspaceId)
    .execute();
}

export async function deleteArticle(change: UserChange, id: string): Promise<void> {
  const article = await readArticle(change, id);
  await removeFilesOf(change, { parentType: 'article', parentId: id });
  await change.db.deleteFrom('articles').where('id', '=', id).execute();
  await audit(change, { action: 'article.deleted', recordId: id, summary: `Deleted the article ${article.title}` });
  change.touch({ topic: 'articles', id, withdrawn: true, ...whoSeesArticle(article) });
}
