/** The most characters that the athlete can enter for a session. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
