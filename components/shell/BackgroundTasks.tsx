import { useClock } from '@/hooks/useClock';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useDayLists } from '@/hooks/useDayLists';
import { useMemberLifecycle } from '@/hooks/useMemberLifecycle';

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
export function BackgroundTasks(): null {
  useClock();
  useConnectivity();
  useDayLists();
  useMemberLifecycle();
  return null;
}
