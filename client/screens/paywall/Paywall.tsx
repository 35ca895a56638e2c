import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LoadingState } from "@/components/LoadingState";
import type { NoticeTone } from "@/components/noticeTones";
import { Screen } from "@/components/Screen";
import type { Plan } from "@/domain/entitlement/plans";
import { useAppStore } from "@/hooks/useAppStore";
import { useFontScale } from "@/hooks/useFontScale";
import { useMeasuredHeight } from "@/hooks/useMeasuredHeight";
import type { PaywallNotice } from "@/stores/pro/paywallStore";
import { spacing } from "@/theme/metrics";

import { FeatureOverview } from "./FeatureOverview";
import { LegalLinks } from "./LegalLinks";
import { PlanOption } from "./PlanOption";

const NOTICE_TONES: Record<PaywallNotice, NoticeTone> = {
  pending: "info",
  cancelled: "info",
  failed: "error",
  notActive: "warning",
  nothingToRestore: "warning",
  restoreFailed: "error",
};

/** At the default text size. On a shorter screen the chart would push the prices out of view. */
const MIN_HEIGHT_WITH_CHART = 780;

export function Paywall(): ReactElement {
  const { t } = useTranslation(["pro", "common"]);
  const navigation = useNavigation();
  const paywall = useAppStore("paywall", (state) => state);
  const { status, products, runningOperation, notice, loadProducts, resetPaywall } = paywall;
  const [selectedPlan, setSelectedPlan] = useState<Plan>("yearly");
  const [height, measureHeight] = useMeasuredHeight();
  const canFitChart = height / useFontScale() >= MIN_HEIGHT_WITH_CHART;
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  const hasProblem = status === "offline" || status === "unavailable";

  useFocusEffect(
    useCallback(() => {
      void loadProducts();
      return resetPaywall;
    }, [loadProducts, resetPaywall]),
  );

  const footer = (
    <>
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          icon={notice === "pending" ? "clock" : undefined}
          title={t(`notices.${notice}.title`)}
          message={t(`notices.${notice}.message`)}
        />
      )}
      <Button
        label={t("subscribe")}
        variant="accent"
        size="large"
        disabled={!selectedProduct || runningOperation === "restore"}
        loading={runningOperation === "purchase"}
        onPress={() => selectedProduct && void paywall.purchase(selectedProduct.id)}
      />
      <Button
        label={t("restore")}
        variant="text"
        size="small"
        disabled={status === "offline" || runningOperation === "purchase"}
        loading={runningOperation === "restore"}
        onPress={() => void paywall.restore()}
      />
    </>
  );

  return (
    <View onLayout={measureHeight} style={styles.fill}>
      <Screen
        headerCenter={
          <AppText role="heading" variant="title">
            {t("name")}
          </AppText>
        }
        onClose={navigation.goBack}
        footer={footer}
        contentStyle={styles.content}
        testID="paywall"
      >
        <FeatureOverview hasChart={canFitChart && notice === null} />
        {!hasProblem && !selectedProduct && <LoadingState label={t("loading")} />}
        {hasProblem && (
          <Banner
            tone="warning"
            icon={status === "offline" ? "wifi-off" : undefined}
            title={t(`${status}.title`)}
            message={t(`${status}.message`)}
            action={
              status === "offline"
                ? undefined
                : { label: t("common:actions.retry"), onPress: () => void loadProducts() }
            }
          />
        )}
        {selectedProduct && (
          <View role="radiogroup" aria-label={t("plans.label")} style={styles.plans}>
            {products.map((product) => (
              <PlanOption
                key={product.id}
                product={product}
                products={products}
                isSelected={product === selectedProduct}
                onSelect={() => setSelectedPlan(product.plan)}
              />
            ))}
          </View>
        )}
        <View>
          {selectedProduct && (
            <AppText variant="caption" color="textMuted" align="center">
              {t(`renewal.${selectedProduct.plan}`, { price: selectedProduct.displayPrice })}
            </AppText>
          )}
          <LegalLinks />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: 0, paddingBottom: 0 },
  plans: { gap: spacing.sm },
});
