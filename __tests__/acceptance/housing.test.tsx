import { fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '@/test-utils/factories';
import { serveListings } from '@/test-utils/fakeListings';
import { pressControl, renderApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

test('acceptance check 11: housing rent filter', async () => {
  const phone = createTestPhone();
  serveListings(phone, [buildListing({ rentTotal: 900 }), buildListing({ rentTotal: 1400 })]);
  await renderApp(phone, { url: '/housing' });
  expect(screen.getByText(/^€1,400/)).toBeOnTheScreen();

  await pressControl('Filters');
  fireEvent.changeText(screen.getByLabelText('Maximum rent'), '1000');
  await pressControl('Show listings');

  expect(screen.getByText('€900')).toBeOnTheScreen();
  expect(screen.queryByText(/^€1,400/)).toBeNull();
});
