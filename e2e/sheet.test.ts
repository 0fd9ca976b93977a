import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestPage, openApp } from './support/browser';

test('a sheet closes when an option is chosen while it is still opening', async (t) => {
  const page = await createTestPage(t);
  await openApp(page);

  await page.getByRole('button', { name: /^Stadt wählen/ }).click();
  await page.getByRole('radio', { name: 'Passau' }).dispatchEvent('click');
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });

  assert.equal(await page.getByRole('heading').first().textContent(), 'Passau');
});
