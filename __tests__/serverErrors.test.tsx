import { fireEvent, screen } from '@testing-library/react-native';

import { buildArticle, buildEvent } from '@/test-utils/factories';
import { createErrorResponse, stallRequest } from '@/test-utils/fakeServer';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithEvents,
} from '@/test-utils/renderApp';
import { createTestPhone, type TestPhone } from '@/test-utils/testPhone';

const BANNER = 'Server problem – showing saved data';

async function relaunchWithFailingEvents(status = 500) {
  const phone = await renderWithEvents([buildEvent({ title: 'Jazznacht' })]);
  phone.server.on('GET /events', () => createErrorResponse(status, 'server_error'));
  await relaunchApp(phone);
  phone.server.requests = [];
  return phone;
}

function countRequests({ server }: TestPhone, request: string) {
  return server.requests.filter((other) => other === request).length;
}

test.each([500, 503])('after a JSON %i, the cached list shows with a banner', async (status) => {
  await relaunchWithFailingEvents(status);
  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('the list reloads and the banner goes once the server has recovered', async () => {
  const phone = await relaunchWithFailingEvents();
  phone.server.on('GET /events', () => ({ results: [buildEvent({ title: 'Lesung' })] }));

  await advanceTime(1000);
  await advanceTime();

  expect(screen.getByText('Lesung')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('the banner stays while a retry is pending', async () => {
  const phone = await relaunchWithFailingEvents();
  phone.server.on('GET /events', stallRequest);
  await advanceTime(2000);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('only the failed lists are retried, four times in the first 15 seconds', async () => {
  const phone = await relaunchWithFailingEvents();
  // With any jitter, the fourth retry follows within 15 seconds and the fifth after 15.5.
  await advanceTime(15_100);
  expect(countRequests(phone, 'GET /events?date=2027-05-12')).toBe(4);
  expect(countRequests(phone, 'GET /cities')).toBe(0);
});

test('a failed next page shows no banner, since the loaded pages are current', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /news', ({ query }) =>
    query.has('cursor')
      ? createErrorResponse(500, 'server_error')
      : { results: [buildArticle()], nextPageUrl: '/news?cursor=next' },
  );
  await renderApp(phone, { url: '/news' });

  fireEvent(screen.getByText('Nachtlinien fahren öfter'), 'endReached');
  await advanceTime();

  expect(phone.server.requests).toContain('GET /news?cursor=next');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('after a 500, Retry loads the list', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /events', () => createErrorResponse(500, 'server_error'));
  await renderApp(phone);
  phone.server.on('GET /events', () => ({ results: [buildEvent({ title: 'Jazznacht' })] }));

  await pressControl('Retry');

  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
});

test.each(['/', '/event/jazz', '/post/isar', '/legal/terms'])(
  'Retry on %s shows the loading state while it waits',
  async (url) => {
    const phone = createTestPhone();
    phone.server.on('GET .*', () => createErrorResponse(500, 'server_error'));
    await renderApp(phone, { url });
    phone.server.on('GET .*', stallRequest);

    await pressControl('Retry');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  },
);

test('an unknown category from a newer server shows as "Other"', async () => {
  await renderWithEvents([buildEvent({ category: 'sport' })]);

  expect(screen.getByLabelText(/^Jazznacht am Fluss .* Other · /)).toBeOnTheScreen();
});
