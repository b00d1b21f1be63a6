import { once } from 'node:events';
import Sqlite from 'better-sqlite3';
import type { SlowRead } from './slowRead';

const [{ file, sql, parameters }] = (await once(process, 'message')) as [SlowRead];
const connection = new Sqlite(file, { readonly: true });
const rows = connection.prepare(sql).all(parameters);
connection.close();
process.send?.(rows, () => process.disconnect());
