import { foldText } from '@schooldesk/contract/text';

type User = { id: string; name: string; email: string };

/** A second line for a list of users, which only those who share a name need. */
export const emailIfNamesake = ({ id, name, email }: User, users: readonly User[]) =>
  users.some((other) => other.id !== id && foldText(other.name) === foldText(name)) ? email : undefined;
