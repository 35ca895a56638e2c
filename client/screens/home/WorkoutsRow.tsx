import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";

export function WorkoutsRow(): ReactElement {
  const { t } = useTranslation("workouts");
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="bar-chart-2"
        title={t("title")}
        subtitle={t("homeSubtitle")}
        onPress={() => navigation.navigate("Workouts")}
      />
    </RowGroup>
  );
}
