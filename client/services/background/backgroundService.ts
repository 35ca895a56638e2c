/** Translated text of the notification that Android shows during a session. */
export interface SessionNotification {
  channelName: string;
  title: string;
  text: string;
}

/** Keeps a session recording while the phone is locked or another app is in front. */
export interface BackgroundService {
  /** Android rejects this while the app is in the background. */
  beginSession(notification: SessionNotification): Promise<void>;
  endSession(): void;
  setKeepAwake(isEnabled: boolean): void;
}
