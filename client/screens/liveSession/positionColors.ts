import type { ColorToken } from "@/theme/palettes";

/** For the position against a ghost or a target pace. */
export const POSITION_COLORS = {
  ahead: "success",
  level: "textPrimary",
  behind: "danger",
} as const satisfies Record<string, ColorToken>;
