import { openURL } from 'expo-linking';

import type { CalendarService, SharingService } from '@/services/types/device';

/** A browser has neither a share sheet nor a calendar, so these show what would be handed over. */
export const fakeSharing: SharingService = {
  shareText: async ({ message }) => window.alert(message),
  async shareCalendarFile(url) {
    await openURL(url);
  },
  deleteSharedFiles() {},
  async shareJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json]));
    Object.assign(document.createElement('a'), { download: fileName, href }).click();
  },
};

export const fakeCalendar: CalendarService = {
  async addEntry({ title, location, startMs, endMs }) {
    const period = [startMs, endMs].map((epochMs) => new Date(epochMs).toISOString()).join(' – ');
    window.alert([title, period, location].join('\n'));
  },
};
