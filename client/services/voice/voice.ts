import type { Clock } from "@/services/clock/clock";
import { didResolve } from "@/utils/didResolve";

import type { SpeechEngine } from "./speechEngine";

/** Speaks one utterance at a time, with other apps' audio lowered. */
export interface Voice {
  /** Queues translated text. A failed utterance is skipped, since its text is also on screen. */
  speakText(text: string): void;
  /** Stops the current utterance and empties the queue. */
  cancelSpeech(): void;
}

/** Limits both the wait in the queue and the utterance itself. */
const UTTERANCE_TIMEOUT_MS = 10_000;

export function createVoice(engine: SpeechEngine, clock: Clock): Voice {
  let queue: { text: string; queuedAtMs: number }[] = [];
  let isDraining = false;

  function speakWithTimeout(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.scheduleTimeout(
        () => engine.stopSpeaking().then(resolve, reject),
        UTTERANCE_TIMEOUT_MS,
      );
      engine.speakText(text).then(resolve, reject).finally(cancelTimeout);
    });
  }

  /** Ducking spans consecutive utterances, so music does not swell between them. */
  async function speakQueuedUtterances(): Promise<void> {
    const isAudioGranted = await engine.startDucking().catch(() => false);
    for (let utterance = queue.shift(); utterance; utterance = queue.shift()) {
      const isStale = clock.getMonotonicMs() - utterance.queuedAtMs >= UTTERANCE_TIMEOUT_MS;
      if (isAudioGranted && !isStale) await didResolve(speakWithTimeout(utterance.text));
    }
    await didResolve(engine.stopDucking());
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) await speakQueuedUtterances();
    isDraining = false;
  }

  return {
    speakText(text) {
      queue.push({ text, queuedAtMs: clock.getMonotonicMs() });
      if (!isDraining) void drainQueue();
    },
    cancelSpeech() {
      queue = [];
      if (isDraining) void didResolve(engine.stopSpeaking());
    },
  };
}
