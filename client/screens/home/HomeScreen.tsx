import type { ReactElement } from "react";

import { Logo } from "@/components/art/Logo";
import { GoalRingsCard } from "@/components/GoalRingsCard";
import { Screen } from "@/components/Screen";
import { useDailyGoalProgress } from "@/hooks/useDailyGoalProgress";

import { PendingReviewCard } from "./PendingReviewCard";
import { RecentTraining } from "./RecentTraining";
import { StartCard } from "./StartCard";
import { StorageProblemBanner } from "./StorageProblemBanner";

export function HomeScreen(): ReactElement {
  const goalProgress = useDailyGoalProgress();
  return (
    <Screen headerCenter={<Logo />} testID="home-screen">
      <StorageProblemBanner />
      <PendingReviewCard />
      <StartCard />
      <GoalRingsCard progress={goalProgress} />
      <RecentTraining />
    </Screen>
  );
}
