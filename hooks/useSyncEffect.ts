import { useEffect } from 'react';

import { selectIsOffline } from '@/store/slices/connectivity';
import type { AppThunk } from '@/store/types';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch, useAppSelector } from './useStore';

/** Dispatches `createThunk()` at launch, after a time offline and on return to the foreground. */
export function useSyncEffect(createThunk: () => AppThunk<unknown>): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  useEffect(() => {
    if (!isOffline) dispatch(createThunk());
  }, [createThunk, dispatch, isOffline]);
  useForegroundEffect(() => dispatch(createThunk()));
}
