export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, section: 48 } as const;

export const RADII = { small: 8, control: 14, card: 20, sheet: 28, header: 32, pill: 999 } as const;

export const BOX_SHADOWS = {
  card: '0 1px 4px rgba(15, 23, 42, 0.08)',
  floating: '0 6px 18px rgba(15, 23, 42, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const FLOATING_BUTTON_SIZE = 56;
