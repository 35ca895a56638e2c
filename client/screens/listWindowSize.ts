/** The `windowSize` of a list of sessions, in screen heights. */
export const LIST_WINDOW_SIZE = 5;
