import type { HapticPattern, Haptics } from "@/services/haptics/haptics";

export interface FakeHaptics extends Haptics {
  readonly playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playPattern: (pattern) => void playedPatterns.push(pattern) };
}
