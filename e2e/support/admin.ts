import type { Page } from 'playwright-core';

import logins from '../../dev/logins.json';
import { getServerUrl } from './environment';

/** Signs in as the demo editor, and resolves on the admin's index page. */
export async function signInToAdmin(page: Page): Promise<void> {
  await page.goto(getServerUrl('/admin/login/?next=/admin/'));
  await page.locator('input[name=username]').fill(logins.editor.email);
  await page.locator('input[name=password]').fill(logins.editor.password);
  await page.locator('input[name=password]').press('Enter');
  await page.waitForURL(getServerUrl('/admin/'));
}

export async function submitForm(page: Page): Promise<void> {
  await page.locator('[name=_save]').click();
}
