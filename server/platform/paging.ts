import type { Page } from '@schooldesk/contract/api';
import type { z } from 'zod';
import { flawInInput } from './http/inputGuard';
import { Problem } from './problem';

/** The position inside a cursor, checked against the shape that the list's order gives it. */
export function readCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (!cursor) return undefined;
  try {
    const position = shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    if (!flawInInput(position)) return position;
  } catch {
    // Refused below, like any other cursor that this list did not give out.
  }
  throw Problem.invalid('cursor', 'This cursor is not from this list. Start again without one.');
}

/** Takes the rows of a query for `limit + 1`; the extra one shows that there is more. */
export function toPage<Item>(rows: Item[], limit: number, positionOf: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}
