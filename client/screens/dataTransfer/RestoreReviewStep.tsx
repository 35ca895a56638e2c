import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { sumSessions } from "@/domain/history/totals";
import { formatInteger } from "@/format/numbers";
import { useAppStore } from "@/hooks/useAppStore";
import type { RestoreReview } from "@/stores/data/transfer";

import { SessionPreview } from "./SessionPreview";
import { TotalsCard } from "./TotalsCard";
import { TransferLayout } from "./TransferLayout";

export function RestoreReviewStep({ header, plan, newWorkouts }: RestoreReview): ReactElement {
  const { t } = useTranslation("data");
  const confirmRestore = useAppStore("data", (state) => state.confirmRestore);
  const [includesSettings, setIncludesSettings] = useState(true);
  const { sessions, replacedImports } = plan;
  const counts = [
    { key: "present", icon: "check", count: header.sessionCount - sessions.length },
    { key: "replaced", icon: "refresh-cw", count: [...replacedImports.values()].flat().length },
    { key: "workouts", icon: "repeat", count: newWorkouts.length },
  ] as const;

  return (
    <TransferLayout
      task="restore"
      action={{ label: t("restore.confirm"), onPress: () => confirmRestore({ includesSettings }) }}
      closeLabel="cancel"
    >
      <TotalsCard
        label={t(sessions.length > 0 ? "restore.label" : "restore.nothingLabel")}
        caption={t("restore.created", { day: format(header.createdAt, "d MMM yyyy") })}
        totals={sumSessions(sessions)}
      />
      <RowGroup>
        {counts
          .filter(({ count }) => count > 0)
          .map(({ key, icon, count }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`restore.${key}.title`)}
              subtitle={t(`restore.${key}.subtitle`)}
              value={formatInteger(count)}
            />
          ))}
        <SwitchRow
          icon="sliders"
          title={t("restore.settings.title")}
          subtitle={t("restore.settings.subtitle")}
          value={includesSettings}
          onValueChange={setIncludesSettings}
        />
      </RowGroup>
      <SessionPreview sessions={sessions} />
    </TransferLayout>
  );
}
