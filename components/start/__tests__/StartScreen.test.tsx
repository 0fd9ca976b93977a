import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { buildEvent } from '@/test-utils/factories';
import { stallRequest } from '@/test-utils/fakeServer';
import {
  advanceTime,
  pickDate,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithEvents,
  returnToForeground,
} from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^Save: /)
    .map((button) => button.props.accessibilityLabel.replace('Save: ', ''));
}

function buildExhibitions(count: number) {
  const period = { startsAt: '2027-03-01T00:00:00+01:00', endsAt: '2027-09-01T00:00:00+02:00' };
  return Array.from({ length: count }, (_, index) =>
    buildEvent({
      ...period,
      title: `Ausstellung ${index}`,
      category: 'exhibition',
      isAllDay: true,
      isLongRunning: true,
    }),
  );
}

test('events are listed by start time', async () => {
  await renderWithEvents([
    buildEvent({ title: 'Disco', startsAt: '2027-05-12T23:00:00+02:00' }),
    buildEvent({ title: 'Kino', startsAt: '2027-05-12T21:15:00+02:00' }),
  ]);

  expect(listRowTitles()).toEqual(['Kino', 'Disco']);
});

test('choosing a city shows only its events', async () => {
  await renderWithEvents([
    buildEvent({ title: 'Isarjazz' }),
    buildEvent({ title: 'Burgfest', cityId: 'nuernberg' }),
  ]);

  await pressControl(/^Choose a city/);
  await pressControl('Nürnberg');

  expect(listRowTitles()).toEqual(['Burgfest']);
});

test('city, day and filter chips send no request', async () => {
  const phone = await renderWithEvents([buildEvent()]);
  phone.server.requests = [];

  for (const label of [/^Choose a city/, 'Nürnberg', 'Weekend', 'Free only', 'Cinema'])
    await pressControl(label);

  expect(phone.server.requests).toEqual([]);
});

test('a category filter also applies to the highlights', async () => {
  await renderWithEvents([buildEvent({ isHighlight: true }), buildEvent({ category: 'cinema' })]);
  expect(screen.getByText('Highlights')).toBeOnTheScreen();

  await pressControl('Cinema');

  expect(screen.queryByText('Highlights')).toBeNull();
});

test('the Free row starts with the events that are not highlights', async () => {
  const free = { isFree: true, priceMin: null };
  await renderWithEvents([
    buildEvent({
      ...free,
      title: 'Hoffest',
      isHighlight: true,
      startsAt: '2027-05-12T21:00:00+02:00',
    }),
    buildEvent({ ...free, title: 'Chorprobe', startsAt: '2027-05-12T22:00:00+02:00' }),
  ]);

  const freeCards = screen.getAllByLabelText(/Isarbühne · Free$/);

  expect(freeCards.map((card) => card.props.accessibilityLabel.split(' · ')[0])).toEqual([
    'Chorprobe',
    'Hoffest',
  ]);
});

test('the heading of the list names the active filters', async () => {
  await renderWithEvents([buildEvent({ category: 'family', isFree: true, priceMin: null })]);

  await pressControl('Free only');
  await pressControl('Family');

  expect(screen.getByRole('header', { name: 'Family · Free' })).toBeOnTheScreen();
});

test('"Up to €10" keeps free and cheap events', async () => {
  await renderWithEvents([
    buildEvent({ title: 'Frei', isFree: true, priceMin: null }),
    buildEvent({ title: 'Zehn', priceMin: 10 }),
    buildEvent({ title: 'Teurer', priceMin: 10.5 }),
    buildEvent({ title: 'Unbekannt', priceMin: null }),
  ]);

  await pressControl('Up to €10');

  expect(listRowTitles()).toEqual(['Frei', 'Zehn']);
});

test("30 exhibitions collapse into one row above tonight's event", async () => {
  await renderWithEvents([...buildExhibitions(30), buildEvent({ title: 'Jazznacht' })]);

  expect(screen.getByText('30 run for longer')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['Jazznacht']);
});

test.each([/^4 run for longer/, 'Exhibition'])(
  'pressing %s shows the long-running events',
  async (label) => {
    await renderWithEvents(buildExhibitions(4));

    await pressControl(label);

    expect(listRowTitles()).toHaveLength(4);
  },
);

