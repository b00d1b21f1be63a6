import type { School } from '@schooldesk/contract/schools/schemas';

export interface Choices<Entry> {
  /** False until the desk has set up enough of them to choose from. Screens then show nothing of them. */
  inUse: boolean;
  active: Entry[];
  /** Names a retired one too. Undefined while they are not in use. */
  nameOf: (id: string | null | undefined) => string | undefined;
}

export function choicesFrom<Entry extends School>(fewest: number, entries: readonly Entry[] = []): Choices<Entry> {
  const active = entries.filter(({ retired }) => !retired);
  const inUse = active.length >= fewest;
  const names = new Map(inUse ? entries.map(({ id, name }) => [id, name]) : []);
  return { inUse, active, nameOf: (id) => names.get(id ?? '') };
}
