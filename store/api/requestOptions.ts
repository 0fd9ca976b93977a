/** Options of `initiate` for a request that always reaches the server and keeps no subscription. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true } as const;

/** Options of `initiate` for a mutation whose result stays out of the store. */
export const UNTRACKED = { track: false } as const;
