import { toStandardUuid } from "@/services/bluetooth/bluetoothTransport";

export function toPm5Uuid(shortId: string): string {
  return `ce06${shortId}-43e5-11e4-916c-0800200c9a66`;
}

export const PM5_DISCOVERY_SERVICE_UUID = toPm5Uuid("0000");
export const PM5_INFORMATION_SERVICE_UUID = toPm5Uuid("0010");
export const PM5_ROWING_SERVICE_UUID = toPm5Uuid("0030");
export const FTMS_SERVICE_UUID = toStandardUuid("1826");
