import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useStrapReadingText } from "@/components/pairing/useStrapReadingText";

/** Lets the athlete check that the paired strap is their own, and that it has contact. */
export function StrapReading(): ReactElement {
  const { t } = useTranslation(["strap", "live"]);
  return (
    <ListRow
      leading={<IconTile icon="activity" color="heartRate" />}
      title={t("live:metrics.heartRate")}
      subtitle={useStrapReadingText()}
    />
  );
}
