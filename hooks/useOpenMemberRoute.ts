import { router } from 'expo-router';

import { selectIsOffline } from '@/store/slices/connectivity';
import { selectToken } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';

import { useAppDispatch, useAppSelector } from './useStore';

/** Returns the function that opens a member screen, for a guest by way of Sign in. */
export function useOpenMemberRoute(): (route: '/compose' | '/profile') => void {
  const dispatch = useAppDispatch();
  const isGuest = useAppSelector(selectToken) === null;
  const isOffline = useAppSelector(selectIsOffline);
  return (route) => {
    if (route === '/compose' && isOffline) {
      dispatch(showToast({ messageKey: 'feed.compose.offline' }));
    } else {
      router.push(isGuest ? { pathname: '/sign-in', params: { returnTo: route } } : route);
    }
  };
}
