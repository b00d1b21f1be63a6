/** On a phone, `KeyboardClearance` makes room for the keyboard. */
export const useVisibleViewport: () => void = () => undefined;
