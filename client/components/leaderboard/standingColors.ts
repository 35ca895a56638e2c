import type { ChallengeStanding } from "@/domain/leaderboard/challenges";
import type { ColorToken } from "@/theme/palettes";

export const STANDING_COLORS: Record<ChallengeStanding, ColorToken> = {
  noOpponent: "textPrimary",
  noTimes: "textPrimary",
  ahead: "success",
  behind: "accentText",
  level: "textPrimary",
  won: "personalBest",
  lost: "textPrimary",
  tied: "textPrimary",
  expired: "textMuted",
};
