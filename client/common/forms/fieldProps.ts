/** For addresses, IDs and claim names, which a keyboard must not improve. */
export const exactText = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
