import type { Standing } from "@/domain/race/standing";
import { useAppStore } from "@/hooks/useAppStore";

/** Selects a primitive from the standing. Returns null when there is no race. */
export function useStanding<Value extends string | number | boolean>(
  selectValue: (standing: Standing) => Value,
): Value | null {
  return useAppStore("race", ({ standing }) => standing && selectValue(standing));
}
