/** Two ski poles as round-capped strokes: shafts with baskets, then grips. The icons use it too. */
export const LOGO_GEOMETRY = {
  viewBox: "0 0 32 32",
  strokes: [
    { path: "M16.6 3 4.4 30M3.6 23.8l5.8 2.6M27.6 3 15.4 30M14.6 23.8l5.8 2.6", width: 2.3 },
    { path: "M16.6 3l-2.3 5.1M27.6 3l-2.3 5.1", width: 4 },
  ],
} as const;
