import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './types/device';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const sharingService: SharingService = {
  async shareText(content) {
    await Share.share(content);
  },
  async shareCalendarFile(url) {
    const destination = prepareSharedFile('Ringsum.ics');
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },
  async shareJsonFile(fileName, json) {
    const file = prepareSharedFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
