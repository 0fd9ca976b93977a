import { screen } from '@testing-library/react-native';

import { buildEvent } from '@/test-utils/factories';
import { stallRequest } from '@/test-utils/fakeServer';
import { pressControl, renderWithEvents } from '@/test-utils/renderApp';

function openDetail(overrides = {}, otherEvents = []) {
  return renderWithEvents([buildEvent({ id: 'jazz', ...overrides }), ...otherEvents], {
    url: '/event/jazz',
  });
}

test('the detail renders from the list row while its request is pending', async () => {
  const phone = await renderWithEvents([buildEvent()]);
  phone.server.on('GET /events/:id', stallRequest);

  await pressControl(/^Jazznacht am Fluss/);

  expect(screen.getByText('Uferweg 12, München')).toBeOnTheScreen();
});

test('Tickets opens the ticket link', async () => {
  const phone = await openDetail({ ticketUrl: 'https://example.org/tickets' });

  await pressControl('Tickets');

  expect(phone.services.openUrl).toHaveBeenCalledWith('https://example.org/tickets');
});

test('a link without https has no button', async () => {
  await openDetail({ ticketUrl: 'http://example.org/tickets', organiserUrl: 'not a link' });

  expect(screen.queryByLabelText(/Tickets|Website|Organiser/)).toBeNull();
});

test('a maps app that cannot be opened is reported', async () => {
  const phone = await openDetail();
  phone.services.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressControl('Route');

  expect(screen.getByText('That could not be opened on this device.')).toBeOnTheScreen();
});

test('Share sends title, time, venue and the link to the share page', async () => {
  const phone = await openDetail();

  await pressControl('Share');

  expect(phone.services.sharing.shareText.mock.calls[0][0].message).toBe(
    'Jazznacht am Fluss\nWednesday, 12\u00A0May, 21:00\nIsarbühne\nhttps://api.ringsum.test/share/events/jazz',
  );
});

test("the calendar file is shared from the event's share page", async () => {
  const phone = await openDetail();

  await pressControl(/^Send as an invitation/);

  expect(phone.services.sharing.shareCalendarFile).toHaveBeenCalledWith(
    'https://api.ringsum.test/share/events/jazz.ics',
  );
});

test('the date row adds the event to the calendar with its location', async () => {
  const phone = await openDetail();

  await pressControl(/Calendar$/);

  expect(phone.services.calendar.addEntry).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Jazznacht am Fluss',
      location: 'Isarbühne, Uferweg 12, München',
    }),
  );
});

test('a cancelled event offers neither tickets nor the calendar', async () => {
  await openDetail({ status: 'cancelled', ticketUrl: 'https://example.org/tickets' });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Tickets|Calendar/)).toBeNull();
});

test('suggestions are the five nearest events within 1 km on the same day', async () => {
  const nearEvents = [6, 5, 4, 3, 2, 1].map((step) =>
    buildEvent({ title: `Nah ${step}`, lat: 48.137 + step / 1000 }),
  );
  const farEvent = buildEvent({ title: 'Fern', lat: 48.147 });
  const laterEvent = buildEvent({ title: 'Morgen', startsAt: '2027-05-13T20:00:00+02:00' });

  await openDetail({}, [farEvent, laterEvent, ...nearEvents]);

  expect(screen.getAllByText(/^(Nah|Fern|Morgen)/).map((title) => title.props.children)).toEqual([
    'Nah 1',
    'Nah 2',
    'Nah 3',
    'Nah 4',
    'Nah 5',
  ]);
});

test('a party of the night before is not suggested for an evening event', async () => {
  const party = buildEvent({
    title: 'Nachtschicht',
    startsAt: '2027-05-12T23:00:00+02:00',
    endsAt: '2027-05-13T04:00:00+02:00',
  });

  await openDetail({ startsAt: '2027-05-13T20:00:00+02:00' }, [party]);

  expect(screen.queryByText('Nachtschicht')).toBeNull();
});

test('a link to an unknown event says so', async () => {
  await renderWithEvents([], { url: '/event/unknown' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('Back leads to the tabs after a cold start from a link', async () => {
  await openDetail();

  await pressControl('Back');

  expect(screen.getByText('All events')).toBeOnTheScreen();
});
