export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { xs: 4, control: 8, well: 12, row: 16, card: 24, full: 999 } as const;

export const size = {
  touch: 44,
  input: 52,
  addButton: 56,
  edge: 4,
  /** The widest that a form or an article gets. */
  readable: 720,
  dialog: 480,
  listPane: 368,
  uprightListPane: 312,
  sidebar: 208,
  rail: 68,
} as const;

export const motion = { quick: 120, normal: 200, slow: 320, pressedScale: 0.97 } as const;

export const shadows = {
  card: { boxShadow: '0 4px 12px rgba(11, 28, 48, 0.05)' },
  bar: { boxShadow: '0 -4px 12px rgba(11, 28, 48, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(11, 28, 48, 0.18)' },
} as const;
