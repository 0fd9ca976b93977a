import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInToAdmin } from './support/admin';
import { createTestPage, DESKTOP_OPTIONS, openApp } from './support/browser';
import { getBerlinDate } from './support/clock';
import { getServerUrl } from './support/environment';
import { fetchJson, waitForLiveSocket } from './support/network';

interface EventList {
  results: { id: string; title: string; category: string }[];
}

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

  const adminPage = await createTestPage(t, DESKTOP_OPTIONS);
  await signInToAdmin(adminPage);
  await adminPage.goto(getServerUrl(`/admin/events/event/${id}/cancel/`));
  await adminPage.getByRole('button', { name: 'Absagen' }).click();

  assert.equal(await appPage.getByRole('alert').innerText(), `Abgesagt: ${title}`);
  assert.match(await row.innerText(), /Abgesagt/);
});
