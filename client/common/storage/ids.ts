import { randomUUID } from 'expo-crypto';

/** A random UUID, for client-made ids and idempotency keys. */
export const newId = (): string => randomUUID();
