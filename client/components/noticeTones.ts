import type { ColorToken } from "@/theme/palettes";

import type { IconName } from "./Icon";

/** The icon and colour of a banner or toast. */
export const NOTICE_TONES = {
  info: { icon: "info", color: "strokeRate" },
  success: { icon: "check-circle", color: "success" },
  warning: { icon: "alert-triangle", color: "personalBest" },
  error: { icon: "alert-circle", color: "danger" },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

export type NoticeTone = keyof typeof NOTICE_TONES;
