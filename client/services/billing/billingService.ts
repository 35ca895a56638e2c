import type { Entitlement } from "@/domain/entitlement/entitlement";
import type { Product } from "@/domain/entitlement/plans";
import type { Unsubscribe } from "@/utils/emitter";

/** "pending" awaits a parent's approval or a cash payment, and unlocks nothing yet. */
export type PurchaseOutcome = "success" | "cancelled" | "pending";

/** The app store's billing. Each promise rejects when the store fails or cannot be reached. */
export interface BillingService {
  /** The plans that the store sells in the user's region, in the order of `PLANS`. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Fetches the account's purchases again. It can ask the user to sign in. */
  restore(): Promise<"success" | "cancelled">;
  /** Counts verified purchases only. */
  getEntitlement(): Promise<Entitlement>;
  /** A renewal, a refund, an approved pending purchase, or a purchase on another device. */
  onPurchasesChange(listener: () => void): Unsubscribe;
  /** The store's page for changing or cancelling the subscription. */
  getManagementUrl(productId: string): string;
  /** The store's licence terms, which cover the subscription. */
  getTermsUrl(): string;
}
