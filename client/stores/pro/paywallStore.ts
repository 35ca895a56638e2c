import { createStore, type StoreApi } from "zustand/vanilla";

import type { Product } from "@/domain/entitlement/plans";
import { i18n } from "@/locales/i18n";
import type { BillingService } from "@/services/billing/billingService";
import type { Clock } from "@/services/clock/clock";
import type { SystemLinks } from "@/services/links/systemLinks";
import type { Network } from "@/services/network/network";
import { didResolve } from "@/utils/didResolve";

import type { EntitlementStore } from "./entitlementStore";
import type { ToastStore } from "../toastStore";

/** Why the last purchase or restore left Pro locked. */
export type PaywallNotice =
  "pending" | "cancelled" | "failed" | "notActive" | "nothingToRestore" | "restoreFailed";

type Operation = "purchase" | "restore";

export interface PaywallState {
  /** "idle" while the paywall is closed. */
  status: "idle" | "loading" | "ready" | "unavailable" | "offline";
  products: Product[];
  runningOperation: Operation | null;
  notice: PaywallNotice | null;
  loadProducts(): Promise<void>;
  /** Forgets the prices and the notice, except that of a purchase that is still pending. */
  resetPaywall(): void;
  purchase(productId: string): Promise<void>;
  restore(): Promise<void>;
  openManagementPage(productId: string): Promise<void>;
  openTermsPage(): Promise<void>;
}

export type PaywallStore = StoreApi<PaywallState>;

const PRODUCTS_TIMEOUT_MS = 15_000;

export function createPaywallStore(dependencies: {
  billing: BillingService;
  network: Network;
  links: SystemLinks;
  clock: Clock;
  entitlement: EntitlementStore;
  toast: ToastStore;
}): PaywallStore {
  const { billing, network, links, clock, entitlement, toast } = dependencies;
  let lastLoadId = 0;

  const store = createStore<PaywallState>((set, get) => ({
    status: "idle",
    products: [],
    runningOperation: null,
    notice: null,
    async loadProducts() {
      const loadId = ++lastLoadId;
      if (!network.isOnline()) return set({ status: "offline", products: [] });
      set({ status: "loading" });
      const products = await fetchProducts();
      if (loadId !== lastLoadId) return;
      set({ status: products.length > 0 ? "ready" : "unavailable", products });
    },
    resetPaywall() {
      lastLoadId++;
      set({ status: "idle", products: [], notice: get().notice === "pending" ? "pending" : null });
    },
    purchase: (productId) => runOperation("purchase", () => purchaseProduct(productId)),
    restore: () => runOperation("restore", restorePurchases),
    openManagementPage: (productId) => openPage(billing.getManagementUrl(productId)),
    openTermsPage: () => openPage(billing.getTermsUrl()),
  }));

  /** Resolves to no products after a failure or `PRODUCTS_TIMEOUT_MS`. */
  function fetchProducts(): Promise<Product[]> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.scheduleTimeout(() => resolve([]), PRODUCTS_TIMEOUT_MS);
      billing
        .getProducts()
        .then(resolve, () => resolve([]))
        .finally(cancelTimeout);
    });
  }

  async function purchaseProduct(productId: string): Promise<PaywallNotice | null> {
    const outcome = await billing.purchase(productId).catch(() => "failed" as const);
    if (outcome !== "success") return outcome;
    await entitlement.getState().refresh();
    return entitlement.getState().hasSubscription ? null : "notActive";
  }

  async function restorePurchases(): Promise<PaywallNotice | null> {
    const outcome = await billing.restore().catch(() => "failed" as const);
    if (outcome === "cancelled") return null;
    if (outcome === "failed" || !(await entitlement.getState().refresh())) return "restoreFailed";
    return entitlement.getState().hasSubscription ? null : "nothingToRestore";
  }

  async function runOperation(
    operation: Operation,
    runRequest: () => Promise<PaywallNotice | null>,
  ): Promise<void> {
    if (store.getState().runningOperation !== null) return;
    store.setState({ runningOperation: operation, notice: null });
    store.setState({ notice: await runRequest(), runningOperation: null });
  }

  async function openPage(url: string): Promise<void> {
    const isOpened = await didResolve(links.openUrl(url));
    if (!isOpened) toast.getState().showToast("error", i18n.t("pro:pageNotOpened"));
  }

  network.onOnlineChange(() => {
    const { status, loadProducts } = store.getState();
    if (status !== "idle") void loadProducts();
  });
  entitlement.subscribe(({ hasSubscription }, previous) => {
    const { status, notice } = store.getState();
    const isAwaited = status !== "idle" || notice === "pending";
    if (!hasSubscription || previous.hasSubscription || !isAwaited) return;
    store.setState({ notice: null });
    toast.getState().showToast("success", i18n.t("pro:unlocked"));
  });
  return store;
}
