import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";

import { Banner } from "../Banner";

/** Reports a message or recording from the watch that could not be read. */
export function WatchProblemBanner(): ReactElement | null {
  const { t } = useTranslation("watch");
  const problem = useAppStore("watch", (state) => state.problem);
  const dismissProblem = useAppStore("watch", (state) => state.dismissProblem);
  if (problem === null) return null;
  return (
    <Banner
      tone="warning"
      icon="watch"
      title={t(`problem.${problem}.title`)}
      message={t(`problem.${problem}.message`)}
      onDismiss={dismissProblem}
    />
  );
}
