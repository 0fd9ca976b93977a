import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { openApp } from '../support/browser';
import { getServerUrl } from '../support/environment';
import { addPhotos, DEMO_MEMBER, getButton, signInToApp, stubApiError } from '../support/members';
import { fetchJson, overrideFields } from '../support/network';

interface Post {
  id: string;
  author: { displayName: string };
  photos: { url: string }[];
}

const REPORT_ROUTE = '/report?targetType=post&targetId=sample';
/** A click into a sheet that is still rising makes the browser scroll its container. */
const SHEET_ANIMATION_MS = 1500;
const MENU_LABEL = /^(Optionen zum Beitrag|Options for the post)/;

async function fetchPosts(): Promise<Post[]> {
  return (await fetchJson<{ results: Post[] }>('/posts')).results;
}

async function fetchOwnPost(): Promise<Post | undefined> {
  const posts = await fetchPosts();
  return posts.find(
    (post) => post.author.displayName === DEMO_MEMBER.displayName && post.photos[0],
  );
}

async function getPostRoute(): Promise<string> {
  return `/post/${(await fetchOwnPost())?.id}`;
}

async function openMenu(page: Page): Promise<void> {
  await page.getByRole('button', { name: MENU_LABEL }).first().click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}

async function blockFirstAuthor(page: Page): Promise<void> {
  await openMenu(page);
  await getButton(page, /blockieren ·|^Block /).click();
}

async function writeDraft(page: Page, photoCount: number): Promise<void> {
  await page
    .getByRole('textbox')
    .fill('Soundcheck am Ufer läuft schon. Kommt früh, die Wiese füllt sich!');
  await getButton(page, /^(Stadt|City): /).click();
  await page.getByRole('radio', { name: 'München' }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  if (photoCount === 0) return;
  const photos = (await fetchPosts()).flatMap((post) => post.photos).slice(0, photoCount);
  const files = photos.map(async ({ url }, index) => {
    const response = await page.request.get(new URL(url, getServerUrl('/')).href);
    return { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: await response.body() };
  });
  await addPhotos(page, await Promise.all(files));
}

function publishDraft(page: Page): Promise<void> {
  return getButton(page, /Veröffentlichen|Publish/).click();
}

export const scenarios: Scenario[] = [
  { name: 'posts', route: '/feed', states: ALL_STATES },
  {
    name: 'new-posts',
    route: '/feed',
    steps: (page) =>
      page.evaluate(
        "emitLiveMessage({ type: 'postCreated', id: 'new', cityId: '', authorId: '' })",
      ),
  },
  { name: 'menu', route: '/feed', steps: openMenu },
  { name: 'detail', route: getPostRoute, states: ALL_STATES },
  {
    name: 'photo-viewer',
    route: getPostRoute,
    steps: (page) => getButton(page, /^(Foto|Photo) 1/).click(),
  },
  { name: 'own-menu', route: getPostRoute, setUp: signInToApp, steps: openMenu },
  {
    name: 'delete',
    route: getPostRoute,
    setUp: signInToApp,
    async steps(page) {
      await openMenu(page);
      await getButton(page, /^(Löschen|Delete)$/).click();
    },
  },
  {
    name: 'under-review',
    route: getPostRoute,
    setUp: (page) => overrideFields(page, '/posts/*', { status: 'hidden', reviewReason: 'spam' }),
  },
  { name: 'compose', route: '/compose', states: ['loaded', 'offline'], setUp: signInToApp },
  {
    name: 'compose-photos',
    route: '/compose',
    setUp: signInToApp,
    steps: (page) => writeDraft(page, 4),
  },
  { name: 'compose-invalid', route: '/compose', setUp: signInToApp, steps: publishDraft },
  {
    name: 'compose-upload',
    route: '/compose',
    states: ['loading', 'error'],
    requestPattern: /^POST \/media$/,
    setUp: signInToApp,
    steps: (page) => writeDraft(page, 2).then(() => publishDraft(page)),
  },
  {
    name: 'compose-limit',
    route: '/compose',
    setUp: signInToApp,
    async steps(page) {
      const retryAt = await page.evaluate<string>(
        'new Date(Date.now() + 15 * 3600e3).toISOString()',
      );
      await stubApiError(page, '/posts', 429, 'post_limit', retryAt);
      await writeDraft(page, 0);
      await publishDraft(page);
    },
  },
  {
    name: 'compose-discard',
    route: '/compose',
    setUp: signInToApp,
    steps: (page) => writeDraft(page, 0).then(() => getButton(page, /Schließen|Close/).click()),
  },
  {
    name: 'edit',
    route: async () => `/compose?postId=${(await fetchOwnPost())?.id}`,
    setUp: signInToApp,
  },
  { name: 'report', route: REPORT_ROUTE },
  {
    name: 'report-sent',
    route: REPORT_ROUTE,
    states: ['loaded', 'error'],
    requestPattern: /^POST \/reports$/,
    async setUp(page) {
      await page.route(getServerUrl('/reports'), (route) => route.fulfill({ status: 204 }));
    },
    async steps(page) {
      await page.getByRole('radio').first().click();
      await getButton(page, /Meldung senden|Send report/).click();
    },
  },
  { name: 'blocked-post', route: getPostRoute, steps: blockFirstAuthor },
  { name: 'blocked-none', route: '/settings/blocked-authors' },
  {
    name: 'blocked-authors',
    route: '/settings/blocked-authors',
    setUp: (page) => openApp(page, '/feed').then(() => blockFirstAuthor(page)),
  },
  {
    name: 'crash',
    route: getPostRoute,
    setUp: (page) => overrideFields(page, '/posts/*', { author: null }),
    // Hides the development bundle's error overlay.
    steps: async (page) =>
      void (await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' })),
  },
];
