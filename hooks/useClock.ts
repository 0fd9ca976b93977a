import { useEffect } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { selectNowMs, setNow } from '@/store/slices/clock';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch, useAppSelector } from './useStore';

/** Advances the store's clock at each full minute and on return from the background. */
export function useClock(): void {
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);

  useEffect(() => {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    const timer = setTimeout(() => dispatch(setNow(Date.now())), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, nowMs]);

  useForegroundEffect(() => dispatch(setNow(Date.now())));
}
