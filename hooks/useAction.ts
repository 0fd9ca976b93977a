import { useRef, useState } from 'react';

import type { QueryError } from '@/store/api/requestError';

interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier call is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  error: QueryError;
}

/** Tracks an asynchronous `action` that rejects with the error of a request. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({
    isPending: false,
    error: undefined,
  });
  // A double tap arrives before the state has changed.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, error: undefined });
    const error = await action(...args).then(
      () => undefined,
      (reason: QueryError) => reason,
    );
    isRunning.current = false;
    setState({ isPending: false, error });
  }
  return { run, ...state };
}
