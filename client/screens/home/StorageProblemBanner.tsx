import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useAppStore } from "@/hooks/useAppStore";

export function StorageProblemBanner(): ReactElement | null {
  const { t } = useTranslation("storage");
  const problem = useAppStore("storageProblem", (state) => state.problems[0]);
  const dismissProblem = useAppStore("storageProblem", (state) => state.dismissProblem);
  if (problem === undefined) return null;

  return (
    <Banner
      tone={problem === "writeFailed" ? "error" : "warning"}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      onDismiss={() => dismissProblem(problem)}
    />
  );
}
