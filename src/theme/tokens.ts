export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radii = { tile: 12, input: 14, button: 16, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { chip: 34, touchTarget: 48, control: 52 } as const;

export const durationsMs = { short: 120, medium: 200, long: 320 } as const;

export const PRESSED_SCALE = 0.97;
export const DISABLED_OPACITY = 0.45;

/** Limits text scaling in bars that stay on screen, so that they leave room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;
