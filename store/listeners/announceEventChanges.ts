import { selectSavedEvents } from '@/store/selectors/favourites';
import { showToast } from '@/store/slices/toast';
import { refreshDayLists } from '@/store/thunks/events';
import type { StartListening } from '@/store/types';
import { getEntryKey } from '@/utils/entries';
import { detectEventChange } from '@/utils/eventChanges';
import { hasEnded, scheduleEvent } from '@/utils/eventSchedule';

/** Tells the user when a saved event changes. The new snapshot is stored, so each change shows once. */
export function announceEventChanges(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.favourites !== previousState.favourites,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const previousFavourites = getOriginalState().favourites;
      const changes = selectSavedEvents(getState()).flatMap((event) => {
        const previous = previousFavourites[getEntryKey('event', event.id)];
        if (previous?.itemType !== 'event' || previous.snapshot === event) return [];
        const change = detectEventChange(previous.snapshot, event);
        return change && !hasEnded(scheduleEvent(event), Date.now())
          ? [{ change, title: event.title }]
          : [];
      });

      const [first] = changes;
      if (!first) return;
      const messageKey = `saved.change.${changes.length > 1 ? 'several' : first.change}` as const;
      dispatch(showToast({ messageKey, values: { title: first.title, count: changes.length } }));
      // Start and Radar must not contradict the message.
      void dispatch(refreshDayLists());
    },
  });
}
