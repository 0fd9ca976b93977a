import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestPage, openApp } from './support/browser';

test('a misspelt query shows the results of its correction', async (testContext) => {
  const page = await createTestPage(testContext);
  await openApp(page, '/search');

  await page.getByRole('textbox').fill('flohmakrt');

  assert.equal(
    await page.getByText(/^Ergebnisse für/).textContent(),
    'Ergebnisse für „flohmarkt“ statt „flohmakrt“',
  );
  const firstRow = page.getByTestId('search-results').getByRole('button').first();
  assert.match(await firstRow.textContent(), /flohmarkt/i);
});
