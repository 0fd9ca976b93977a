import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAdminPage, submitForm } from './support/admin';
import { createTestPage, openApp } from './support/browser';
import { getBerlinDate } from './support/clock';
import { getServerUrl } from './support/environment';

async function publishRoom(page, { district, baseRent }) {
  await page.goto(getServerUrl('/admin/housing/housinglisting/add/'));
  await page.locator('[name=type]').selectOption('shared_room');
  await page.locator('[name=city]').selectOption('muenchen');
  const values = {
    district,
    provider_url: 'https://example.org/zimmer',
    size_sqm: '14',
    rooms: '1',
    rent_base: baseRent,
    rent_extras: '70',
    available_from: getBerlinDate(20),
  };
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value);
  }
  await submitForm(page);
  await page.waitForURL(getServerUrl('/admin/housing/housinglisting/'));
}

test('after a relaunch, the Housing tab counts only the new listings that match a saved search', async (t) => {
  const appPage = await createTestPage(t);
  await openApp(appPage, '/housing');
  await appPage.getByRole('button', { name: 'Filter', exact: true }).click();
  await appPage.getByLabel('Warmmiete bis').fill('600');
  await appPage.getByRole('button', { name: 'Angebote anzeigen' }).click();
  await appPage.getByRole('button', { name: 'Diese Suche speichern' }).click();
  await appPage.getByText('Suche gespeichert').waitFor();

  const adminPage = await createAdminPage(t);
  await publishRoom(adminPage, { district: 'Hadern', baseRent: '530' });
  await publishRoom(adminPage, { district: 'Lehel', baseRent: '531' });
  await openApp(appPage);

  const housingTab = appPage.getByRole('tab', { name: /^Wohnen · / });
  assert.equal(await housingTab.getAttribute('aria-label'), 'Wohnen · 1 neu');
});
