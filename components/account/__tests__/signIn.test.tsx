import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MEMBER, PASSWORD } from '@/test-utils/fakeMembersApi';
import { createErrorResponse, stallRequest } from '@/test-utils/fakeServer';
import {
  createGuestPhone,
  createMemberPhone,
  fillField,
  openCompose,
  pressButton,
  submitSignIn,
} from '@/test-utils/members';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';

type Phone = ReturnType<typeof createGuestPhone>;

async function submitSignUp(email: string) {
  await pressControl('Sign up');
  await fillField('Display name', 'Lechradlerin');
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressControl('I accept the terms of use.');
  await pressControl('Create account');
  await advanceTime();
}

function acceptLink({ server, api }: Phone, wasPasswordCleared = false) {
  server.on('POST /auth/magic/redeem', () => ({
    ...api.createSession({ ...MEMBER, requiresCurrentPassword: false }),
    wasPasswordCleared,
  }));
}

async function requestAndOpenLink(entryLabel: string) {
  await fillField('E-mail', MEMBER.email);
  await pressControl(entryLabel);
  await pressControl('Send link');
  expect(screen.getByText(/that we sent to isarspatz@example.org/)).toBeOnTheScreen();
  act(() => router.navigate('/magic-link?token=secret'));
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

describe('password', () => {
  test('a wrong password is named, and the address stays', async () => {
    await renderApp(createGuestPhone(), { url: '/sign-in' });

    await submitSignIn({ password: 'wrong' });

    expect(screen.getByText('The e-mail or the password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MEMBER.email);
  });

  test('a server that does not answer within 10 s gives the retry message', async () => {
    const phone = createGuestPhone();
    phone.server.on('POST /auth/login', stallRequest);
    await renderApp(phone, { url: '/sign-in' });

    await submitSignIn();
    await advanceTime(10_000);

    expect(screen.getByText(/^Ringsum cannot be reached/)).toBeOnTheScreen();
  });

  test('the session survives a restart, with the token only in the token storage', async () => {
    const phone = createGuestPhone();
    await renderApp(phone, { url: '/sign-in' });
    await submitSignIn({ email: ` ${MEMBER.email} ` });

    await relaunchApp(phone, { url: '/profile' });
    await advanceTime();

    expect(screen.getByText('Isarspatz')).toBeOnTheScreen();
    expect([...phone.services.storage.values.values()].join()).not.toContain('token-');
  });

  test('a token that outlived an uninstall is cleared on the first launch', async () => {
    const phone = await createMemberPhone();
    phone.services.storage.values.clear();

    await renderApp(phone);

    expect(await phone.services.tokenStorage.read()).toBeNull();
  });

  test('a foreign returnTo is ignored', async () => {
    const app = await renderApp(createGuestPhone(), { url: '/sign-in?returnTo=/report' });

    await submitSignIn();

    expect(app.getPathname()).toBe('/');
  });
});

describe('sign-up', () => {
  test('a new member lands on the screen they were going to', async () => {
    await renderApp(createGuestPhone(), { url: '/feed' });
    await pressControl('Profile');

    await submitSignUp('lechradlerin@example.org');

    expect(screen.getByText('joined January 2027')).toBeOnTheScreen();
  });

  test('each invalid field shows its error', async () => {
    await renderApp(createGuestPhone(), { url: '/sign-in' });
    await pressControl('Sign up');
    await fillField('E-mail', 'isarspatz@example');

    await pressControl('Create account');

    expect(screen.getByText('Choose a name of 2 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('That does not look like an e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('The password needs at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Please accept the terms of use.')).toBeOnTheScreen();
  });

  test('a taken address is shown beside its field', async () => {
    await renderApp(createGuestPhone(), { url: '/sign-in' });

    await submitSignUp(MEMBER.email);

    expect(screen.getByHintText(/^This address already has an account/)).toHaveDisplayValue(
      MEMBER.email,
    );
  });
});

describe('magic link', () => {
  test('the link continues to Compose', async () => {
    const phone = createGuestPhone();
    acceptLink(phone);
    await renderApp(phone, { url: '/feed' });
    await openCompose();

    await requestAndOpenLink('E-mail me a sign-in link');

    expect(screen.getByText('New post')).toBeOnTheScreen();
  });

  test('a forgotten password is replaced without the old one', async () => {
    const phone = createGuestPhone();
    acceptLink(phone);
    await renderApp(phone, { url: '/sign-in' });
    await requestAndOpenLink('Forgot your password?');

    await fillField('New password', 'donau-im-abendlicht');
    await pressControl('Save password');

    expect(screen.getByText('Your new password is saved.')).toBeOnTheScreen();
  });

  test('a cleared password is explained, and a new one is optional', async () => {
    const phone = createGuestPhone();
    acceptLink(phone, true);
    const app = await renderApp(phone, { url: '/magic-link?token=secret' });
    await advanceTime();
    expect(screen.getByText(/the old password no longer works/)).toBeOnTheScreen();

    await pressControl('Later');

    expect(app.getPathname()).toBe('/feed');
  });

  test('a new address chooses a name and accepts the terms', async () => {
    const phone = createGuestPhone();
    phone.server.on('POST /auth/magic/redeem', async ({ request }) => {
      const { token, displayName, acceptsTerms } = await request.json();
      return token === 'secret' && acceptsTerms
        ? phone.api.createSession({ ...MEMBER, displayName })
        : createErrorResponse(409, 'profile_required');
    });
    await renderApp(phone, { url: '/magic-link?token=secret' });
    await advanceTime();

    await fillField('Display name', 'Mainlicht');
    await pressControl('I accept the terms of use.');
    await pressControl('Create account');

    expect(screen.getByText('Servus, Mainlicht!')).toBeOnTheScreen();
  });

  test('an expired link offers a new one', async () => {
    const phone = createGuestPhone();
    phone.server.on('POST /auth/magic/redeem', () => createErrorResponse(400, 'invalid_link'));
    await renderApp(phone, { url: '/magic-link?token=old' });
    await advanceTime();

    await pressButton('Get a new link');

    expect(screen.getByText('Sign in without a password')).toBeOnTheScreen();
  });

  test('a link does not switch a signed-in member’s account unasked', async () => {
    const phone = await createMemberPhone();

    await renderApp(phone, { url: '/magic-link?token=secret' });

    expect(screen.getByText('You are already signed in')).toBeOnTheScreen();
    expect(phone.server.requests).not.toContain('POST /auth/magic/redeem');
  });
});
