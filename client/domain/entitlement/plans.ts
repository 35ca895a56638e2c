import { monthsInYear } from "date-fns/constants";

/** The same IDs are set up in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = {
  yearly: "app.staka.tracker.pro.yearly",
  monthly: "app.staka.tracker.pro.monthly",
} as const;

export type Plan = keyof typeof PRODUCT_IDS;

/** In the order in which the paywall lists them. */
export const PLANS: readonly Plan[] = ["yearly", "monthly"];

export interface Product {
  id: string;
  plan: Plan;
  /** As the store formats it, such as "$29.99". */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export function getMonthlyPrice({ plan, price }: Product): number {
  return plan === "yearly" ? price / monthsInYear : price;
}

/** The saving of `product` over the monthly plan, rounded down so that it is never overstated. */
export function getSavingPercent(product: Product, products: readonly Product[]): number {
  const monthlyProduct = products.find(({ plan }) => plan === "monthly");
  if (!monthlyProduct) return 0;
  return Math.max(0, Math.floor(100 * (1 - getMonthlyPrice(product) / monthlyProduct.price)));
}
