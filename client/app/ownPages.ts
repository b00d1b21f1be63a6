/** A phone keeps no history beyond the navigator's, which starts afresh for each account. */
export const notePage: (path: string, scope: string | null) => void = () => undefined;

export const guardHistory: () => void = () => undefined;
