import path from 'node:path';
import { z } from 'zod';

export const manifestSchema = z.object({
  product: z.literal('schooldesk'),
  createdAt: z.string(),
  /** The migrations that had run, which fix the shape of the rows. */
  migrations: z.array(z.string()),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.number()),
  fileCount: z.number(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** A backup is a gzipped tar of these entries. Each table is a file with one JSON row a line. */
export const ARCHIVE = { manifest: 'manifest.json', secret: 'secret.key', tables: 'tables', files: 'files' };

export const tableFile = (folder: string, table: string) => path.join(folder, ARCHIVE.tables, `${table}.jsonl`);
