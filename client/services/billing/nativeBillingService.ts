import { Platform } from "react-native";

import { findPlan, PLANS, PRODUCT_IDS } from "@/domain/entitlement/plans";
import { billingModule } from "@modules/billing/billing";

import type { BillingService } from "./billingService";
import appConfig from "../../../app.json";
import type { Clock } from "../clock/clock";

const APP_STORE_MANAGEMENT_URL = "https://apps.apple.com/account/subscriptions";
const APP_STORE_TERMS_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";
const PLAY_MANAGEMENT_URL = "https://play.google.com/store/account/subscriptions";
const PLAY_TERMS_URL = "https://play.google.com/about/play-terms/";

export function createNativeBillingService(clock: Clock): BillingService {
  return {
    async getProducts() {
      const products = await billingModule.getProducts(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
        return product ? { ...product, plan } : [];
      });
    },
    purchase: (productId) => billingModule.purchase(productId),
    restore: () => billingModule.restore(),
    async getEntitlement() {
      const subscriptions = await billingModule.getActiveSubscriptions();
      const subscription = subscriptions.find(({ productId }) => findPlan(productId));
      const expiresAtMs = subscription?.expiresAtMs;
      return {
        // `expiresAtMs` is in the past during a grace period, so it does not decide this.
        active: subscription !== undefined,
        productId: subscription?.productId ?? null,
        expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
        lastChecked: new Date(clock.getEpochMs()).toISOString(),
      };
    },
    onPurchasesChange(listener) {
      const subscription = billingModule.addListener("onPurchasesChange", listener);
      return () => subscription.remove();
    },
    getManagementUrl: (productId) =>
      Platform.OS === "ios"
        ? APP_STORE_MANAGEMENT_URL
        : `${PLAY_MANAGEMENT_URL}?sku=${productId}&package=${appConfig.expo.android.package}`,
    getTermsUrl: () => (Platform.OS === "ios" ? APP_STORE_TERMS_URL : PLAY_TERMS_URL),
  };
}
