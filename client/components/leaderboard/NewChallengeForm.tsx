import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RACE_DISTANCES_M, type RaceDistanceM } from "@/domain/session/session";
import { formatChallengeError } from "@/format/challenges";
import { formatMeters } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";
import { useServerMutation } from "@/hooks/useServerQueries";
import type { ScoreSource } from "@shared/scores";

import { SourceChips } from "./SourceChips";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { SegmentedControl } from "../SegmentedControl";

export interface ChallengeDefaults {
  distanceM?: RaceDistanceM;
  source?: ScoreSource;
}

/** Relies on its parent's gap. */
export function NewChallengeForm(props: {
  defaults: ChallengeDefaults;
  onCreated: (code: string) => void;
}): ReactElement {
  const { t } = useTranslation("challenges");
  const lastSource = useAppStore("history", (state) => state.sessions[0]?.source ?? "monitor");
  const [distanceM, setDistanceM] = useState(props.defaults.distanceM ?? 2000);
  const [source, setSource] = useState(props.defaults.source ?? lastSource);
  const [formId] = useState(useAppStore("leaderboard", (state) => state.createRequestId));
  // A retry after a lost response repeats the ID, and so creates no second challenge.
  const requestId = `${formId}-${distanceM}-${source}`;
  const creation = useServerMutation((queries) =>
    queries.createChallenge({ requestId, distanceM, source }),
  );

  return (
    <>
      <AppText color="textMuted">{t("create.message")}</AppText>
      <SegmentedControl
        label={t("create.distance")}
        options={RACE_DISTANCES_M.map((value) => ({ value, label: formatMeters(value) }))}
        value={distanceM}
        onChange={setDistanceM}
      />
      <SourceChips value={source} onChange={setSource} />
      {creation.isError && <Banner tone="error" message={formatChallengeError(creation.error)} />}
      <Button
        label={t("create.action")}
        loading={creation.isPending}
        onPress={() =>
          creation.mutate(undefined, { onSuccess: ({ code }) => props.onCreated(code) })
        }
      />
    </>
  );
}
