import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestPage, openApp } from './support/browser';
import { getServerUrl } from './support/environment';

const MUNICH = { latitude: 48.1435, longitude: 11.568 };
const NUREMBERG = { latitude: 49.452, longitude: 11.077 };

async function recordNearMe(testContext, geolocation) {
  const page = await createTestPage(testContext, { geolocation, permissions: ['geolocation'] });
  const urls = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith(getServerUrl('/'))) urls.add(request.url());
  });
  await openApp(page, '/radar');
  await page.getByRole('tab', { name: 'Wochenende' }).click();
  await page.getByRole('switch', { name: 'In der Nähe' }).click();
  const rows = page.getByTestId('radar-list').getByRole('button', { name: /\d\sk?m · / });
  const nearestLabel = await rows.first().getAttribute('aria-label');

  const pins = page.getByTestId('map-pin');
  const nearbyTitle = page.getByText('In deiner Nähe');
  while (await nearbyTitle.isVisible()) await pins.first().dispatchEvent('click');
  await page.waitForTimeout(1000);
  return { nearestLabel, urls: [...urls].sort() };
}

test('the server receives the same requests wherever the user is', async (testContext) => {
  const munich = await recordNearMe(testContext, MUNICH);
  const nuremberg = await recordNearMe(testContext, NUREMBERG);

  assert.notEqual(munich.nearestLabel, nuremberg.nearestLabel);
  assert.deepEqual(munich.urls, nuremberg.urls);
});
