import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildEvent } from '@/test-utils/factories';
import { createErrorResponse, stallRequest } from '@/test-utils/fakeServer';
import {
  buildEventAt,
  createLocatedPhone,
  getListedTitles,
  getPinLabels,
  openRadar,
} from '@/test-utils/radar';
import { pressControl, relaunchApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

const JAZZ_PIN = 'Jazz · Isarbühne';
const FILM_PIN = 'Film · Isarbühne';

function createPhoneWithTwoEvents(filmOverrides = {}) {
  return createLocatedPhone([
    buildEventAt(0, { id: 'jazz', title: 'Jazz' }),
    buildEventAt(2000, { title: 'Film', ...filmOverrides }),
  ]);
}

test('shows only the pins of the selected city', async () => {
  await openRadar(createPhoneWithTwoEvents({ cityId: 'nuernberg' }), 'München');
  expect(getPinLabels()).toEqual([JAZZ_PIN]);
});

test.each([
  ['Tomorrow', { startsAt: '2027-05-13T20:00:00+02:00' }],
  ['Cinema', { category: 'cinema' }],
  ['Free only', { isFree: true }],
])('filters the pins by the %s chip', async (label, filmOverrides) => {
  await openRadar(createPhoneWithTwoEvents(filmOverrides), 'München');
  await pressControl(label);
  expect(getPinLabels()).toEqual([FILM_PIN]);
});

test('splits a cluster into its pins when it is tapped', async () => {
  await openRadar(createPhoneWithTwoEvents());
  expect(getPinLabels()).toEqual(['2 events']);
  await pressControl('2 events');
  expect(getPinLabels()).toEqual([FILM_PIN, JAZZ_PIN]);
});

test.each([1, 2, 3, 4, 5])('opens event %i of five at one venue', async (number) => {
  const events = [1, 2, 3, 4, 5].map((id) => buildEvent({ id: `${id}`, title: `Film ${id}` }));
  const app = await openRadar(createLocatedPhone(events));
  await pressControl('5 events');
  await pressControl(new RegExp(`^Film ${number}`));
  expect(app.getPathname()).toBe(`/event/${number}`);
});

test('lists long-running events last', async () => {
  const exhibition = {
    startsAt: '2027-04-01T10:00:00+02:00',
    endsAt: '2027-08-01T18:00:00+02:00',
    isLongRunning: true,
  };
  await openRadar(createPhoneWithTwoEvents(exhibition));
  await pressControl('List 2 events');
  expect(getListedTitles()).toEqual(['Jazz', 'Film']);
});

describe('the pin card', () => {
  async function openCard() {
    const phone = createPhoneWithTwoEvents({ isFree: true });
    const app = await openRadar(phone, 'München');
    await pressControl(JAZZ_PIN);
    return { app, phone };
  }

  test('names the venue once', async () => {
    await openCard();

    expect(screen.getAllByText(/Isarbühne/)).toHaveLength(1);
  });

  test('leads to the event', async () => {
    const { app } = await openCard();
    await pressControl('Details');
    expect(app.getPathname()).toBe('/event/jazz');
  });

  test('opens the route to the venue', async () => {
    const { phone } = await openCard();
    await pressControl('Route');
    expect(phone.services.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=48.13721,11.57543',
    );
  });

  test.each(['Close', 'Map'])('closes on a tap on %s', async (label) => {
    await openCard();
    await pressControl(label);
    expect(screen.queryByLabelText('Details')).toBeNull();
  });

  test('closes on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCard();
    act(() => void addListener.mock.lastCall[1]());
    expect(screen.queryByLabelText('Details')).toBeNull();
  });

  test('stays closed after a filter hid its event', async () => {
    await openCard();
    await pressControl('Free only');
    await pressControl('Free only');
    expect(screen.queryByLabelText('Details')).toBeNull();
  });
});

test('shows a progress indicator while the day loads', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /events', stallRequest);
  await openRadar(phone);
  expect(screen.getByText('Loading events')).toBeOnTheScreen();
});

test('offers tomorrow when today has no events', async () => {
  const event = buildEvent({ title: 'Film', startsAt: '2027-05-13T20:00:00+02:00' });
  await openRadar(createLocatedPhone([event]));
  await pressControl('See tomorrow');
  expect(getPinLabels()).toEqual([FILM_PIN]);
});

test('loads the pins on Retry after a server error', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /events', () => createErrorResponse(500, 'server_error'));
  await openRadar(phone);
  phone.server.on('GET /events', () => ({ results: [buildEvent({ title: 'Jazz' })] }));
  await pressControl('Retry');
  expect(getPinLabels()).toEqual([JAZZ_PIN]);
});

test('shows the cached pins with a notice when offline without tiles', async () => {
  const phone = createLocatedPhone([buildEvent({ title: 'Jazz' })]);
  await openRadar(phone);
  phone.server.isReachable = false;
  await relaunchApp(phone, { url: '/radar' });
  expect(getPinLabels()).toEqual([JAZZ_PIN]);
  expect(screen.getByText('The map is not loading. The events still show.')).toBeOnTheScreen();
});
