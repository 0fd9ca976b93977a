import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInToAdmin } from './support/admin';
import { createTestPage, DESKTOP_OPTIONS } from './support/browser';
import { getBerlinDate } from './support/clock';
import { getServerUrl } from './support/environment';

const TITLE = 'Zithermusik im Hof';

async function addDraft(page) {
  await page.goto(getServerUrl('/admin/events/event/add/'));
  await page.locator('[name=title]').fill(TITLE);
  await page.locator('[name=status]').selectOption('draft');
  await page.locator('.field-venue .select2-selection').click();
  await page.locator('.select2-results__option[aria-selected]').first().click();
  await page.locator('[name=starts_at_0]').fill(getBerlinDate(40));
  await page.locator('[name=starts_at_1]').fill('19:00');
  await page.locator('[name=_continue]').click();
}

async function repeatWeekly(page, { lastDay, skippedDay }) {
  await page.getByRole('link', { name: 'Wiederholen' }).click();
  await page.getByLabel('Bis einschließlich').fill(lastDay);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Termine anlegen (3)' }).waitFor();
  await page.locator(`[name=days][value="${skippedDay}"]`).uncheck();
  await page.getByRole('button', { name: 'Termine anlegen (2)' }).click();
}

test('an editor repeats a draft and publishes all its dates at once', async (t) => {
  const page = await createTestPage(t, DESKTOP_OPTIONS);
  await signInToAdmin(page);
  await addDraft(page);
  await repeatWeekly(page, { lastDay: getBerlinDate(61), skippedDay: getBerlinDate(54) });

  await page.getByRole('link', { name: 'Entwürfe' }).click();
  await page.getByRole('button', { name: 'Jetzt veröffentlichen' }).click();

  // The admin hides a page until its scripts have run, and hidden text keeps its indentation.
  const message = page.getByText(/Einträge geändert/).filter({ visible: true });
  assert.match(await message.innerText(), /^3 Einträge geändert/);
});
