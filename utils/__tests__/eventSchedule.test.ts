import { buildEvent, NOW } from '@/test-utils/factories';

import { getDayWindow } from '../dayWindows';
import {
  findQuickIdeas,
  hasEnded,
  isInWindow,
  mergeDayLists,
  scheduleEvent,
} from '../eventSchedule';

const nowMs = Date.parse(NOW);

function buildScheduledEvent(start: string, end: string | null, overrides = {}) {
  const toInstant = (time: string) => `2027-05-${time}:00+02:00`;
  return scheduleEvent(
    buildEvent({ startsAt: toInstant(start), endsAt: end && toInstant(end), ...overrides }),
  );
}

test('an all-day event on the day of a clock change belongs to that day only', () => {
  const event = scheduleEvent(
    buildEvent({
      isAllDay: true,
      startsAt: '2027-03-28T00:00:00+01:00',
      endsAt: '2027-03-29T00:00:00+02:00',
    }),
  );
  const dates = ['2027-03-27', '2027-03-28', '2027-03-29'];

  expect(dates.filter((date) => isInWindow(event, getDayWindow({ date }, nowMs)))).toEqual([
    '2027-03-28',
  ]);
});

test.each([
  ['runs past midnight', '12T23:00', '13T03:00', 'tomorrow', true],
  ['ends at midnight', '12T20:00', '13T00:00', 'tomorrow', false],
  ['has no end and starts late today', '12T23:00', null, 'tomorrow', false],
  ['ends on Friday at 18:00', '14T16:00', '14T18:00', 'weekend', false],
  ['runs into Friday evening', '14T16:00', '14T18:01', 'weekend', true],
  ['starts on Monday at midnight', '17T00:00', null, 'weekend', false],
] as const)(
  'an event that %s (%s to %s) is in the window of %s: %s',
  (_name, start, end, day, expected) => {
    expect(isInWindow(buildScheduledEvent(start, end), getDayWindow(day, nowMs))).toBe(expected);
  },
);

test.each([
  ['12T15:31', false],
  ['12T15:30', true],
])('at 17:30 an event without an end that began on %s has ended: %s', (start, expected) => {
  expect(hasEnded(buildScheduledEvent(start, null), nowMs)).toBe(expected);
});

test.each([
  ['starts in exactly three hours', '12T20:30', null, 1],
  ['starts a minute later', '12T20:31', null, 0],
  ['runs for another 61 minutes', '12T16:00', '12T18:31', 1],
  ['runs for exactly another hour', '12T16:00', '12T18:30', 0],
  ['has started and has no end', '12T17:00', null, 0],
])('an event that %s (%s to %s) yields %i quick ideas', (_name, start, end, expectedCount) => {
  expect(findQuickIdeas([buildScheduledEvent(start, end)], nowMs)).toHaveLength(expectedCount);
});

test('quick ideas put upcoming events first and long-running ones last', () => {
  const events = [
    buildScheduledEvent('01T10:00', '30T18:00', { id: 'exhibition', isLongRunning: true }),
    buildScheduledEvent('12T16:00', '12T22:00', { id: 'running' }),
    buildScheduledEvent('12T18:00', null, { id: 'upcoming' }),
  ];

  expect(findQuickIdeas(events, nowMs).map(({ event }) => event.id)).toEqual([
    'upcoming',
    'running',
    'exhibition',
  ]);
});

test('an event in two day lists is merged into one entry', () => {
  const party = buildScheduledEvent('14T23:00', '15T04:00');

  expect(mergeDayLists([[party], [party]])).toEqual([party]);
});
