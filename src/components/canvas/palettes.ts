import type { Swatch } from '../form/ColorSwatches';

export const INK_PALETTE: Swatch[] = [
  { name: 'black', color: '#000000' },
  { name: 'blue', color: '#1d4ed8' },
  { name: 'red', color: '#dc2626' },
  { name: 'green', color: '#15803d' },
  { name: 'orange', color: '#ea580c' },
  { name: 'purple', color: '#7e22ce' },
];

export const HIGHLIGHT_PALETTE: Swatch[] = [
  { name: 'yellow', color: '#ffe000' },
  { name: 'green', color: '#4ade80' },
  { name: 'blue', color: '#38bdf8' },
  { name: 'pink', color: '#ff7ac6' },
  { name: 'orange', color: '#ffa133' },
  { name: 'purple', color: '#c084fc' },
];
