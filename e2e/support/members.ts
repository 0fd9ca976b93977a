import { randomUUID } from 'node:crypto';

import type { Locator, Page } from 'playwright-core';

import logins from '../../dev/logins.json';
import { openApp } from './browser';
import { getServerUrl } from './environment';

interface Login {
  email: string;
  password: string;
}

export const DEMO_MEMBER = logins.members[0]!;

export function createLogin(): Login {
  return { email: `${randomUUID()}@example.org`, password: randomUUID() };
}

/** Screens below the current one stay in the DOM, and the last match is the topmost. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function fillLogin(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: /^E-mail$/i }).fill(email);
  await page.getByLabel(/^(Passwort|Password)$/).fill(password);
}

/** Signs in through the form, and resolves on Profile. */
export async function signInToApp(page: Page, login: Login = DEMO_MEMBER): Promise<void> {
  await openApp(page, '/sign-in?returnTo=/profile');
  await fillLogin(page, login);
  await getButton(page, /^(Anmelden|Sign in)$/).click();
  await page.waitForURL(/\/profile$/);
  await page.getByRole('tab', { name: /^(Konto|Account)$/ }).waitFor();
}

export async function addPhotos(
  page: Page,
  files: Parameters<Locator['setInputFiles']>[0] & unknown[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Fotos hinzufügen|Add photos/).click();
  await (await fileChooser).setFiles(files);
  await getButton(page, new RegExp(`(Foto|Remove photo) ${files.length}`)).waitFor();
}

/** Answers the API calls to `path` with an error. */
export async function stubApiError(
  page: Page,
  path: string,
  status: number,
  code: string,
  retryAt: string | null = null,
): Promise<void> {
  const json = { code, message: code, fields: [], retryAt };
  await page.route(getServerUrl(path), (route) => route.fulfill({ status, json }));
}
