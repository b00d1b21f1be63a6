import Sqlite from 'better-sqlite3';
import { answerParent } from '../workers';
import type { SlowRead } from './slowRead';

await answerParent(({ file, sql, parameters }: SlowRead) => {
  const connection = new Sqlite(file, { readonly: true });
  const rows = connection.prepare(sql).all(parameters);
  connection.close();
  return rows;
});
