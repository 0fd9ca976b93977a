import { selectProfile } from '@/store/selectors/profile';
import { selectUserId } from '@/store/slices/session';
import { createTestStore } from '@/test-utils/createTestStore';
import { MEMBER, OTHER_MEMBER } from '@/test-utils/fakeMembersApi';
import { createGuestPhone } from '@/test-utils/members';

import { changePassword, updateProfile } from '../account';
import { signOut, startSession } from '../session';

async function createMemberStore() {
  const phone = createGuestPhone();
  const store = await createTestStore(phone);
  store.dispatch(startSession(phone.api.createSession({ ...MEMBER })));
  return { ...phone, store };
}

function createDelayedReply(body: object) {
  return () => new Promise((resolve) => setTimeout(() => resolve(body), 1000));
}

test('a late profile reply does not reach the next member', async () => {
  const { api, server, store } = await createMemberStore();
  server.on('PATCH /me', createDelayedReply(MEMBER));
  store.dispatch(updateProfile({ homeCityId: null })).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(100);

  store.dispatch(signOut());
  store.dispatch(startSession(api.createSession(OTHER_MEMBER)));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectProfile(store.getState())?.email).toBe('donaukind@example.org');
});

test('a late reply to a password change does not undo a sign-out', async () => {
  const { server, services, store } = await createMemberStore();
  server.on('PUT /me/password', createDelayedReply({ token: 'new', profile: MEMBER }));
  store.dispatch(changePassword({ newPassword: 'donau-im-abendlicht' })).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(100);

  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectUserId(store.getState())).toBeNull();
  expect(await services.tokenStorage.read()).toBeNull();
});

test('switching the member revokes the previous token only', async () => {
  const { api, store } = await createMemberStore();

  store.dispatch(startSession(api.createSession(OTHER_MEMBER)));
  await jest.advanceTimersByTimeAsync(100);

  expect([...api.sessions.values()].map(({ userId }) => userId)).toEqual(['other-member']);
});

test('signing out deletes a shared data export', async () => {
  const { services, store } = await createMemberStore();

  store.dispatch(signOut());

  expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
