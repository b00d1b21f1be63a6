import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { sql } from 'kysely';
import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    articles: Pick<Article, 'id' | 'title' | 'bodyMarkdown' | 'authorId' | 'version' | 'updatedAt'> & {
      workspaceId: string;
      published: Flag;
      /** What searches read: the terms of the title, and those of the title, tags and text. */
      titleWords: string;
      allWords: string;
    };
    articleTags: { articleId: string; tag: string };
  }
}

export const knowledgeMigrations: Migrations = {
  '0001_120_knowledge': async ({ db, text }) => {
    await db.schema
      .createTable('articles')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('title', text, required)
      .addColumn('authorId', text, belongsTo('users.id'))
      .addColumn('published', 'smallint', required)
      .addColumn('version', 'integer', required)
      .addColumn('updatedAt', text, required)
      .addColumn('titleWords', text, required)
      .addColumn('allWords', text, required)
      .addColumn('bodyMarkdown', text, required)
      .execute();
    await db.schema.createIndex('articlesByAge').on('articles').columns(['workspaceId', 'updatedAt', 'id']).execute();
    await db.schema
      .createTable('articleTags')
      .addColumn('articleId', text, deletedWith('articles.id'))
      .addColumn('tag', text, required)
      .addPrimaryKeyConstraint('articleTagsKey', ['articleId', 'tag'])
      .execute();
  },
  '0002_120_word_stems': async ({ db }) => {
    await sql`insert into meta select 'searchOutdated', 'yes'
      where exists (select 1 from tickets) or exists (select 1 from articles) on conflict do nothing`.execute(db);
  },
};
