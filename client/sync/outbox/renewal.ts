import type { StoredItem } from './types';

const TEXT_FIELDS = ['body', 'description', 'note', 'subject'];

/** The codes of a draft that went out twice with different text. Its id belongs to the first. */
const ID_TAKEN = ['key_reused', 'already_exists'];

/** The field of the body that holds the item's text, if the text can be edited. */
export function textFieldOf({ text, body }: StoredItem): string | undefined {
  return text ? TEXT_FIELDS.find((name) => body?.[name] === text) : undefined;
}

/** A parked item, ready to go again. It takes a new key, since the old key's refusal is on record. */
export function renewed(item: StoredItem, newId: () => string, text?: string): StoredItem {
  const { refusal, ...rest } = item;
  const next: StoredItem = { ...rest, key: newId(), body: item.body && { ...item.body } };
  if (!next.body || !refusal) return next;

  const textField = textFieldOf(item);
  if (textField && text !== undefined) next.text = next.body[textField] = text;
  // Only a conflict shows the server's value, so only then has the user seen that version.
  if (refusal.code === 'conflict' && refusal.serverSide) next.body.seenVersion = refusal.serverSide.version;
  if (next.body.id && ID_TAKEN.includes(refusal.code)) next.body.id = newId();
  return next;
}
