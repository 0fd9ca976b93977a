import { useClock } from '@/hooks/useClock';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useDayLists } from '@/hooks/useDayLists';
import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { useFavouriteUpdates } from '@/hooks/useFavouriteUpdates';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useReminderNavigation } from '@/hooks/useReminderNavigation';
import { useReminderPermissionCheck } from '@/hooks/useReminderPermissionCheck';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { useSyncEffect } from '@/hooks/useSyncEffect';
import { countNewListings } from '@/store/thunks/savedSearches';

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
export function BackgroundTasks(): null {
  useClock();
  useConnectivity();
  useDayLists();
  useDeviceLanguage();
  useFavouriteUpdates();
  useLiveUpdates();
  useReminderNavigation();
  useReminderPermissionCheck();
  useSessionLifecycle();
  useSyncEffect(countNewListings);
  return null;
}
