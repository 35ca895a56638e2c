import { Platform } from "react-native";

import { billingModule } from "@modules/billing/billing";
import { createFakeClock } from "@test/fakes/fakeClock";

import { createNativeBillingService } from "../nativeBillingService";

jest.mock("@modules/billing/billing", () => ({
  billingModule: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getActiveSubscriptions: jest.fn(),
    addListener: jest.fn(),
  },
}));

const YEARLY_ID = "app.staka.tracker.pro.yearly";
const MONTHLY_ID = "app.staka.tracker.pro.monthly";
const service = createNativeBillingService(createFakeClock());

it("lists the yearly plan first, with the store's prices", async () => {
  billingModule.getProducts.mockResolvedValue([
    { id: MONTHLY_ID, displayPrice: "45 kr" },
    { id: YEARLY_ID, displayPrice: "349 kr" },
  ]);

  expect(await service.getProducts()).toMatchObject([
    { plan: "yearly", displayPrice: "349 kr" },
    { plan: "monthly", displayPrice: "45 kr" },
  ]);
});

it("leaves out a plan that the store does not sell", async () => {
  billingModule.getProducts.mockResolvedValue([{ id: MONTHLY_ID }]);

  expect(await service.getProducts()).toEqual([{ id: MONTHLY_ID, plan: "monthly" }]);
});

it("passes a purchase to the store", async () => {
  billingModule.purchase.mockResolvedValue("pending");

  expect(await service.purchase(YEARLY_ID)).toBe("pending");
  expect(billingModule.purchase).toHaveBeenCalledWith(YEARLY_ID);
});

it("counts a subscription in its grace period as active", async () => {
  billingModule.getActiveSubscriptions.mockResolvedValue([
    { productId: YEARLY_ID, expiresAtMs: Date.UTC(2027, 0, 10) },
  ]);

  expect(await service.getEntitlement()).toEqual({
    active: true,
    productId: YEARLY_ID,
    expiresAt: "2027-01-10T00:00:00.000Z",
    lastChecked: "2027-01-14T07:00:00.000Z",
  });
});

it("counts a subscription without an expiry date as active", async () => {
  billingModule.getActiveSubscriptions.mockResolvedValue([{ productId: MONTHLY_ID }]);

  expect(await service.getEntitlement()).toMatchObject({ active: true, expiresAt: null });
});

it("ignores a product that is not a Pro plan", async () => {
  billingModule.getActiveSubscriptions.mockResolvedValue([{ productId: "other" }]);

  expect(await service.getEntitlement()).toMatchObject({ active: false, productId: null });
});

it("rejects when the store fails, and reports no inactive entitlement", async () => {
  billingModule.getActiveSubscriptions.mockRejectedValue(new Error("responseCode 2"));

  await expect(service.getEntitlement()).rejects.toThrow("responseCode 2");
});

it("removes its listener on unsubscribe", () => {
  const remove = jest.fn();
  billingModule.addListener.mockReturnValue({ remove });
  service.onPurchasesChange(() => {})();

  expect(remove).toHaveBeenCalledTimes(1);
});

it("links to the subscription in the platform's store", () => {
  expect(service.getManagementUrl(YEARLY_ID)).toBe(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android:
        "https://play.google.com/store/account/subscriptions?sku=app.staka.tracker.pro.yearly&package=app.staka.tracker",
    }),
  );
});
