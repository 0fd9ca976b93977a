import { requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendarService } from '../calendar.service';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const ENTRY = { title: 'Jazz', location: '', notes: '', startMs: 0, endMs: 0, isAllDay: false };

test.each([
  ['16.7', 1],
  ['17.0', 0],
])('on iOS %s, adding an entry requests the permission %i times', async (version, count) => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendarService.addEntry(ENTRY);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(count);
});
