/** Something that the person at the terminal can put right. It is printed as one line, without a stack. */
export class OperatorError extends Error {}

export const reason = (error: unknown) => (error instanceof Error ? error.message || error.name : String(error));
