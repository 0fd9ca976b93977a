import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAdminPage, fillNewEvent, submitForm } from './support/admin';
import { createTestPage, openApp } from './support/browser';
import { getBerlinDate, getBerlinInstant } from './support/clock';
import { getServerUrl } from './support/environment';

async function publishEvent(page, { title, date, time }) {
  await fillNewEvent(page, { title, date, time, status: 'published' });
  await page.locator('[name=description]').fill('Drei Alphörner begrüßen den Tag.');
  await page.locator('[name=category]').selectOption('concert');
  await page.locator('[name=price_min]').fill('12.50');
  await submitForm(page);
  await page.waitForURL(getServerUrl('/admin/events/event/'));
}

test('an event that an editor publishes in the admin appears on Start', async (t) => {
  const date = getBerlinDate(1);
  const adminPage = await createAdminPage(t);
  await publishEvent(adminPage, { title: 'Alphorn bei Sonnenaufgang', date, time: '06:15' });

  const appPage = await createTestPage(t);
  await appPage.clock.setSystemTime(getBerlinInstant(date, '06:00'));
  await openApp(appPage);
  const row = appPage.getByRole('button', { name: /^Alphorn bei Sonnenaufgang.*Konzert/ });

  assert.match(await row.first().innerText(), /6:15.*Alphorn bei Sonnenaufgang.*12,50\s€/s);
});
