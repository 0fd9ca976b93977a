import { selectSavedEvents } from '@/store/selectors/favourites';
import { selectLanguage } from '@/store/selectors/language';
import { setSyncedDate } from '@/store/slices/changeFeed';
import { selectSettings } from '@/store/slices/settings';
import { showToast } from '@/store/slices/toast';
import type { StartListening } from '@/store/types';
import { planReminders } from '@/utils/reminders';
import { translators } from '@/utils/translation';

/** Keeps the pending notifications in step with the saved events and the settings. */
export function scheduleReminders(startListening: StartListening): void {
  let lastUpdate = Promise.resolve();

  startListening({
    predicate: (action, state, previousState) =>
      (state.settings.remindersEnabled || previousState.settings.remindersEnabled) &&
      (state.favourites !== previousState.favourites ||
        state.settings !== previousState.settings ||
        // Each sync also refills the limited number of pending notifications.
        setSyncedDate.match(action)),
    effect: (_action, { dispatch, getState, extra: services }) => {
      const state = getState();
      const events = selectSettings(state).remindersEnabled ? selectSavedEvents(state) : [];
      const reminders = planReminders(events, Date.now(), translators[selectLanguage(state)]);
      lastUpdate = lastUpdate
        .then(() => services.reminders.replaceAll(reminders))
        .catch(() => void dispatch(showToast({ messageKey: 'saved.reminders.failed' })));
    },
  });
}
