import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAdminPage, fillNewEvent, submitForm } from './support/admin';
import { createTestPage, openApp } from './support/browser';
import { getBerlinDate, getBerlinInstant } from './support/clock';
import { getServerUrl } from './support/environment';
import { fetchJson, waitForLiveSocket } from './support/network';

/** The app reloads a changed day after a random delay of up to 20 s. */
const RELOAD_TIMEOUT_MS = 60_000;

interface EventList {
  results: { id: string; title: string; category: string }[];
}

async function cancelEvent(adminPage, id: string) {
  await adminPage.goto(getServerUrl(`/admin/events/event/${id}/cancel/`));
  await adminPage.getByRole('button', { name: 'Absagen' }).click();
}

test('a cancellation in the admin removes the event from the open Start', async (t) => {
  const [title, date] = ['Frühsport am Weiher', getBerlinDate(3)];
  const adminPage = await createAdminPage(t);
  await fillNewEvent(adminPage, { title, date, time: '06:10', status: 'published' });
  await submitForm(adminPage);
  await adminPage.waitForURL(getServerUrl('/admin/events/event/'));
  const { results } = await fetchJson<EventList>(`/events?date=${date}`);
  const appPage = await createTestPage(t);
  await appPage.clock.setSystemTime(getBerlinInstant(date, '06:00'));
  await Promise.all([waitForLiveSocket(appPage), openApp(appPage)]);
  const card = appPage.getByRole('button', { name: `${title} · ` }).first();
  await card.waitFor();

  await cancelEvent(adminPage, results.find((event) => event.title === title)!.id);

  await card.waitFor({ state: 'detached', timeout: RELOAD_TIMEOUT_MS });
  assert.equal(await appPage.getByRole('heading', { name: 'Alle Termine' }).count(), 1);
});

test('a cancellation in the admin reaches the open Saved list without a reload', async (t) => {
  const { results } = await fetchJson<EventList>(`/events?date=${getBerlinDate(5)}`);
  const { id, title } = results.find(({ category }) => category === 'family')!;
  const appPage = await createTestPage(t);
  await openApp(appPage, `/event/${id}`);
  await appPage.getByRole('button', { name: `Merken: ${title}`, exact: true }).click();
  await appPage.getByRole('button', { name: `Nicht mehr merken: ${title}` }).waitFor();
  await Promise.all([waitForLiveSocket(appPage), openApp(appPage, '/feed?segment=saved')]);
  const row = appPage.getByRole('button', { name: `${title} · ` });
  assert.doesNotMatch(await row.innerText(), /Abgesagt/);

  await cancelEvent(await createAdminPage(t), id);

  assert.equal(await appPage.getByRole('alert').innerText(), `Abgesagt: ${title}`);
  assert.match(await row.innerText(), /Abgesagt/);
});
