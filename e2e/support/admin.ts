import type { TestContext } from 'node:test';

import type { Page } from 'playwright-core';

import logins from '../../dev/logins.json';
import { createTestPage, DESKTOP_OPTIONS } from './browser';
import { getServerUrl } from './environment';

/** Signs in as the demo editor, and resolves on the admin's index page. */
export async function signInToAdmin(page: Page): Promise<void> {
  await page.goto(getServerUrl('/admin/login/?next=/admin/'));
  await page.locator('input[name=username]').fill(logins.editor.email);
  await page.locator('input[name=password]').fill(logins.editor.password);
  await page.locator('input[name=password]').press('Enter');
  await page.waitForURL(getServerUrl('/admin/'));
}

/** Creates a desktop page on which the demo editor is signed in. */
export async function createAdminPage(testContext: TestContext): Promise<Page> {
  const page = await createTestPage(testContext, DESKTOP_OPTIONS);
  await signInToAdmin(page);
  return page;
}

/** Opens the form of a new event, and fills its required fields. */
export async function fillNewEvent(
  page: Page,
  { title, status, date, time }: Record<'title' | 'status' | 'date' | 'time', string>,
): Promise<void> {
  await page.goto(getServerUrl('/admin/events/event/add/'));
  await page.locator('[name=title]').fill(title);
  await page.locator('[name=status]').selectOption(status);
  await page.locator('.field-venue .select2-selection').click();
  await page.locator('.select2-results__option[aria-selected]').first().click();
  await page.locator('[name=starts_at_0]').fill(date);
  await page.locator('[name=starts_at_1]').fill(time);
}

export async function submitForm(page: Page): Promise<void> {
  await page.locator('[name=_save]').click();
}
