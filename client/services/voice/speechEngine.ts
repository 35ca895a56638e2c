/** The phone's text-to-speech engine and its audio session. */
export interface SpeechEngine {
  /** Lowers other apps' audio. Resolves to false if the system refuses, as during a call. */
  startDucking(): Promise<boolean>;
  stopDucking(): Promise<void>;
  /** Settles when the utterance ends. It stays pending if the system interrupts the audio. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
