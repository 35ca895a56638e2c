import { millisecondsInDay } from "date-fns/constants";

import { findPlan, PRODUCT_IDS, type Plan, type Product } from "@/domain/entitlement/plans";
import type { BillingService } from "@/services/billing/billingService";
import type { Clock } from "@/services/clock/clock";
import { createEmitter } from "@/utils/emitter";

/** With "expired" the purchase completes, but the store reports no active subscription. */
export const SCRIPTED_OUTCOMES = ["success", "cancel", "error", "pending", "expired"] as const;

/** With "unavailable" each call rejects, and with "unresponsive" none settles. */
export const BILLING_FAULTS = ["none", "unavailable", "unresponsive"] as const;

interface FakeBillingState {
  /** The result of each purchase. "cancel" and "error" also apply to a restore. */
  outcome: (typeof SCRIPTED_OUTCOMES)[number];
  fault: (typeof BILLING_FAULTS)[number];
  activePlan: Plan | null;
  /** Bought, and awaiting approval. */
  pendingPlan: Plan | null;
  /** Bought on another phone, and unknown to this one until a restore. */
  restorablePlan: Plan | null;
}

export interface FakeBillingService extends BillingService {
  getState(): FakeBillingState;
  /** Sends no event, like a change while the app is closed. */
  setState(changes: Partial<FakeBillingState>): void;
  /** Starts or ends the subscription outside the app, and sends the store's event. */
  changeSubscription(activePlan: Plan | null): void;
}

const PRODUCTS: Product[] = [
  {
    id: PRODUCT_IDS.yearly,
    plan: "yearly",
    displayPrice: "$29.99",
    price: 29.99,
    currencyCode: "USD",
  },
  {
    id: PRODUCT_IDS.monthly,
    plan: "monthly",
    displayPrice: "$3.99",
    price: 3.99,
    currencyCode: "USD",
  },
];

const PERIOD_DAYS: Record<Plan, number> = { yearly: 365, monthly: 30 };

export function createFakeBillingService(clock: Clock): FakeBillingService {
  const purchaseChanges = createEmitter();
  let state: FakeBillingState = {
    outcome: "success",
    fault: "none",
    activePlan: null,
    pendingPlan: null,
    restorablePlan: null,
  };

  function setState(changes: Partial<FakeBillingState>): void {
    state = { ...state, ...changes };
  }

  async function applyFault(): Promise<void> {
    if (state.fault === "unavailable") throw new Error('Scripted billing fault "unavailable"');
    if (state.fault === "unresponsive") await new Promise(() => {});
  }

  /** Resolves to false when the scripted user cancels the store's sheet. */
  async function confirmStoreSheet(): Promise<boolean> {
    await applyFault();
    if (state.outcome === "error") throw new Error('Scripted billing outcome "error"');
    return state.outcome !== "cancel";
  }

  return {
    async getProducts() {
      await applyFault();
      return PRODUCTS;
    },
    async purchase(productId) {
      const plan = findPlan(productId);
      if (!plan) throw new Error(`Unknown productId "${productId}"`);
      if (!(await confirmStoreSheet())) return "cancelled";
      if (state.outcome === "pending") {
        setState({ pendingPlan: plan });
        return "pending";
      }
      setState({ activePlan: state.outcome === "expired" ? null : plan });
      return "success";
    },
    async restore() {
      if (!(await confirmStoreSheet())) return "cancelled";
      setState({ activePlan: state.activePlan ?? state.restorablePlan, restorablePlan: null });
      return "success";
    },
    async getEntitlement() {
      await applyFault();
      const { activePlan } = state;
      const epochMs = clock.getEpochMs();
      return {
        active: activePlan !== null,
        productId: activePlan && PRODUCT_IDS[activePlan],
        expiresAt:
          activePlan &&
          new Date(epochMs + PERIOD_DAYS[activePlan] * millisecondsInDay).toISOString(),
        lastChecked: new Date(epochMs).toISOString(),
      };
    },
    onPurchasesChange: purchaseChanges.subscribe,
    getManagementUrl: (productId) => `https://store.example/subscriptions/${productId}`,
    getTermsUrl: () => "https://store.example/terms",
    getState: () => state,
    setState,
    changeSubscription(activePlan) {
      setState({ activePlan, pendingPlan: null });
      purchaseChanges.emit();
    },
  };
}
