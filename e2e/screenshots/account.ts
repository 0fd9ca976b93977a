import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { getServerUrl } from '../support/environment';
import {
  createLogin,
  DEMO_MEMBER,
  fillLogin,
  getButton,
  signInToApp,
  stubApiError,
} from '../support/members';

const LINK_ROUTE = '/magic-link?token=sample';
const REDEEM_PATH = '/auth/magic/redeem';

function openSignUp(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /Registrieren|Sign up/ }).click();
}

/** Answers the link with a real session, as after the first proof of an address. */
async function stubClearedPassword(page: Page): Promise<void> {
  const response = await page.request.post(getServerUrl('/auth/login'), { data: DEMO_MEMBER });
  const json = { ...(await response.json()), wasPasswordCleared: true };
  await page.route(getServerUrl(REDEEM_PATH), (route) => route.fulfill({ json }));
}

export const scenarios: Scenario[] = [
  { name: 'sign-in', route: '/sign-in' },
  {
    name: 'sign-in-refused',
    route: '/sign-in',
    setUp: (page) => stubApiError(page, '/auth/login', 400, 'invalid_credentials'),
    async steps(page) {
      await fillLogin(page, { ...createLogin(), email: DEMO_MEMBER.email });
      await getButton(page, /^(Anmelden|Sign in)$/).click();
    },
  },
  {
    name: 'sign-in-expired',
    route: '/profile',
    setUp: signInToApp,
    async steps(page) {
      await stubApiError(page, '/me', 401, 'session_expired');
      await page.reload();
    },
  },
  { name: 'sign-up', route: '/sign-in', steps: openSignUp },
  {
    name: 'sign-up-invalid',
    route: '/sign-in',
    async steps(page) {
      await openSignUp(page);
      await getButton(page, /Konto erstellen|Create account/).click();
    },
  },
  {
    name: 'password-reset',
    route: '/sign-in',
    steps: (page) => getButton(page, /vergessen|Forgot/).click(),
  },
  { name: 'link-request', route: '/sign-in?method=link' },
  {
    name: 'link-sent',
    route: '/sign-in?method=link',
    async steps(page) {
      await page.route(getServerUrl('/auth/magic'), (route) => route.fulfill({ status: 204 }));
      await page.getByRole('textbox').fill(DEMO_MEMBER.email);
      await getButton(page, /Link senden|Send link/).click();
    },
  },
  {
    name: 'link',
    route: LINK_ROUTE,
    states: ['loaded', 'loading', 'error'],
    requestPattern: /^POST \/auth/,
  },
  {
    name: 'link-new-member',
    route: LINK_ROUTE,
    setUp: (page) => stubApiError(page, REDEEM_PATH, 409, 'profile_required'),
  },
  { name: 'link-password-cleared', route: LINK_ROUTE, setUp: stubClearedPassword },
  { name: 'link-signed-in', route: LINK_ROUTE, setUp: signInToApp },
  { name: 'profile', route: '/profile', states: ALL_STATES, setUp: signInToApp },
  {
    name: 'profile-account',
    route: '/profile',
    setUp: signInToApp,
    steps: (page) => page.getByRole('tab', { name: /^(Konto|Account)$/ }).click(),
  },
  { name: 'edit-profile', route: '/profile/edit', setUp: signInToApp },
  { name: 'password', route: '/profile/password', setUp: signInToApp },
  { name: 'delete', route: '/profile/delete', setUp: signInToApp },
];
