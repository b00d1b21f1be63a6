import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { digestOf, type FormerMessage, minuteOf } from '../../tickets';

/** The start of a text, without half of a character at its end. */
export const startOf = (text: string, length: number) => text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');

/** An old desk may hold longer texts than this one takes, so they come in as several messages. */
export function piecesOf(text: string): string[] {
  const pieces = [];
  for (let at = 0; at < text.length; at += pieces.at(-1)!.length)
    pieces.push(startOf(text.slice(at), TICKET_LIMITS.body));
  return pieces;
}

/** `writer` is the author as the file has them, which stays the same whoever they are found to be. */
export const messagesOf = (pieces: string[], writer: string, message: Omit<FormerMessage, 'digest' | 'body'>) =>
  pieces.map((body, at): FormerMessage => ({
    ...message,
    body,
    digest: digestOf(writer, minuteOf(message.createdAt), body, at),
  }));

/** A thread is shown by time alone, so messages of one moment are set apart, in the order of their file. */
export function inThreadOrder(messages: FormerMessage[]): FormerMessage[] {
  let latest = -Infinity;
  return messages
    .toSorted((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((message) => {
      const time = Date.parse(message.createdAt);
      latest = Math.max(time, latest + 1);
      return latest === time ? message : { ...message, createdAt: new Date(latest).toISOString() };
    });
}
