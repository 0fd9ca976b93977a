import { Platform } from 'react-native';

import type { EventSummary } from '@/store/api/generated';
import { showToast } from '@/store/slices/toast';
import { buildCalendarEntry } from '@/utils/calendarEntry';
import { buildShareUrl, type Entry } from '@/utils/entries';
import { buildRouteUrl, type Destination } from '@/utils/links';
import type { TranslationKey } from '@/utils/translation';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

interface DeviceActions {
  openLink: (url: string) => void;
  openRoute: (destination: Destination) => void;
  openSystemSettings: () => void;
  /** Shares `summary` followed by the link to the entry's public page. */
  shareEntry: (entry: Entry, summary: string) => void;
  addToCalendar: (event: EventSummary) => void;
  shareCalendarFile: (event: EventSummary) => void;
  /** Shows the message of `messageKey` if `action` rejects. */
  reportFailure: (action: Promise<unknown>, messageKey: TranslationKey) => void;
}

/** Hands over to other apps, and tells the user when that fails. */
export function useDeviceActions(): DeviceActions {
  const dispatch = useAppDispatch();
  const { apiUrl, calendar, openSystemSettings, openUrl, sharing } = useServices();

  function reportFailure(action: Promise<unknown>, messageKey: TranslationKey): void {
    action.catch(() => dispatch(showToast({ messageKey })));
  }
  function getEventUrl(event: EventSummary): string {
    return buildShareUrl({ itemType: 'event', snapshot: event }, apiUrl);
  }
  function openLink(url: string): void {
    reportFailure(openUrl(url), 'common.linkFailed');
  }
  return {
    reportFailure,
    openLink,
    openRoute: (destination) => openLink(buildRouteUrl(destination, Platform.OS)),
    openSystemSettings: () => reportFailure(openSystemSettings(), 'common.linkFailed'),
    addToCalendar(event) {
      const entry = buildCalendarEntry(event, getEventUrl(event));
      reportFailure(calendar.addEntry(entry), 'events.detail.calendarFailed');
    },
    shareCalendarFile(event) {
      reportFailure(sharing.shareCalendarFile(`${getEventUrl(event)}.ics`), 'common.shareFailed');
    },
    shareEntry(entry, summary) {
      const message = `${summary}\n${buildShareUrl(entry, apiUrl)}`;
      reportFailure(sharing.shareText({ title: summary, message }), 'common.shareFailed');
    },
  };
}
