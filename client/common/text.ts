/** "Room 12 · Ana Ruiz". Empty parts are left out. */
export const joinWithDots = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
