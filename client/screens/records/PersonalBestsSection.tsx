import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/RowGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { findNewestRecord, getPersonalBest } from "@/domain/personalBests/currentBests";
import { PERSONAL_BEST_KINDS } from "@/domain/personalBests/personalBest";
import { SESSION_SOURCES, type Session, type SessionSource } from "@/domain/session/session";
import { useToday } from "@/hooks/useToday";

import { CompetitionSection } from "./CompetitionSection";
import { NewestRecordCard } from "./NewestRecordCard";
import { PersonalBestRow } from "./PersonalBestRow";
import { ProgressLink } from "./ProgressLink";

/** `sessions` is newest first. The source follows the last session until the athlete picks one. */
export function PersonalBestsSection({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation(["records", "common"]);
  const today = useToday();
  const [selectedSource, setSelectedSource] = useState<SessionSource | null>(null);
  const source = selectedSource ?? sessions[0]?.source ?? "monitor";
  const newestRecord = findNewestRecord(sessions, source);
  const otherKinds = PERSONAL_BEST_KINDS.filter((kind) => kind !== newestRecord?.best.kind);

  return (
    <>
      <SegmentedControl
        label={t("source")}
        options={SESSION_SOURCES.map((value) => ({ value, label: t(`common:sources.${value}`) }))}
        value={source}
        onChange={setSelectedSource}
      />
      {newestRecord && <NewestRecordCard record={newestRecord} today={today} />}
      <RowGroup>
        {otherKinds.map((kind) => (
          <PersonalBestRow
            key={kind}
            kind={kind}
            source={source}
            best={getPersonalBest(sessions, kind, source)}
            today={today}
          />
        ))}
      </RowGroup>
      {source === "watch" && (
        <AppText variant="small" color="textMuted" align="center">
          {t("watchNotice")}
        </AppText>
      )}
      <CompetitionSection source={source} leadingRow={<ProgressLink source={source} />} />
    </>
  );
}
