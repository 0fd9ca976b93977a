import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { createTestPage, openApp } from './support/browser';
import { getServerUrl } from './support/environment';
import { addPhotos, createLogin, fillLogin, getButton } from './support/members';
import { fetchJson, waitForLiveSocket } from './support/network';

interface PostPage {
  results: { text: string; photos: { url: string; width: number; height: number }[] }[];
}

const POST_TEXT = 'Soundcheck am Ufer läuft schon';

async function createPhoto(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate<string>(
    `Object.assign(document.createElement('canvas'), { width: ${width}, height: ${height} }).toDataURL()`,
  );
  const buffer = Buffer.from(await (await fetch(dataUrl)).arrayBuffer());
  return { name: `${width}x${height}.png`, mimeType: 'image/png', buffer };
}

test('a member signs up, posts two photos that reach a second client, and deletes the account', async (t) => {
  const [author, reader] = await Promise.all([createTestPage(t), createTestPage(t)]);
  await Promise.all([
    openApp(author, '/feed'),
    openApp(reader, '/feed'),
    waitForLiveSocket(reader),
  ]);
  const getPostCard = (page: Page) => page.getByRole('button', { name: /^Testspatz · / });

  await getButton(author, 'Beitrag schreiben').click();
  await author.getByRole('tab', { name: 'Registrieren' }).click();
  await author.getByLabel('Anzeigename').fill('Testspatz');
  await fillLogin(author, createLogin());
  await author.getByRole('checkbox').click();
  await getButton(author, 'Konto erstellen').click();

  await author.getByLabel('Dein Eindruck').fill(POST_TEXT);
  await getButton(author, 'Stadt: Stadt wählen').click();
  await author.getByRole('radio', { name: 'München' }).click();
  await addPhotos(author, [
    await createPhoto(author, 4096, 3072),
    await createPhoto(author, 600, 800),
  ]);
  await getButton(author, 'Veröffentlichen').click();
  await getPostCard(author).waitFor();

  await getButton(reader, 'Neue Beiträge').click();
  assert.match(
    (await getPostCard(reader).getAttribute('aria-label')) ?? '',
    /läuft schon · 2 Fotos$/,
  );
  const [post] = (await fetchJson<PostPage>('/posts')).results;
  assert.equal(post?.text, POST_TEXT);
  assert.deepEqual(
    post.photos.map(({ width, height }) => `${width}x${height}`),
    ['2048x1536', '600x800'],
  );

  await getButton(author, 'Profil').click();
  await author.getByRole('tab', { name: 'Konto' }).click();
  await getButton(author, 'Konto löschen').click();
  await author.getByLabel('Tippe zur Bestätigung LÖSCHEN').fill('LÖSCHEN');
  await getButton(author, 'Konto endgültig löschen').click();
  await author.waitForURL(/\/feed$/);

  await getPostCard(reader).waitFor({ state: 'detached' });
  assert.equal(await getPostCard(author).count(), 0);
  for (const { url } of post.photos) {
    assert.equal((await fetch(new URL(url, getServerUrl('/')))).status, 404);
  }
});
