import { buildEvent, NOW } from '@/test-utils/factories';

import { formatEventTime, formatLiveStatus, formatPrice, formatSchedule } from '../eventLabels';
import { translators } from '../translation';

const { de, en } = translators;
const today = '2027-05-12';
const exhibition = buildEvent({
  startsAt: '2027-03-01T00:00:00+01:00',
  endsAt: '2027-05-31T00:00:00+02:00',
  isAllDay: true,
  isLongRunning: true,
});

test.each([
  [{ isFree: true, priceMin: null }, 'Free', 'Kostenlos'],
  [{ priceMin: 12 }, 'from €12', 'ab 12\u00A0€'],
  [{ priceMin: 9.5 }, 'from €9.50', 'ab 9,50\u00A0€'],
  [{ priceMin: 0 }, 'from €0', 'ab 0\u00A0€'],
  [{ priceMin: null }, 'Price unknown', 'Preis unbekannt'],
])('the price %j reads "%s" and "%s"', (fields, english, german) => {
  const event = buildEvent(fields);

  expect([formatPrice(event, en), formatPrice(event, de)]).toEqual([english, german]);
});

test.each([
  ['2027-05-12T20:30:00+02:00', today, '20:30'],
  ['2027-05-12T20:30:00+02:00', undefined, 'Today, 20:30'],
  ['2027-05-15T21:15:00+02:00', undefined, 'Sat, 21:15'],
  ['2027-05-19T21:15:00+02:00', undefined, 'Wed 19 May, 21:15'],
  ['2028-01-05T19:00:00+01:00', undefined, '5 Jan 2028, 19:00'],
])('a row for %s in the list of %s reads "%s"', (startsAt, listDate, expected) => {
  expect(formatEventTime(buildEvent({ startsAt }), { today, listDate, isRunning: false }, en)).toBe(
    expected,
  );
});

test('the row of a later all-day event names its day', () => {
  const event = buildEvent({
    isAllDay: true,
    startsAt: '2027-05-15T00:00:00+02:00',
    endsAt: '2027-05-16T00:00:00+02:00',
  });

  expect(formatEventTime(event, { today, isRunning: false }, de)).toBe('Sa., ganztägig');
});

test('the row of a running event shows its end', () => {
  const event = buildEvent({
    startsAt: '2027-05-12T10:00:00+02:00',
    endsAt: '2027-05-12T19:00:00+02:00',
  });

  expect(formatEventTime(event, { today, listDate: today, isRunning: true }, en)).toBe(
    'Until 19:00',
  );
});

test('an exhibition without opening hours shows its last day and is not "on now"', () => {
  expect(formatLiveStatus(exhibition, Date.parse(NOW), en)).toBe('Until 30 May');
});

test.each([
  ['2027-05-12T17:55:00+02:00', 'Starts in 25 min'],
  ['2027-05-12T20:00:00+02:00', 'Starts in 2.5 h'],
  ['2027-05-12T17:00:00+02:00', 'Started at 17:00'],
  ['2027-05-12T22:00:00+02:00', null],
])('at 17:30 an open-ended event at %s has the status %j', (startsAt, expected) => {
  expect(formatLiveStatus(buildEvent({ startsAt }), Date.parse(NOW), en)).toBe(expected);
});

test.each([
  [{ endsAt: null }, { days: 'Heute, 12.\u00A0Mai', hours: '21:00 Uhr' }],
  [
    { endsAt: '2027-05-13T03:00:00+02:00' },
    { days: 'Heute, 12.\u00A0Mai', hours: '21:00 – 03:00 Uhr' },
  ],
  [
    { isAllDay: true, startsAt: '2027-05-15T00:00:00+02:00', endsAt: '2027-05-17T00:00:00+02:00' },
    { days: 'Sa., 15. Mai – So., 16. Mai', hours: 'Ganztägig' },
  ],
])('the schedule of %j is %j', (fields, expected) => {
  expect(formatSchedule(buildEvent(fields), today, de)).toEqual(expected);
});
