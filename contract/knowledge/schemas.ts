import { z } from 'zod';
import { attachmentSchema } from '../attachments/schemas';
import { id, instant, requiredText } from '../fields';

export const articleSchema = z.object({
  id,
  title: z.string(),
  bodyMarkdown: z.string(),
  tags: z.array(z.string()),
  authorId: id,
  authorName: z.string(),
  published: z.boolean(),
  version: z.number(),
  updatedAt: instant,
  attachments: z.array(attachmentSchema),
});
export type Article = z.infer<typeof articleSchema>;

export const articleSummarySchema = articleSchema.omit({ attachments: true }).partial({ bodyMarkdown: true });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

const MAX_TAGS = 10;
const MAX_TAG_LENGTH = 40;

const tags = z
  .array(z.string().trim().toLowerCase())
  .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags.`)
  .refine((list) => list.every((tag) => tag.length <= MAX_TAG_LENGTH), `Keep each tag to ${MAX_TAG_LENGTH} characters.`)
  .refine((list) => list.every((tag) => !tag.includes(',')), 'A tag cannot hold a comma.')
  .transform((list) => [...new Set(list.filter(Boolean))]);

export const articleInput = z.object({
  title: requiredText(200, 'Give the article a title.'),
  // Not trimmed, because leading spaces mean something in Markdown.
  bodyMarkdown: z.string('Enter text.').max(50_000, 'Use at most 50,000 characters.'),
  tags,
  published: z.boolean(),
});
export type ArticleFields = z.output<typeof articleInput>;

/** The editor holds the tags as one line, with commas between them. */
export const articleForm = articleInput.extend({
  tags: z
    .string()
    .transform((line) => line.split(',').filter((tag) => tag.trim()))
    .pipe(tags),
});
