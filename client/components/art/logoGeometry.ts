/** Two ski poles with their baskets, as round-capped strokes. The app icons use it too. */
export const LOGO_GEOMETRY = {
  viewBox: "0 0 32 32",
  path: "M17 2.5 4.5 29.5M3.6 20.6l7.2 3.3M28 2.5 15.5 29.5M14.6 20.6l7.2 3.3",
  strokeWidth: 3.2,
} as const;
