import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SCORE_SOURCES, type ScoreSource } from "@shared/scores";

import { ChipGroup } from "../ChipGroup";

export function SourceChips(props: {
  value: ScoreSource;
  onChange: (source: ScoreSource) => void;
}): ReactElement {
  const { t } = useTranslation(["leaderboards", "common"]);
  const options = SCORE_SOURCES.map((source) => ({
    value: source,
    label: t(`common:sources.${source}`),
    icon: source,
  }));
  return <ChipGroup label={t("source")} options={options} {...props} />;
}
