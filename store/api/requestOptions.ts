import { DAY_MS, SECOND_MS } from '@/constants/time';

/** `keepUnusedDataFor` of a reply that stays in the store, and so in the offline cache. */
export const OFFLINE_RETENTION_SECONDS = (7 * DAY_MS) / SECOND_MS;

/** Options of `initiate` for a request that always reaches the server and keeps no subscription. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true } as const;

/** Options of `initiate` for a mutation whose result stays out of the store. */
export const UNTRACKED = { track: false } as const;
