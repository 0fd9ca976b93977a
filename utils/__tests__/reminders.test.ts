import { buildEvent, NOW } from '@/test-utils/factories';

import { planReminders } from '../reminders';
import { translators } from '../translation';

function planTriggers(events: ReturnType<typeof buildEvent>[], now = NOW) {
  return planReminders(events, Date.parse(now), translators.en).map(({ triggerMs }) =>
    new Date(triggerMs).toISOString(),
  );
}

test('an event that has started gets no reminder', () => {
  expect(planTriggers([buildEvent({ startsAt: '2027-05-12T17:00:00+02:00' })])).toEqual([]);
});

test('an all-day event on the day of a clock change is announced at 09:00', () => {
  const event = buildEvent({
    isAllDay: true,
    startsAt: '2027-10-31T00:00:00+02:00',
    endsAt: '2027-11-01T00:00:00+01:00',
  });

  expect(planTriggers([event])).toEqual(['2027-10-31T08:00:00.000Z']);
});

test('only the 60 soonest reminders are planned', () => {
  const events = Array.from({ length: 70 }, (_, index) =>
    buildEvent({ startsAt: new Date(Date.UTC(2027, 5, 70 - index, 18)).toISOString() }),
  );

  const triggers = planTriggers(events);

  expect([triggers.length, triggers[0]]).toEqual([60, '2027-06-01T17:00:00.000Z']);
});

test('markup in a title stays text', () => {
  const [reminder] = planReminders(
    [buildEvent({ title: '<b>%{time}</b> $&' })],
    Date.parse(NOW),
    translators.de,
  );

  expect(reminder).toMatchObject({ title: '<b>%{time}</b> $&', body: '21:00 Uhr · Isarbühne' });
});
