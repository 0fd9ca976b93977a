import { DAY_MS, HOUR_MS, SECOND_MS } from './time';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_FAVOURITE_COUNT = 500;
export const MAX_CACHE_BYTES = 3_000_000;

export const OPEN_ENDED_LISTING_MS = 2 * HOUR_MS;
export const MAX_CONTINUOUS_DURATION_MS = 3 * DAY_MS;
export const MAX_UNCOLLAPSED_LONG_RUNNING_COUNT = 3;
export const QUICK_IDEA_LOOKAHEAD_MS = 3 * HOUR_MS;
export const QUICK_IDEA_MIN_REMAINING_MS = HOUR_MS;
export const LOW_COST_MAX_PRICE = 10;
export const SUGGESTION_RADIUS_METERS = 1000;
export const MAX_SUGGESTION_COUNT = 5;

export const REMINDER_LEAD_MS = HOUR_MS;
/** iOS keeps 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

export const MAX_SAVED_SEARCH_COUNT = 10;
