import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Totals } from "@/domain/history/totals";

import { Outcome } from "./Outcome";
import { TotalsCard } from "./TotalsCard";
import { TransferLayout } from "./TransferLayout";

export function FinishedStep(props: { task: "import" | "restore"; totals: Totals }): ReactElement {
  const { task, totals } = props;
  const { t } = useTranslation("data");
  const navigation = useNavigation();
  const hasSessions = totals.sessionCount > 0;

  function openHistory(): void {
    navigation.navigate("Tabs", { screen: "History" }, { pop: true });
  }

  return (
    <TransferLayout
      task={task}
      action={{ label: t("transfer.openHistory"), onPress: openHistory }}
      closeLabel="done"
    >
      <Outcome
        icon="check"
        title={t(`transfer.finished.${task}`)}
        message={t(hasSessions ? "transfer.updated" : "transfer.upToDate")}
      >
        {hasSessions && <TotalsCard label={t("transfer.added")} totals={totals} />}
      </Outcome>
    </TransferLayout>
  );
}
