import { screen, within } from '@testing-library/react-native';

import {
  buildEventAt,
  createLocatedPhone,
  getListedTitles,
  getPinLabels,
  openRadar,
} from '@/test-utils/radar';
import { pressControl } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

test('acceptance check 5: location permission denied', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEventAt(0, { title: 'Jazznacht' })];
  await openRadar(phone, 'München');
  expect(phone.services.location.getLocation).not.toHaveBeenCalled();

  await pressControl('Near me');

  expect(screen.getByRole('switch', { name: 'Near me' })).not.toBeChecked();
  expect(screen.getByText(/^Allow location for Ringsum in your device settings/)).toBeOnTheScreen();
  expect(getPinLabels()).toEqual(['Jazznacht · Isarbühne']);
});

test('acceptance check 6: nearby radius', async () => {
  const events = [buildEventAt(2000, { title: 'Lesung' }), buildEventAt(8000, { title: 'Disco' })];
  await openRadar(createLocatedPhone(events));

  await pressControl('Near me');

  expect(getListedTitles()).toEqual(['Lesung']);
  expect(within(screen.getByTestId('radar-list')).getByText(/· 2 km ·/)).toBeOnTheScreen();
});
