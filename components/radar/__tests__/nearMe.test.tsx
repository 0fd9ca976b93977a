import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL } from '@/test-utils/fakeServer';
import {
  buildEventAt,
  createLocatedPhone,
  getListedTitles,
  openRadar,
  USER_POSITION,
} from '@/test-utils/radar';
import { advanceTime, pressControl, returnToForeground } from '@/test-utils/renderApp';
import { offsetPosition } from '@/utils/mapGeometry';

const LATER = '2027-05-12T18:00:00+02:00';

async function turnOnNearMe(phone, cityName?: string) {
  await openRadar(phone, cityName);
  await pressControl('Near me');
}

function createPhoneWithResult(result) {
  const phone = createLocatedPhone([buildEventAt(1000, { title: 'Jazz' })]);
  phone.services.location.getLocation.mockResolvedValueOnce(result);
  return phone;
}

function getToggle() {
  return screen.getByRole('switch', { name: 'Near me' });
}

test('lists the events within 5 km, nearest first', async () => {
  const events = [4990, 300, 5010, 2000].map((meters) =>
    buildEventAt(meters, { title: `${meters}` }),
  );
  await turnOnNearMe(createLocatedPhone(events));
  expect(getListedTitles()).toEqual(['300', '2000', '4990']);
});

test('lists the nearest 100 of 101 events and says so', async () => {
  const events = Array.from({ length: 101 }, (_, index) =>
    buildEventAt(1010 - index * 10, { title: `${1010 - index * 10}` }),
  );
  await turnOnNearMe(createLocatedPhone(events));
  expect(getListedTitles()).toHaveLength(100);
  expect(getListedTitles().at(-1)).toBe('1000');
  expect(screen.getByText('The nearest 100 within 5 km')).toBeOnTheScreen();
});

test('lists nearby events while another city is selected', async () => {
  await turnOnNearMe(createLocatedPhone([buildEventAt(1000, { title: 'Jazz' })]), 'Nürnberg');
  expect(getListedTitles()).toEqual(['Jazz']);
});

test('applies the filter chips to the nearby list', async () => {
  const events = [buildEventAt(500), buildEventAt(900, { title: 'Hofkonzert', isFree: true })];
  await turnOnNearMe(createLocatedPhone(events));
  await pressControl('Free only');
  expect(getListedTitles()).toEqual(['Hofkonzert']);
});

test('says so when nothing is nearby', async () => {
  await turnOnNearMe(createLocatedPhone([buildEventAt(8000)]));
  expect(screen.getByText('Nothing on nearby')).toBeOnTheScreen();
});

test('lists events from an approximate position, with a notice', async () => {
  await turnOnNearMe(createPhoneWithResult({ position: USER_POSITION, isApproximate: true }));
  expect(getListedTitles()).toEqual(['Jazz']);
  expect(screen.getByText(/^Your location is approximate/)).toBeOnTheScreen();
});

test.each([
  ['denied', 'No access to your location'],
  ['blocked', 'Location is blocked'],
  ['servicesOff', 'Location services are off'],
  ['unavailable', 'Location not found'],
])('turns off and explains the failure %s', async (failure, title) => {
  await turnOnNearMe(createPhoneWithResult({ failure }));
  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('opens the system settings when the permission is blocked', async () => {
  const phone = createPhoneWithResult({ failure: 'blocked' });
  await turnOnNearMe(phone);
  await pressControl('Open settings');
  expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('lists events on Retry after a timeout', async () => {
  await turnOnNearMe(createPhoneWithResult({ failure: 'unavailable' }));
  await pressControl('Retry');
  expect(getListedTitles()).toEqual(['Jazz']);
});

test('ignores a position that arrives after it was turned off', async () => {
  const fix = { position: USER_POSITION, isApproximate: false };
  const lateFix = { then: (resolve) => setTimeout(() => resolve(fix), 5000) };
  await turnOnNearMe(createPhoneWithResult(lateFix));
  expect(getToggle()).toBeBusy();
  await pressControl('Near me');
  await advanceTime(5000);
  expect(getToggle()).not.toBeChecked();
});

test('turns off when the user picks a city', async () => {
  await turnOnNearMe(createLocatedPhone([]));
  await pressControl(/^Choose a city/);
  await pressControl('München');
  expect(getToggle()).not.toBeChecked();
});

test('updates the position without a prompt on return to the app', async () => {
  const phone = createPhoneWithResult({ position: { lat: 49, lon: 12 }, isApproximate: false });
  await turnOnNearMe(phone);
  await returnToForeground(LATER);
  expect(phone.services.location.getLocation).toHaveBeenLastCalledWith({ canPrompt: false });
  expect(getListedTitles()).toEqual(['Jazz']);
});

test('reads no position while location is off in Settings', async () => {
  const phone = createLocatedPhone([]);
  phone.services.storage.values.set('settings:v1', JSON.stringify({ locationEnabled: false }));
  await turnOnNearMe(phone);
  expect(phone.services.location.getLocation).not.toHaveBeenCalled();
  expect(screen.getByText('You can switch it back on in Ringsum’s settings.')).toBeOnTheScreen();
});

describe('privacy', () => {
  const events = [
    buildEventAt(1000, { title: 'Jazz', thumbnailUrl: '/media/jazz.jpg' }),
    buildEventAt(31_000, { title: 'Film', thumbnailUrl: '/media/film.jpg' }),
  ];

  function getServerImageUrls() {
    const sources = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);
    return sources.filter((source) => source.startsWith(API_URL));
  }

  async function recordTraffic(position, pinLabel: string) {
    const phone = createLocatedPhone(events, position);
    await turnOnNearMe(phone);
    const listImageUrls = getServerImageUrls();
    await pressControl(pinLabel);
    const imageUrls = [...listImageUrls, ...getServerImageUrls()];
    screen.unmount();
    return { requests: phone.server.requests, imageUrls };
  }

  test('requests, images included, are the same wherever the user is', async () => {
    const south = await recordTraffic(USER_POSITION, 'Jazz · Isarbühne');
    const north = await recordTraffic(offsetPosition(USER_POSITION, 0, 30_000), 'Film · Isarbühne');
    expect(north).toEqual(south);
    expect(north.imageUrls).toEqual([]);
  });

  test('the pin card shows the image while Near me is off', async () => {
    await openRadar(createLocatedPhone(events), 'München');
    await pressControl('Jazz · Isarbühne');
    expect(getServerImageUrls()).toEqual([`${API_URL}/media/jazz.jpg`]);
  });

  test('a nearby pin card closes when the position is lost', async () => {
    const phone = createLocatedPhone(events);
    await turnOnNearMe(phone);
    await pressControl('Jazz · Isarbühne');
    phone.services.location.getLocation.mockResolvedValue({ failure: 'blocked' });
    await returnToForeground(LATER);
    expect(getServerImageUrls()).toEqual([]);
    expect(screen.getByText('Location is blocked')).toBeOnTheScreen();
  });

  test('the position stays out of storage', async () => {
    const phone = createLocatedPhone(events, { lat: 48.14987, lon: 11.56789 });
    await turnOnNearMe(phone);
    await advanceTime(5000);
    const storedText = [...phone.services.storage.values.values()].join();
    expect(storedText).toContain('Jazz');
    expect(storedText).not.toMatch(/48\.14987|11\.56789/);
  });
});
