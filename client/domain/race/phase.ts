import type { Race } from "./ghost";
import { FINAL_STRETCH_M, type Standing } from "./standing";

export type RacePhase = "racing" | "ghostFinished" | "finalStretch";

export function getRacePhase({ distanceM }: Race, { remainingM, ghostM }: Standing): RacePhase {
  if (remainingM <= FINAL_STRETCH_M) return "finalStretch";
  return ghostM === distanceM ? "ghostFinished" : "racing";
}
