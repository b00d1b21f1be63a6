import { SEND_CHORD, type Shortcuts } from '@/common/keyboard';

/** Every shortcut, by what it does. The bindings and the list that ? shows are both made from these. */
export const LIST_KEYS = {
  next: 'j',
  previous: 'k',
  open: 'Enter',
  search: '/',
  queue: 'q',
  create: 'c',
  mark: 'x',
  leave: 'Escape',
  help: '?',
} as const;

/** A screen reader announces the table as a grid, where arrows are expected to move. */
export const TABLE_KEYS = { next: 'ArrowDown', previous: 'ArrowUp' } as const;

export const TICKET_KEYS = {
  reply: 'r',
  note: 'n',
  pickSavedReply: 'i',
  pickAssignee: 'a',
  pickStatus: 's',
  pickPriority: 'p',
  toggleTimer: 't',
  send: SEND_CHORD,
} as const;

export const PANE_KEYS = { pin: 'v', switchPane: 'w' } as const;

export const BULK_KEYS = { assign: 'a', priority: 'p', move: 'm', duplicate: 'd', reply: 'r', resolve: 'e' } as const;

export const namesOf = <Name extends string>(keys: Record<Name, string>) => Object.keys(keys) as Name[];

export function bindKeys<Name extends string>(
  keys: Record<Name, string>,
  actionOf: (name: Name) => Shortcuts[string],
): Shortcuts {
  return Object.fromEntries(namesOf(keys).map((name) => [keys[name], actionOf(name)]));
}
