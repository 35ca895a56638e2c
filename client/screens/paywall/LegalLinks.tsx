import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { useAppStore } from "@/hooks/useAppStore";

const TERMS_PARAGRAPHS = ["payment", "renewal", "ending"] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation(["pro", "common", "settings"]);
  const navigation = useNavigation();
  const openTermsPage = useAppStore("paywall", (state) => state.openTermsPage);
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  const closeTerms = (): void => setAreTermsOpen(false);

  return (
    <View style={styles.links}>
      <Button
        label={t("terms.link")}
        variant="text"
        size="small"
        onPress={() => setAreTermsOpen(true)}
      />
      <Button
        label={t("settings:privacy.title")}
        variant="text"
        size="small"
        onPress={() => navigation.navigate("Privacy")}
      />
      <BottomSheet visible={areTermsOpen} title={t("terms.title")} onClose={closeTerms}>
        {TERMS_PARAGRAPHS.map((paragraph) => (
          <AppText key={paragraph} color="textMuted">
            {t(`terms.${paragraph}`)}
          </AppText>
        ))}
        <Button
          label={t("terms.storeTerms")}
          icon="external-link"
          variant="outline"
          onPress={() => void openTermsPage()}
        />
        <Button label={t("common:actions.close")} variant="text" onPress={closeTerms} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", justifyContent: "center" },
});
