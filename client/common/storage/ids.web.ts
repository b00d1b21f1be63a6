/** A random UUID, for client-made ids and idempotency keys. Pages served over plain HTTP lack `crypto.randomUUID`. */
export function newId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
    const [random = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (slot === 'x' ? random % 16 : 8 + (random % 4)).toString(16);
  });
}
