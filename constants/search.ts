export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;
export const SEARCH_DEBOUNCE_MS = 300;
export const MAX_RECENT_SEARCH_COUNT = 6;
/** The server returns at most this many events. */
export const MAX_SEARCH_EVENT_COUNT = 50;
