import { useTranslation } from "react-i18next";

import { listOpenChallenges } from "@/domain/leaderboard/challenges";
import { useChallenges } from "@/hooks/useServerQueries";

/** "2 challenges running". Undefined without any, and while the number is unknown. */
export function useRunningChallengesText(): string | undefined {
  const { t } = useTranslation("challenges");
  const count = listOpenChallenges(useChallenges().data?.body.challenges ?? []).length;
  return count > 0 ? t("running", { count }) : undefined;
}
