import { screen } from '@testing-library/react-native';

import { buildPost, MEMBER, OTHER_MEMBER, PASSWORD } from '@/test-utils/fakeMembersApi';
import { stallRequest } from '@/test-utils/fakeServer';
import {
  createMemberPhone,
  fillField,
  getPostLabels,
  pressButton,
  submitSignIn,
} from '@/test-utils/members';
import { advanceTime, pressControl, renderApp } from '@/test-utils/renderApp';

const HIDDEN_POST = buildPost(MEMBER, { text: 'Privat', status: 'hidden', reviewReason: 'spam' });

async function openAccount() {
  const phone = await createMemberPhone();
  phone.api.posts = [buildPost(MEMBER), HIDDEN_POST];
  const app = await renderApp(phone, { url: '/feed' });
  await pressControl('Profile');
  await pressControl('Account');
  return { ...phone, app };
}

async function changePassword(currentPassword: string) {
  await pressControl('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'donau-im-abendlicht');
  await pressControl('Save password');
}

test('a new name and city show in the profile, and the name on posts', async () => {
  await openAccount();
  await pressControl('Edit profile');

  await fillField('Display name', 'Donaukind');
  await pressControl('Home city: München');
  await pressControl('Nürnberg');
  await pressButton('Save');

  expect(screen.getByText('Nürnberg')).toBeOnTheScreen();
  await pressControl('Back');
  expect(getPostLabels()).toEqual(['Donaukind · München · 30 min ago · Abendlicht an der Isar']);
});

test('leaving an edited profile asks first', async () => {
  await openAccount();
  await pressControl('Edit profile');
  await fillField('Display name', 'Donaukind');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the export opens the share sheet with the document', async () => {
  const { services } = await openAccount();

  await pressControl(/^Export my data/);

  expect(services.sharing.shareJsonFile).toHaveBeenCalledWith(
    'Ringsum.json',
    '{\n  "email": "isarspatz@example.org"\n}',
  );
});

test('a password change stores the new token', async () => {
  const { api, services, app } = await openAccount();

  await changePassword(PASSWORD);

  expect([...api.sessions.keys()]).toEqual([(await services.tokenStorage.read())?.token]);
  expect(app.getPathname()).toBe('/profile');
});

test('a wrong current password is shown beside its field', async () => {
  await openAccount();

  await changePassword('wrong');

  expect(screen.getByHintText('This password is wrong.')).toHaveDisplayValue('wrong');
});

test('signing out revokes the token and stores nothing private', async () => {
  const { api, services, app } = await openAccount();

  await pressControl('Sign out');
  await advanceTime(1000);

  expect(app.getPathname()).toBe('/feed');
  expect(api.sessions.size).toBe(0);
  expect(await services.tokenStorage.read()).toBeNull();
  expect([...services.storage.values.values()].join()).not.toMatch(/Privat|example\.org/);
});

test('signing out works offline', async () => {
  const { server, services } = await openAccount();
  server.isReachable = false;

  await pressControl('Sign out');

  expect(await services.tokenStorage.read()).toBeNull();
});

test('the next member sees nothing of the previous one while loading', async () => {
  const { server } = await openAccount();
  await pressControl('Sign out');
  server.on('GET /me', stallRequest);
  server.on('GET /me/posts', stallRequest);

  await pressControl('Profile');
  await submitSignIn({ email: OTHER_MEMBER.email });

  expect(screen.getByText('Donaukind')).toBeOnTheScreen();
  expect(getPostLabels()).toEqual([]);
});

test('closing Sign in after a 401 leaves all member screens', async () => {
  const { api, app } = await openAccount();
  api.sessions.clear();
  await pressControl('Change password');
  await advanceTime();

  await pressControl('Close');
  await advanceTime();

  expect(app.getPathname()).toBe('/feed');
});

test('deletion needs the typed confirmation', async () => {
  await openAccount();
  await pressControl('Delete account');

  await fillField('Type DELETE to confirm', 'DELET');

  expect(screen.getByLabelText('Delete account for good')).toBeDisabled();
});

test('deletion signs out and removes the member’s posts from the Feed', async () => {
  const { services, app } = await openAccount();
  await pressControl('Delete account');

  await fillField('Type DELETE to confirm', 'delete ');
  await pressControl('Delete account for good');

  expect(app.getPathname()).toBe('/feed');
  expect(getPostLabels()).toEqual([]);
  expect(await services.tokenStorage.read()).toBeNull();
});

test('the current password is asked for once its waiver has lapsed', async () => {
  const phone = await createMemberPhone();
  phone.server.on('GET /me', () => ({ ...MEMBER, requiresCurrentPassword: false }));
  await renderApp(phone, { url: '/profile/password' });
  await advanceTime();

  await fillField('New password', 'donau-im-abendlicht');
  await pressControl('Save password');

  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});
