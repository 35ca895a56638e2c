import * as Speech from "expo-speech";

import { i18n } from "@/locales/i18n";
import { sessionRuntime } from "@modules/session-runtime/sessionRuntime";

import type { SpeechEngine } from "./speechEngine";

export const nativeSpeechEngine: SpeechEngine = {
  startDucking: () => sessionRuntime.startDucking(),
  stopDucking: () => sessionRuntime.stopDucking(),
  speakText: (text) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: i18n.language,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stopSpeaking: () => Speech.stop(),
};
