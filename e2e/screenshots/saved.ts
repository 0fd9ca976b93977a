import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshot-runner/types';
import { openApp } from '../support/browser';
import { scrollDown } from '../support/scroll';

const SAVED_LIST_ROUTE = '/feed?segment=saved';

async function saveEntries(page: Page): Promise<void> {
  const saveButton = page.getByRole('button', { name: /^(Merken|Save):/ }).first();
  await openApp(page);
  await page.getByRole('tab', { name: /Morgen|Tomorrow/ }).click();
  await saveButton.click();
  await saveButton.click();
  for (const route of ['/housing', '/news']) {
    await openApp(page, route);
    await saveButton.click();
  }
}

/** Rewrites the two saved events into a cancelled one and one that is a week old. */
async function saveWithdrawnEntries(page: Page): Promise<void> {
  await saveEntries(page);
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('favourite:v1:event:'));
    const startsAt = new Date(Date.now() - 7 * 24 * 3_600_000).toISOString();
    const changes = [{ status: 'cancelled' }, { startsAt, endsAt: null }];
    keys.forEach((key, index) => {
      const favourite = JSON.parse(localStorage.getItem(key) ?? '');
      Object.assign(favourite.snapshot, changes[index]);
      localStorage.setItem(key, JSON.stringify(favourite));
    });
  });
}

async function removeFirstEntry(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^(Nicht mehr merken|Remove from saved):/ })
    .first()
    .click();
}

export const scenarios: Scenario[] = [
  { name: 'list', route: SAVED_LIST_ROUTE, setUp: saveEntries, states: ['loaded', 'offline'] },
  { name: 'undo', route: SAVED_LIST_ROUTE, setUp: saveEntries, steps: removeFirstEntry },
  { name: 'cancelled', route: SAVED_LIST_ROUTE, setUp: saveWithdrawnEntries },
  { name: 'past', route: SAVED_LIST_ROUTE, setUp: saveWithdrawnEntries, steps: scrollDown },
  {
    name: 'clear',
    route: '/settings',
    setUp: saveEntries,
    steps: (page) => page.getByRole('button', { name: /^(Merkliste leeren|Clear saved)/ }).click(),
  },
  { name: 'nothing-saved', route: SAVED_LIST_ROUTE },
];
