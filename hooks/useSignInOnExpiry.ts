import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { selectSession } from '@/store/slices/session';

import { useAppSelector } from './useStore';

/** Opens Sign in over a public screen if the session expires while that screen is in front. */
export function useSignInOnExpiry(): void {
  const isFocused = useIsFocused();
  const { hasExpired } = useAppSelector(selectSession);
  const hadExpired = useRef(hasExpired);
  useEffect(() => {
    if (hasExpired && !hadExpired.current && isFocused) router.push('/sign-in');
    hadExpired.current = hasExpired;
  }, [hasExpired, isFocused]);
}
