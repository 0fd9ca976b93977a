import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAdminPage, fillNewEvent } from './support/admin';
import { getBerlinDate } from './support/clock';

const TITLE = 'Zithermusik im Hof';

async function addDraft(page) {
  await fillNewEvent(page, {
    title: TITLE,
    status: 'draft',
    date: getBerlinDate(40),
    time: '19:00',
  });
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
  const page = await createAdminPage(t);
  await addDraft(page);
  await repeatWeekly(page, { lastDay: getBerlinDate(61), skippedDay: getBerlinDate(54) });

  await page.getByRole('link', { name: 'Entwürfe' }).click();
  await page.getByRole('button', { name: 'Jetzt veröffentlichen' }).click();

  // The admin hides a page until its scripts have run, and hidden text keeps its indentation.
  const message = page.getByText(/Einträge geändert/).filter({ visible: true });
  assert.match(await message.innerText(), /^3 Einträge geändert/);
});
