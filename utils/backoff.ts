import { MINUTE_MS, SECOND_MS } from '@/constants/time';

/** Exponential up to a minute, with jitter, so that clients do not return together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(SECOND_MS * 2 ** failureCount, MINUTE_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
