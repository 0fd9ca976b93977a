import { screen } from '@testing-library/react-native';

import type { EventDetail } from '@/store/api/generated';
import { offsetPosition } from '@/utils/mapGeometry';

import { buildEvent } from './factories';
import { pressControl, renderApp } from './renderApp';
import { createTestPhone, type TestPhone } from './testPhone';

export const USER_POSITION = { lat: 48.13721, lon: 11.57543 };

/** Builds an event `distanceMeters` north of `USER_POSITION`. */
export function buildEventAt(distanceMeters: number, overrides: Partial<EventDetail> = {}) {
  return buildEvent({ ...offsetPosition(USER_POSITION, 0, distanceMeters), ...overrides });
}

/** A phone whose user grants the location permission. */
export function createLocatedPhone(events: EventDetail[], position = USER_POSITION) {
  const phone = createTestPhone();
  phone.server.events = events;
  phone.services.location.getLocation.mockResolvedValue({ position, isApproximate: false });
  return phone;
}

export async function openRadar(phone: TestPhone, cityName?: string) {
  const app = await renderApp(phone, { url: '/radar' });
  if (cityName) {
    await pressControl(/^Choose a city/);
    await pressControl(cityName);
  }
  return app;
}

export function getPinLabels(): string[] {
  return screen
    .queryAllByTestId('map-pin')
    .map((pin) => pin.props.accessibilityLabel)
    .sort();
}

/** Includes the rows that the virtualized list has not rendered yet. */
export function getListedTitles(): string[] {
  return screen.getByTestId('radar-list').props.data.map((event: EventDetail) => event.title);
}
