import { buildEvent } from '@/test-utils/factories';

import { buildCalendarEntry } from '../calendarEntry';

const SHARE_URL = 'https://ringsum.test/share/events/1';

test('an 18:00 concert starts at 18:00 Berlin time', () => {
  const event = buildEvent({ startsAt: '2027-03-28T18:00:00+02:00' });

  expect(buildCalendarEntry(event, SHARE_URL).startMs).toBe(Date.UTC(2027, 2, 28, 16));
});

test('an all-day event keeps its dates on a phone in another time zone', () => {
  const event = buildEvent({
    isAllDay: true,
    startsAt: '2027-09-17T00:00:00+02:00',
    endsAt: '2027-09-21T00:00:00+02:00',
  });

  const { startMs, endMs, isAllDay } = buildCalendarEntry(event, SHARE_URL);

  expect([new Date(startMs).getDate(), new Date(endMs).getDate(), isAllDay]).toEqual([
    17,
    20,
    true,
  ]);
});

test('an all-day entry starts at local noon, which is the same date in UTC', () => {
  const event = buildEvent({
    isAllDay: true,
    startsAt: '2027-09-17T00:00:00+02:00',
    endsAt: '2027-09-18T00:00:00+02:00',
  });

  expect(buildCalendarEntry(event, SHARE_URL).startMs).toBe(Date.UTC(2027, 8, 17, 16));
});
