import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/test-utils/fakeServer';
import { createMemberPhone } from '@/test-utils/members';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';

async function signOutOffline() {
  const phone = await createMemberPhone();
  await renderApp(phone, { url: '/profile' });
  await pressControl('Account');
  act(() => phone.setConnected(false));
  await pressControl('Sign out');
  return phone;
}

test('an offline sign-out revokes the token once the server is reachable', async () => {
  const phone = await signOutOffline();
  act(() => phone.setConnected(true));
  await advanceTime();
  await advanceTime();
  expect([...phone.api.sessions.keys()]).toEqual([]);
});

test('an offline sign-out revokes the token at the next launch, and then deletes it', async () => {
  const phone = await signOutOffline();
  phone.server.isReachable = true;
  await relaunchApp(phone);
  expect([...phone.api.sessions.keys()]).toEqual([]);
  expect(await phone.services.tokenStorage.readPendingRevocations()).toEqual([]);
});

test('a token that awaits its revocation does not restore the session', async () => {
  const phone = await signOutOffline();
  await relaunchApp(phone, { url: '/profile' });
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test.each([
  [401, 0],
  [500, 1],
])('after a %i for the revocation, %i tokens remain pending', async (status, count) => {
  const phone = await signOutOffline();
  phone.server.isReachable = true;
  phone.server.on('POST /auth/logout', () => createErrorResponse(status, 'error'));
  await relaunchApp(phone);
  expect(await phone.services.tokenStorage.readPendingRevocations()).toHaveLength(count);
});
