import type { TextStyle } from 'react-native';

export const colors = {
  background: '#121212',
  card: '#1e1e1e',
  raised: '#2a2a2c',
  border: '#333333',
  accent: '#4facfe',
  onAccent: '#06121f',
  text: '#ffffff',
  muted: '#a0a0a0',
  placeholder: '#808080',
  success: '#4cd964',
  warning: '#ffb340',
  danger: '#ff6b61',
  map: '#2b2d31',
  watchFace: '#000000',
  backdrop: '#000000a6',
} as const;

export const cueKindColors = {
  nutrition: '#ffb340',
  drink: '#5ee0f0',
  aid_station: '#4cd964',
  equipment: '#c79bff',
  hazard: '#ff6b61',
  note: '#f5e06e',
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, maxContentWidth: 640 } as const;

export const ANIMATION_DURATION_MS = 200;

export const typography = {
  display: {
    fontSize: 84,
    lineHeight: 92,
    fontWeight: '800',
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  figure: { fontSize: 17, lineHeight: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Appends an alpha channel to a `#rrggbb` color. `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
