import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAppStore } from "@/hooks/useAppStore";
import { useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";

const ICONS = { fit: "activity", csv: "grid", history: "grid" } satisfies Record<string, IconName>;

/** A row that opens the share sheet, with a spinner while its file is written. */
export function ExportRow(props: { kind: keyof typeof ICONS; onPress: () => void }): ReactElement {
  const { kind, onPress } = props;
  const { t } = useTranslation("data");
  const { colors } = useTheme();
  const isBusy = useAppStore("data", (state) => state.activeExport === kind);
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`export.${kind}.title`)}
      subtitle={t(`export.${kind}.subtitle`)}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textSubtle} />
        ) : (
          <Icon name="share" color="textSubtle" />
        )
      }
      hasChevron={false}
      aria-busy={isBusy}
      onPress={onPress}
    />
  );
}
