import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";

const TIPS = [
  { key: "wake", icon: "sun" },
  { key: "connect", icon: "bluetooth" },
  { key: "otherApps", icon: "smartphone" },
] as const;

export function ScanHelp(): ReactElement {
  const { t } = useTranslation("monitor");
  return (
    <RowGroup>
      {TIPS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`nothingFound.${key}Title`)}
          subtitle={t(`nothingFound.${key}Message`)}
        />
      ))}
    </RowGroup>
  );
}
