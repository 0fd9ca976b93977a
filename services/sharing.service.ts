import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './types/device';

export const sharingService: SharingService = {
  async shareText(content) {
    await Share.share(content);
  },
  async shareCalendarFile(url) {
    const destination = new File(Paths.cache, 'Ringsum.ics');
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
