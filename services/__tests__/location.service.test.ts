import * as Location from 'expo-location';

import { locationService } from '../location.service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const device = jest.mocked(Location);
const COORDS = { latitude: 48.1, longitude: 11.5, accuracy: 30 };
const FIX = { position: { lat: 48.1, lon: 11.5 }, isApproximate: false };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  device.hasServicesEnabledAsync.mockResolvedValue(true);
  device.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  device.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });
  device.getLastKnownPositionAsync.mockResolvedValue(null);
});

async function getLocation(canPrompt = true) {
  const result = locationService.getLocation({ canPrompt });
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

test('returns the current position', async () => {
  expect(await getLocation()).toEqual(FIX);
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reports a refusal with canAskAgain %s as %s', async (canAskAgain, failure) => {
  device.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  expect(await getLocation()).toEqual({ failure });
});

test('reports that location services are off', async () => {
  device.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await getLocation()).toEqual({ failure: 'servicesOff' });
});

test('shows no prompt without canPrompt', async () => {
  device.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await getLocation(false)).toEqual({ failure: 'denied' });
  expect(device.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('falls back to the last known position after 10 seconds', async () => {
  device.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  device.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDS });
  expect(await getLocation()).toEqual(FIX);
});

test('reports a timeout without a last known position as unavailable', async () => {
  device.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  expect(await getLocation()).toEqual({ failure: 'unavailable' });
});

test('reports a native error as unavailable', async () => {
  device.hasServicesEnabledAsync.mockRejectedValue(new Error('No provider'));
  expect(await getLocation()).toEqual({ failure: 'unavailable' });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'marks the position as approximate for the permission %j',
  async (details) => {
    device.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await getLocation()).toEqual({ ...FIX, isApproximate: true });
  },
);
