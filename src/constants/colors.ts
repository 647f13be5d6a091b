export const LIGHT_COLORS = {
  primary: '#0B4D64',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F0F5',
  accent: '#F59E0B',
  onAccent: '#0F172A',
  accentContainer: '#FEF3C7',
  onAccentContainer: '#92400E',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  success: '#047857',
  successContainer: '#D1FAE5',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  toast: '#0F172A',

  // The remaining tokens are the same in both themes.
  gradientStart: '#0B4D64',
  gradientEnd: '#002873',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#D5E1EC',
  onGradientAccent: '#FCD34D',
  gradientTile: 'rgba(255, 255, 255, 0.14)',
  gradientOrnament: 'rgba(255, 255, 255, 0.06)',
  badge: '#DC2626',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#6CC4E4',
  onPrimary: '#06222D',
  primaryContainer: '#16323F',
  accentContainer: '#3D2A0B',
  onAccentContainer: '#FCD34D',
  background: '#0F0F1A',
  surface: '#1E1E2E',
  surfaceVariant: '#2A2A3C',
  border: '#3A3A4C',
  text: '#E2E8F0',
  textSecondary: '#A3B0C2',
  success: '#6EE7B7',
  successContainer: '#0B3B2E',
  error: '#FCA5A5',
  onError: '#4C1519',
  errorContainer: '#4C1519',
  toast: '#3A3A4C',
};

/** Each has a contrast of at least 4.5:1 with white. */
export const AVATAR_COLORS = ['#0E6B8C', '#6D28D9', '#BE185D', '#047857', '#B45309', '#1D4ED8'];

/** Foreground and background pairs for tags and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'onAccentContainer', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  gradient: { foreground: 'onGradientAccent', background: 'gradientTile' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
