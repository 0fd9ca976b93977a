import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test-utils/renderApp';
import { buildSearchResults, typeQuery } from '@/test-utils/search';
import { createTestPhone } from '@/test-utils/testPhone';

test('acceptance check 12: search with no results', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /search', () => buildSearchResults());
  await renderApp(phone);
  await pressControl('Search');

  await typeQuery('zzqx');

  expect(phone.server.requests).toContain('GET /search?query=zzqx');
  expect(screen.getByText('No matches. Try another word or city.')).toBeOnTheScreen();
});
