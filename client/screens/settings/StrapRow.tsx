import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useStrapReadingText } from "@/components/pairing/useStrapReadingText";
import { useAppStore } from "@/hooks/useAppStore";

import { PairedDeviceRow } from "./PairedDeviceRow";

export function StrapRow(): ReactElement {
  const { t } = useTranslation("strap");
  const navigation = useNavigation();
  const name = useAppStore("strap", (state) => state.pairedDevice?.name);
  const readingText = useStrapReadingText();

  if (name === undefined) {
    return (
      <ListRow
        icon="heart"
        title={t("pair")}
        subtitle={t("notPaired")}
        onPress={() => navigation.navigate("PairStrap")}
      />
    );
  }
  return <PairedDeviceRow kind="strap" icon="heart" name={name} subtitle={readingText} />;
}
