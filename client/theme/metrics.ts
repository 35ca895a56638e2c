export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { bar: 8, tile: 12, card: 20, sheet: 28, capsule: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  header: 52,
  pill: 30,
  iconTile: 40,
  row: 60,
  /** Keeps a sheet or toast readable on a wide display. */
  maxOverlayWidth: 480,
} as const;

export const controlHeights = { small: 44, medium: 52, large: 56 } as const;

export const iconSizes = { small: 14, medium: 18, large: 22, hero: 40 } as const;

export const durationsMs = { short: 180, medium: 260, long: 700 } as const;
