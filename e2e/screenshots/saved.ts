import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshot-runner/types';
import { openApp } from '../support/browser';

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

async function removeFirstEntry(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^(Nicht mehr merken|Remove from saved):/ })
    .first()
    .click();
}

export const scenarios: Scenario[] = [
  { name: 'list', route: SAVED_LIST_ROUTE, setUp: saveEntries, states: ['loaded', 'offline'] },
  { name: 'undo', route: SAVED_LIST_ROUTE, setUp: saveEntries, steps: removeFirstEntry },
  { name: 'nothing-saved', route: SAVED_LIST_ROUTE },
];
