import type { Clock } from "@/services/clock/clock";
import type { SpeechEngine } from "@/services/voice/speechEngine";

/** "interrupted" never reports the end of an utterance. */
type SpeechFault = "none" | "inCall" | "engineError" | "interrupted";

export interface FakeSpeechEngine extends SpeechEngine {
  /** Every utterance that was started, in order. */
  readonly spokenTexts: string[];
  isDucking(): boolean;
  setFault(fault: SpeechFault): void;
}

const UTTERANCE_DURATION_MS = 2_000;

export function createFakeSpeechEngine(clock: Clock): FakeSpeechEngine {
  const spokenTexts: string[] = [];
  let currentFault: SpeechFault = "none";
  let isDucking = false;
  let endUtterance: (() => void) | null = null;

  return {
    spokenTexts,
    isDucking: () => isDucking,
    setFault(fault) {
      currentFault = fault;
    },
    async startDucking() {
      isDucking = currentFault !== "inCall";
      return isDucking;
    },
    async stopDucking() {
      isDucking = false;
    },
    speakText(text) {
      if (currentFault === "engineError") return Promise.reject(new Error("Speech engine failed"));
      spokenTexts.push(text);
      return new Promise((resolve) => {
        if (currentFault === "interrupted") return;
        endUtterance = resolve;
        clock.scheduleTimeout(resolve, UTTERANCE_DURATION_MS);
      });
    },
    async stopSpeaking() {
      endUtterance?.();
    },
  };
}