test('the weekend has a header for each day with events', async () => {
  await renderWithEvents([
    buildEvent({ startsAt: '2027-05-14T20:00:00+02:00' }),
    buildEvent({ startsAt: '2027-05-16T11:00:00+02:00' }),
  ]);

  await pressControl('Weekend');

  expect(screen.getAllByText(/day, \d+ May$/).map((header) => header.props.children)).toEqual([
    'Friday, 14\u00A0May',
    'Sunday, 16\u00A0May',
  ]);
});

test('a picked date loads and lists that day', async () => {
  await renderWithEvents([
    buildEvent({ title: 'Pfingstdult', startsAt: '2027-05-27T10:00:00+02:00' }),
  ]);

  await pressControl('Choose a date');
  await pickDate('2027-05-27');

  expect(listRowTitles()).toEqual(['Pfingstdult']);
});

test('late at night, quick ideas include an event after midnight', async () => {
  await renderWithEvents([buildEvent({ startsAt: '2027-05-13T00:30:00+02:00' })], {
    now: '2027-05-12T23:00:00+02:00',
  });

  expect(screen.getByText('Starts in 1.5 h')).toBeOnTheScreen();
});

test('an event leaves the list when it ends', async () => {
  await renderWithEvents([
    buildEvent({ startsAt: '2027-05-12T16:00:00+02:00', endsAt: '2027-05-12T17:31:00+02:00' }),
  ]);
  expect(listRowTitles()).toHaveLength(1);

  await advanceTime(MINUTE_MS);

  expect(listRowTitles()).toEqual([]);
});

test("at midnight tomorrow's list becomes today's without a connection", async () => {
  const phone = await renderWithEvents(
    [buildEvent({ title: 'Frühschoppen', startsAt: '2027-05-13T10:00:00+02:00' })],
    { now: '2027-05-12T23:59:00+02:00' },
  );
  phone.server.isReachable = false;

  await advanceTime(MINUTE_MS);

  expect(listRowTitles()).toEqual(['Frühschoppen']);
});

test('an open-ended event stays listed past midnight', async () => {
  await renderWithEvents(
    [buildEvent({ title: 'Nachtkino', startsAt: '2027-05-12T23:30:00+02:00' })],
    { now: '2027-05-13T00:45:00+02:00' },
  );

  expect(listRowTitles()).toEqual(['Nachtkino']);
});

test('on return after a week in the background Start shows the new day', async () => {
  await renderWithEvents([
    buildEvent({ title: 'Alt' }),
    buildEvent({ title: 'Neu', startsAt: '2027-05-19T21:00:00+02:00' }),
  ]);

  await returnToForeground('2027-05-19T12:00:00+02:00');

  expect(listRowTitles()).toEqual(['Neu']);
});

test('pull to refresh loads new events', async () => {
  const phone = await renderWithEvents([]);
  phone.server.events = [buildEvent({ title: 'Neu' })];

  act(() => screen.getByTestId('start-list').props.refreshControl.props.onRefresh());
  await advanceTime();

  expect(listRowTitles()).toEqual(['Neu']);
});

test('after a relaunch the cached list shows before any reply', async () => {
  const phone = await renderWithEvents([buildEvent({ title: 'Jazznacht' })]);
  phone.server.on('GET /events', stallRequest);
  phone.server.on('GET /cities', stallRequest);

  await relaunchApp(phone);

  expect(listRowTitles()).toEqual(['Jazznacht']);
});

test('the list loads by itself when the connection returns', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ title: 'Jazznacht' })];
  phone.setConnected(false);
  await renderApp(phone);

  act(() => phone.setConnected(true));
  await advanceTime();
  await advanceTime();

  expect(listRowTitles()).toEqual(['Jazznacht']);
});

test('an empty filter result offers to reset the filters', async () => {
  await renderWithEvents([buildEvent({ title: 'Jazznacht' })]);
  await pressControl('Cinema');

  await pressControl('Reset filters');

  expect(listRowTitles()).toEqual(['Jazznacht']);
});

test('Start keeps its day when the user visits another tab', async () => {
  await renderWithEvents([]);
  await pressControl('Tomorrow');

  await pressControl('News');
  await pressControl('Start');

  expect(screen.getByLabelText('Tomorrow')).toBeSelected();
});
