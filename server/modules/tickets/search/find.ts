import { union } from 'es-toolkit';
import type { WorkspaceIndex } from './documents';
import type { Search } from './engine';
import { searchEngines } from './engines';
import { findLongThreads } from './longThreads';
import { inKnownWords } from './vocabulary';

/** The highest matching ticket numbers below `before`, highest first. */
export async function findTickets(index: WorkspaceIndex, { match, before, take }: Search): Promise<number[]> {
  const { db, dialect, workspaceId } = index;
  const known = await inKnownWords(index, match);
  const short = known ? await searchEngines[dialect].find(db, workspaceId, { match: known, before, take }) : [];
  // Once the page is full, only a long thread above its last ticket could still get onto it.
  const long = await findLongThreads(index, match, { after: short[take - 1] ?? 0, before });
  return union(short, long)
    .sort((a, b) => b - a)
    .slice(0, take);
}
