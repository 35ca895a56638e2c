import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShareButton } from "@/components/share/ShareButton";
import { buildRecordCard, type ShareCardContent } from "@/components/share/shareCardContent";
import { getPersonalBest } from "@/domain/personalBests/currentBests";
import { PERSONAL_BEST_KINDS, type PersonalBest } from "@/domain/personalBests/personalBest";
import { useAllSessions } from "@/hooks/useAllSessions";

/** Previews `best`, followed by the other bests of its source. */
export function ShareRecordButton({ best }: { best: PersonalBest }): ReactElement {
  const { t } = useTranslation("share");
  const sessions = useAllSessions() ?? [];

  function buildCards(): ShareCardContent[] {
    const otherBests = PERSONAL_BEST_KINDS.filter((kind) => kind !== best.kind).flatMap(
      (kind) => getPersonalBest(sessions, kind, best.source) ?? [],
    );
    return [best, ...otherBests].map((record) => buildRecordCard(record, sessions));
  }

  return <ShareButton label={t("open.record")} color="textMuted" buildCards={buildCards} />;
}
