import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { findPlan } from "@/domain/entitlement/plans";
import { getCalendarDay } from "@/domain/history/calendarDay";
import { formatDay } from "@/format/dates";
import { joinDetails } from "@/format/sessions";
import { useAppContext } from "@/hooks/useAppContext";
import { useAppStore } from "@/hooks/useAppStore";

import { SettingsSection } from "./SettingsSection";

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation("pro");
  const navigation = useNavigation();
  const { clock } = useAppContext().services;
  const { hasSubscription, entitlement } = useAppStore("entitlement", (state) => state);
  const openManagementPage = useAppStore("paywall", (state) => state.openManagementPage);
  const productId = entitlement?.productId ?? null;
  const plan = findPlan(productId);

  function formatStatus(): string {
    if (!hasSubscription || !plan) {
      return t(entitlement?.active ? "settings.unconfirmed" : "settings.free");
    }
    // The date is in the past during a grace period, and after a renewal while offline.
    const expiresAtMs = entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : 0;
    const date = formatDay(
      getCalendarDay(expiresAtMs, clock.getUtcOffsetMinutes()),
      "dayMonthYear",
    );
    return joinDetails(
      t(`settings.plan.${plan}`),
      expiresAtMs > clock.getEpochMs() && t("settings.paidUntil", { date }),
    );
  }

  return (
    <SettingsSection title={t("settings.title")}>
      <ListRow
        icon={hasSubscription ? "check-circle" : "lock"}
        title={t("name")}
        subtitle={formatStatus()}
        onPress={hasSubscription ? undefined : () => navigation.navigate("Paywall")}
      />
      {productId !== null && (
        <ListRow
          role="link"
          icon="credit-card"
          title={t("settings.manage")}
          subtitle={t("settings.manageHint")}
          trailing={<Icon name="external-link" color="textSubtle" />}
          hasChevron={false}
          onPress={() => void openManagementPage(productId)}
        />
      )}
    </SettingsSection>
  );
}
