import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";

import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";

/** What the app writes to the health store and reads from it. */
export function HealthUses(): ReactElement {
  const { t } = useTranslation("health");
  const provider = useAppStore("health", (state) => state.provider);
  return (
    <RowGroup>
      <ListRow icon="upload" title={t("uses.writeTitle")} subtitle={t(`uses.write.${provider}`)} />
      <ListRow icon="activity" title={t("uses.readTitle")} subtitle={t(`uses.read.${provider}`)} />
    </RowGroup>
  );
}
