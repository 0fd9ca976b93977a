import { useEffect, useRef } from 'react';

/**
 * Returns the function that schedules `callback` after a random delay under `maxDelayMs`, so that
 * phones which receive the same message do not send their requests together. Calls during the
 * delay have no further effect.
 */
export function useJitteredCallback(callback: () => void, maxDelayMs: number): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelTimer(): void {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  useEffect(() => cancelTimer, []);

  return () => {
    timer.current ??= setTimeout(() => {
      cancelTimer();
      callback();
    }, Math.random() * maxDelayMs);
  };
}
