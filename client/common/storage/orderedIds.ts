import { newId } from './ids';

let lastOrdered = 0;

/** A version 7 UUID, which sorts after those that were made before it. */
export function newOrderedId(): string {
  lastOrdered = Math.max(Date.now(), lastOrdered + 1);
  const time = lastOrdered.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${newId().slice(15)}`;
}

export const isOrderedId = (id: string) => /^.{13}-7/.test(id);
