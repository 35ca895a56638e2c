import type { ReactElement } from "react";

import { Logo } from "@/components/art/Logo";
import { HealthBanner } from "@/components/health/HealthBanner";
import { Screen } from "@/components/Screen";
import { TodayRings } from "@/components/session/TodayRings";
import { WatchProblemBanner } from "@/components/watch/WatchProblemBanner";

import { PendingReviewCard } from "./PendingReviewCard";
import { RecentTraining } from "./RecentTraining";
import { StartCard } from "./StartCard";
import { StorageProblemBanner } from "./StorageProblemBanner";

export function HomeScreen(): ReactElement {
  return (
    <Screen headerCenter={<Logo />} testID="home-screen">
      <StorageProblemBanner />
      <WatchProblemBanner />
      <PendingReviewCard />
      <StartCard />
      <HealthBanner />
      <TodayRings />
      <RecentTraining />
    </Screen>
  );
}
