import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomSource } from "./randomSource";

export const nativeRandomSource: RandomSource = {
  createUuid: () => randomUUID(),
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
