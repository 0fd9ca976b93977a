import { useClock } from '@/hooks/useClock';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useDayLists } from '@/hooks/useDayLists';
import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { useFavouriteUpdates } from '@/hooks/useFavouriteUpdates';
import { useMemberLifecycle } from '@/hooks/useMemberLifecycle';
import { useReminderNavigation } from '@/hooks/useReminderNavigation';
import { useSyncEffect } from '@/hooks/useSyncEffect';
import { countNewListings } from '@/store/thunks/savedSearches';

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
export function BackgroundTasks(): null {
  useClock();
  useConnectivity();
  useDayLists();
  useDeviceLanguage();
  useFavouriteUpdates();
  useMemberLifecycle();
  useReminderNavigation();
  useSyncEffect(countNewListings);
  return null;
}
