import { mapValues } from 'es-toolkit';
import { dependsOn } from './lanes';
import type { StoredItem } from './types';

const TEXT_FIELDS = ['body', 'description', 'note', 'subject'];

/** The codes of a draft that went out twice with different text. Its id belongs to the first. */
const ID_TAKEN = ['key_reused', 'already_exists'];

/** The words that can be edited, and their field. A new ticket's `text` also holds its subject and place. */
export function editableOf({ text, body = {} }: StoredItem): { field: string; words: string } | undefined {
  return TEXT_FIELDS.flatMap((field) => {
    const words = body[field];
    return typeof words === 'string' && words && text?.includes(words) ? { field, words } : [];
  })[0];
}

/** A parked item, ready to go again. It takes a new key, since the old key's refusal is on record. */
export function renewed(item: StoredItem, newId: () => string, text?: string): StoredItem {
  const { refusal, ...rest } = item;
  const next: StoredItem = { ...rest, key: newId(), body: item.body && { ...item.body } };
  if (!next.body || !refusal) return next;

  const editable = editableOf(item);
  if (editable && text !== undefined) {
    next.body[editable.field] = text;
    next.text = item.text?.replace(editable.words, () => text);
  }
  // Only a conflict shows the server's value, so only then has the user seen that version.
  if (refusal.code === 'conflict' && refusal.serverSide) next.body.seenVersion = refusal.serverSide.version;
  if (next.body.id && ID_TAKEN.includes(refusal.code)) next.body.id = newId();
  return next;
}

/**
 * What to store for a renewal, in order. When a record or message takes a new id, what was written with it follows:
 * left behind, a note's files would join the public reply that holds the old id.
 */
export function withFollowers(item: StoredItem, next: StoredItem, all: readonly StoredItem[]): StoredItem[] {
  const [from, to] = [String(item.body?.id), String(next.body?.id)];
  if (from === to) return [next];
  const swap = <Value>(value: Value) => (value === from ? to : value);
  const followers = all.filter((other) => other.position > item.position && dependsOn(other, item));
  return [...followers, next].map((each) => ({
    ...each,
    lane: swap(each.lane),
    link: each.link?.replace(from, to),
    params: each.params && mapValues(each.params, swap),
    body: each.body && mapValues(each.body, swap),
  }));
}
