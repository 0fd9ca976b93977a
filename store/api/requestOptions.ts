/** Options of `initiate` for a request that always reaches the server and keeps no subscription. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true } as const;
