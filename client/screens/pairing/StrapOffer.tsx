import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useAppStore } from "@/hooks/useAppStore";

/** Leads from Pair Monitor to Pair Strap, once there is a monitor and while there is no strap. */
export function StrapOffer(): ReactElement | null {
  const { t } = useTranslation("strap");
  const navigation = useNavigation();
  const hasMonitor = useAppStore("monitor", (state) => state.pairedDevice !== null);
  const hasStrap = useAppStore("strap", (state) => state.pairedDevice !== null);
  if (!hasMonitor || hasStrap) return null;

  return (
    <RowGroup>
      <ListRow
        icon="heart"
        title={t("pair")}
        subtitle={t("offer")}
        onPress={() => navigation.dispatch(StackActions.replace("PairStrap"))}
      />
    </RowGroup>
  );
}
