export type Tone = 'indigo' | 'violet' | 'blue' | 'amber' | 'green' | 'red' | 'grey';

/** `text` reads on `tint`. `solid` is for edges, badges and icons, and reads on any surface. */
export type ToneColors = { text: string; tint: string; solid: string };

export const lightColors = {
  page: '#f8f9ff',
  card: '#ffffff',
  well: '#eff4ff',
  divider: '#dce9ff',
  border: '#767586',
  text: '#0b1c30',
  secondary: '#464554',
  placeholder: '#646373',
  action: '#4648d4',
  actionTint: '#ebebfc',
  activeTab: '#6b38d4',
  danger: '#ba1a1a',
  /** Text and icons on `action`, `activeTab` and any tone's `solid`. */
  onSolid: '#ffffff',
  hover: 'rgba(70, 72, 212, 0.07)',
  scrim: 'rgba(11, 28, 48, 0.4)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0c1220',
  card: '#171f33',
  well: '#212b44',
  divider: '#2d3955',
  border: '#8c91a8',
  text: '#e9eefc',
  secondary: '#b9bfd4',
  placeholder: '#9da3ba',
  action: '#a9abff',
  actionTint: '#282c5c',
  activeTab: '#c6adff',
  danger: '#ff9d94',
  onSolid: '#11123d',
  hover: 'rgba(169, 171, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const lightTones: Record<Tone, ToneColors> = {
  indigo: { text: '#2f2ebe', tint: '#e1e0ff', solid: '#4648d4' },
  violet: { text: '#5516be', tint: '#e9ddff', solid: '#6b38d4' },
  blue: { text: '#004c6e', tint: '#d5eeff', solid: '#006591' },
  amber: { text: '#7a4a00', tint: '#ffefd1', solid: '#8f5200' },
  green: { text: '#146c2e', tint: '#d9f5e0', solid: '#146c2e' },
  red: { text: '#93000a', tint: '#ffdad6', solid: '#ba1a1a' },
  grey: { text: '#464554', tint: '#e5eeff', solid: '#646373' },
};

export const darkTones: Record<Tone, ToneColors> = {
  indigo: { text: '#d3d3ff', tint: '#30337a', solid: '#a9abff' },
  violet: { text: '#e2d3ff', tint: '#432a7a', solid: '#c6adff' },
  blue: { text: '#b5e1ff', tint: '#0f3d57', solid: '#7cc8f5' },
  amber: { text: '#ffdca1', tint: '#44300c', solid: '#f2b95c' },
  green: { text: '#b0eebf', tint: '#153f24', solid: '#78d693' },
  red: { text: '#ffd2cd', tint: '#5c1b1c', solid: '#ff9d94' },
  grey: { text: '#ccd2e5', tint: '#2d3955', solid: '#9da3ba' },
};
