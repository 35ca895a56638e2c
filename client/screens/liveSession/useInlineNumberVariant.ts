import { useFontScale } from "@/hooks/useFontScale";
import type { NumberVariant } from "@/theme/typography";

/** For numbers that share one line, which holds only the smaller variant with enlarged text. */
export function useInlineNumberVariant(): NumberVariant {
  return useFontScale() > 1 ? "numberSmall" : "numberMedium";
}
