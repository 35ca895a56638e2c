import type { RandomSource } from "@/services/random/randomSource";

/** Not secure. Values differ between runs, because they can reach a server that outlives a run. */
export function createFakeRandomSource(): RandomSource {
  function createInteger(limit: number): number {
    return Math.floor(Math.random() * limit);
  }

  return {
    createUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => createInteger(16).toString(16)),
    createBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => createInteger(256)),
  };
}
