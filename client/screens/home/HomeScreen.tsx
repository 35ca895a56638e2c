import type { ReactElement } from "react";

import { Logo } from "@/components/art/Logo";
import { GoalRingsCard } from "@/components/GoalRingsCard";
import { HealthBanner } from "@/components/health/HealthBanner";
import { Screen } from "@/components/Screen";
import { WatchProblemBanner } from "@/components/watch/WatchProblemBanner";
import { getDayTotals } from "@/domain/history/totals";
import { useAppStore } from "@/hooks/useAppStore";
import { useDailyGoalProgress } from "@/hooks/useDailyGoalProgress";
import { useToday } from "@/hooks/useToday";

import { PendingReviewCard } from "./PendingReviewCard";
import { RecentTraining } from "./RecentTraining";
import { StartCard } from "./StartCard";
import { StorageProblemBanner } from "./StorageProblemBanner";
import { WorkoutsRow } from "./WorkoutsRow";

export function HomeScreen(): ReactElement {
  const goalProgress = useDailyGoalProgress();
  const sessions = useAppStore("history", (state) => state.sessions);
  const { distanceEstimated } = getDayTotals(sessions, useToday());
  return (
    <Screen headerCenter={<Logo />} testID="home-screen">
      <StorageProblemBanner />
      <WatchProblemBanner />
      <PendingReviewCard />
      <StartCard />
      <HealthBanner />
      <GoalRingsCard progress={goalProgress} isDistanceEstimated={distanceEstimated} />
      <WorkoutsRow />
      <RecentTraining />
    </Screen>
  );
}
