import type { Dialect } from '../../../platform/database/tables';
import type { SearchEngine } from './engine';
import { postgresSearch } from './postgres';
import { sqliteSearch } from './sqlite';

export const searchEngines: Record<Dialect, SearchEngine> = { sqlite: sqliteSearch, postgres: postgresSearch };
