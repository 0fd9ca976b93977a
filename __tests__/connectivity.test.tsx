import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { buildArticle, buildEvent } from '@/test-utils/factories';
import { stallRequest } from '@/test-utils/fakeServer';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithEvents,
} from '@/test-utils/renderApp';
import { createTestPhone, type TestPhone } from '@/test-utils/testPhone';

const BANNER = 'Offline – showing saved data';

async function setConnected(phone: TestPhone, isConnected: boolean) {
  act(() => phone.setConnected(isConnected));
  await advanceTime();
  await advanceTime();
}

function serveArticle({ server }: TestPhone, title: string) {
  server.on('GET /news', () => ({ results: [buildArticle({ title })], nextPageUrl: null }));
}

test('a reconnect reloads the list on screen and removes the banner', async () => {
  const phone = createTestPhone();
  serveArticle(phone, 'Gestern');
  await renderApp(phone, { url: '/news' });
  await setConnected(phone, false);
  serveArticle(phone, 'Heute');

  await setConnected(phone, true);

  expect(screen.getByText('Heute')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a reconnect keeps the offline copy of a list that is not on screen', async () => {
  const phone = createTestPhone();
  serveArticle(phone, 'Gestern');
  await renderApp(phone, { url: '/news' });
  await pressControl('Nürnberg');

  await setConnected(phone, false);
  await setConnected(phone, true);

  phone.server.isReachable = false;
  await relaunchApp(phone, { url: '/news' });
  expect(screen.getByText('Gestern')).toBeOnTheScreen();
});

test('the banner goes within 5 seconds of the server’s return', async () => {
  const phone = await renderWithEvents([buildEvent()]);
  phone.server.on('GET .*', () => Promise.reject(new TypeError('Network request failed')));
  await relaunchApp(phone);
  phone.server.on('GET .*', () => ({ results: [] }));

  await advanceTime(5_100);
  await advanceTime();

  expect(screen.queryByText(BANNER)).toBeNull();
});

test.each([
  ['a proxy’s 502 page', () => new Response('<html>Bad Gateway</html>', { status: 502 })],
  ['a captive portal’s 511', () => new Response(null, { status: 511 })],
  ['a captive portal’s page', () => new Response('<html>Log in to the hotel Wi-Fi</html>')],
  ['an empty 200', () => new Response(null)],
])('%s leaves the cached list and shows the banner', async (_name, createResponse) => {
  const phone = await renderWithEvents([buildEvent({ title: 'Jazznacht' })]);
  phone.server.on('GET .*', createResponse);

  await relaunchApp(phone);

  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('an endpoint that fails while the others answer is not requested in a loop', async () => {
  const phone = createTestPhone();
  phone.server.on('GET /(cities|events)', async () => {
    await new Promise((resolve) => setTimeout(resolve, 250));
    return { results: [] };
  });
  phone.server.on('GET /news', () => Promise.reject(new TypeError('Network request failed')));
  await renderApp(phone, { url: '/news' });
  phone.server.requests = [];

  for (let step = 0; step < 20; step += 1) await advanceTime();

  expect(phone.server.requests).not.toContain('GET /news');
});

test('a stalled request ends in the offline state after 10 seconds', async () => {
  const phone = createTestPhone();
  phone.server.on('GET .*', stallRequest);
  await renderApp(phone);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
