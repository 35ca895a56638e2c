/** Cryptographically secure on a phone. */
export interface RandomSource {
  createUuid(): string;
  createBytes(byteCount: number): Uint8Array;
}
