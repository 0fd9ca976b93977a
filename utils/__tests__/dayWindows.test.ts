import fc from 'fast-check';

import { HOUR_MS } from '@/constants/time';

import { formatClockTime, getBerlinDate, getIsoWeekday } from '../berlinTime';
import {
  type DaySelection,
  getDayWindow,
  getPreloadedDates,
  normalizeDaySelection,
} from '../dayWindows';

function getBounds(day: DaySelection, now: string) {
  const { startMs, endMs } = getDayWindow(day, Date.parse(now));
  return [new Date(startMs).toISOString(), new Date(endMs).toISOString()];
}

test('tomorrow has 23 hours when the clocks go forward, on a phone in New York', () => {
  expect(getBounds('tomorrow', '2027-03-27T12:00:00-04:00')).toEqual([
    '2027-03-27T23:00:00.000Z',
    '2027-03-28T22:00:00.000Z',
  ]);
});

test('tomorrow has 25 hours when the clocks go back', () => {
  expect(getBounds('tomorrow', '2027-10-30T12:00:00+02:00')).toEqual([
    '2027-10-30T22:00:00.000Z',
    '2027-10-31T23:00:00.000Z',
  ]);
});

test('today follows the date in Berlin when the phone is still on the day before', () => {
  expect(getDayWindow('today', Date.parse('2027-05-12T19:00:00-04:00')).dates).toEqual([
    '2027-05-13',
  ]);
});

test('the weekend runs from Friday 18:00 to the end of Sunday', () => {
  expect(getBounds('weekend', '2027-05-10T09:00:00+02:00')).toEqual([
    '2027-05-14T16:00:00.000Z',
    '2027-05-16T22:00:00.000Z',
  ]);
});

test('on Sunday night the weekend is still the current one', () => {
  expect(getDayWindow('weekend', Date.parse('2027-05-16T23:59:00+02:00')).dates).toEqual([
    '2027-05-16',
  ]);
});

test('a date that is both tomorrow and part of the weekend is preloaded once', () => {
  expect(getPreloadedDates('2027-05-13')).toEqual([
    '2027-05-13',
    '2027-05-14',
    '2027-05-15',
    '2027-05-16',
  ]);
});

test.each([
  ['2027-05-11', 'today'],
  ['2027-05-13', 'tomorrow'],
  ['2027-05-20', { date: '2027-05-20' }],
])('on 12 May the picked date %s becomes %j', (date, expected) => {
  expect(normalizeDaySelection({ date }, '2027-05-12')).toEqual(expected);
});

describe('at any instant', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) });
  const options = { seed: 20270110, numRuns: 300 };

  test('tomorrow starts at the Berlin midnight at which today ends', () => {
    const property = fc.property(instants, (nowMs) => {
      const { startMs } = getDayWindow('tomorrow', nowMs);
      expect([startMs, formatClockTime(startMs)]).toEqual([
        getDayWindow('today', nowMs).endMs,
        '00:00',
      ]);
    });
    fc.assert(property, options);
  });

  test('the weekend starts on a Friday at 18:00', () => {
    const property = fc.property(instants, (nowMs) => {
      const { startMs } = getDayWindow('weekend', nowMs);
      expect([getIsoWeekday(getBerlinDate(startMs)), formatClockTime(startMs)]).toEqual([
        5,
        '18:00',
      ]);
    });
    fc.assert(property, options);
  });

  test('the weekend ends within the coming week', () => {
    const property = fc.property(instants, (nowMs) => {
      const remainingHours = (getDayWindow('weekend', nowMs).endMs - nowMs) / HOUR_MS;
      expect(remainingHours).toBeGreaterThan(0);
      expect(remainingHours).toBeLessThanOrEqual(7 * 24 + 1);
    });
    fc.assert(property, options);
  });
});
