import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAdminPage } from './support/admin';
import { createTestPage, openApp } from './support/browser';
import { getBerlinDate, getBerlinInstant } from './support/clock';
import { previewUpload } from './support/imports';
import { fetchJson } from './support/network';

const TITLE = 'Morgensingen im Glashaus';

async function createVenueInReview(page) {
  await page.getByRole('link', { name: 'Jetzt prüfen' }).click();
  await page.getByRole('row', { name: TITLE }).getByRole('link', { name: 'Ort zuordnen' }).click();
  await page.getByLabel('Koordinaten').fill('48.137, 11.575');
  await page.getByRole('button', { name: 'Anlegen und zuordnen' }).click();
  await page.getByText('1 Eintrag ist veröffentlicht.').waitFor();
}

test('an uploaded event with an unknown venue appears on Start after its review', async (t) => {
  const date = getBerlinDate(1);
  const adminPage = await createAdminPage(t);
  await previewUpload(adminPage, 'events', [
    'Titel;Kategorie;Stadt;Beginn;Ort;Adresse;Preis',
    `${TITLE};Konzert;München;${date} 06:20;Glashaus am Bach;Bachweg 4;7,50 €`,
  ]);
  await adminPage.getByRole('button', { name: 'Jetzt importieren' }).click();
  await adminPage.getByRole('link', { name: 'Jetzt prüfen' }).waitFor();
  assert.doesNotMatch(JSON.stringify(await fetchJson(`/events?date=${date}`)), /Morgensingen/);

  await createVenueInReview(adminPage);

  const appPage = await createTestPage(t);
  await appPage.clock.setSystemTime(getBerlinInstant(date, '06:00'));
  await openApp(appPage);
  const row = appPage.getByRole('button', { name: new RegExp(`^${TITLE}.*Konzert`) });
  assert.match(await row.first().innerText(), /6:20.*Glashaus am Bach.*Morgensingen.*7,50\s€/s);
});
