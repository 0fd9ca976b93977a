import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Post } from '@/store/api/generated';
import { buildPost, MEMBER, OTHER_MEMBER } from '@/test-utils/fakeMembersApi';
import { createMemberPhone, getPostLabels } from '@/test-utils/members';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import type { TestPhone } from '@/test-utils/testPhone';
import type { LiveMessage } from '@/utils/liveMessages';

const OLD_POST = buildPost(OTHER_MEMBER, { id: 'old', text: 'Alt' });
const OLD_LABEL = 'Donaukind · München · 30 min ago · Alt';
const NEW_POST = buildPost(OTHER_MEMBER, { text: 'Neu', createdAt: '2027-05-12T15:30:00Z' });
const NEW_LABEL = 'Donaukind · München · just now · Neu';

async function openFeed(posts = [OLD_POST], url = '/feed') {
  const phone = await createMemberPhone();
  phone.api.posts = [...posts];
  await renderApp(phone, { url });
  await advanceTime();
  return phone;
}

async function emitMessage(phone: TestPhone, message: LiveMessage) {
  act(() => phone.services.push.emit(message));
  await advanceTime();
}

function announcePost(phone: TestPhone, { id, cityId, author }: Post) {
  return emitMessage(phone, { type: 'postCreated', id, cityId, authorId: author.id });
}

async function blockOtherMember() {
  await pressControl('Options for the post by Donaukind');
  await pressControl(/^Block Donaukind/);
}

test('a city chip filters the posts', async () => {
  await openFeed([OLD_POST, { ...NEW_POST, cityId: 'nuernberg' }]);

  await pressControl('Nürnberg');

  expect(getPostLabels()).toEqual(['Donaukind · Nürnberg · just now · Neu']);
});

test('the next page is appended', async () => {
  const phone = await createMemberPhone();
  phone.server.on('GET /posts', ({ query }) =>
    query.has('cursor')
      ? { results: [OLD_POST], nextPageUrl: null }
      : { results: [NEW_POST], nextPageUrl: '/posts?cursor=2' },
  );

  await renderApp(phone, { url: '/feed' });
  await advanceTime();

  expect(getPostLabels()).toEqual([NEW_LABEL, OLD_LABEL]);
});

test('the posts show from the cache offline', async () => {
  const phone = await openFeed();
  phone.server.isReachable = false;

  await relaunchApp(phone, { url: '/feed' });

  expect(getPostLabels()).toEqual([OLD_LABEL]);
});

test('a new post waits behind the pill until it is tapped', async () => {
  const phone = await openFeed();
  phone.api.posts.unshift(NEW_POST);

  await announcePost(phone, NEW_POST);
  expect(getPostLabels()).toEqual([OLD_LABEL]);
  await pressControl('New posts');

  expect(getPostLabels()).toEqual([NEW_LABEL, OLD_LABEL]);
  expect(screen.queryByText('New posts')).toBeNull();
});

test.each([
  { cause: 'is the member’s own', post: buildPost(MEMBER), arrange: async () => undefined },
  { cause: 'is in another city', post: NEW_POST, arrange: () => pressControl('Nürnberg') },
  { cause: 'has a blocked author', post: NEW_POST, arrange: blockOtherMember },
])('no pill shows for a post that $cause', async ({ post, arrange }) => {
  const phone = await openFeed();
  await arrange();

  await announcePost(phone, post);

  expect(screen.queryByText('New posts')).toBeNull();
});

test('a hidden post disappears, but not under the finger', async () => {
  const phone = await openFeed([NEW_POST, OLD_POST]);
  const card = screen.getByLabelText(NEW_LABEL);

  fireEvent(card, 'touchStart');
  await emitMessage(phone, { type: 'postRemoved', ids: ['old'] });
  expect(getPostLabels()).toEqual([NEW_LABEL, OLD_LABEL]);
  fireEvent(card, 'touchEnd');

  expect(getPostLabels()).toEqual([NEW_LABEL]);
});

test('after a reconnect, missed posts get the pill and removed ones disappear', async () => {
  const phone = await openFeed();
  phone.api.posts = [NEW_POST];

  act(() => phone.services.push.emitReconnect());
  await advanceTime();

  expect(getPostLabels()).toEqual([]);
  expect(screen.getByText('New posts')).toBeOnTheScreen();
});

test('an open post that is removed shows as no longer here', async () => {
  const phone = await openFeed([OLD_POST], '/post/old');
  expect(screen.getByText('Alt')).toBeOnTheScreen();
  phone.api.posts = [];

  await emitMessage(phone, { type: 'postRemoved', ids: ['old'] });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('the author sees that a post is under review, and why', async () => {
  const post = buildPost(MEMBER);
  const phone = await openFeed([post], '/profile');
  phone.api.posts = [{ ...post, status: 'hidden', reviewReason: 'spam' }];

  await emitMessage(phone, { type: 'postRemoved', ids: [post.id] });

  expect(screen.getByText(/^Under review, reported as “Spam or advertising”/)).toBeOnTheScreen();
});

test('a block survives a restart and is undone in Settings', async () => {
  const phone = await openFeed();
  await blockOtherMember();
  await relaunchApp(phone, { url: '/feed' });
  expect(getPostLabels()).toEqual([]);

  await relaunchApp(phone, { url: '/settings/blocked-authors' });
  await pressControl('Unblock Donaukind');
  await relaunchApp(phone, { url: '/feed' });

  expect(getPostLabels()).toEqual([OLD_LABEL]);
});

test('a failed deletion is shown and keeps the post', async () => {
  const phone = await openFeed([buildPost(MEMBER)]);
  await pressControl('Options for the post by Isarspatz');
  await pressControl('Delete');
  phone.server.isReachable = false;

  await pressControl('Delete post');

  expect(screen.getByText(/^Ringsum cannot be reached/)).toBeOnTheScreen();
  expect(getPostLabels()).toHaveLength(1);
});

test('a 401 on deleting opens Sign in', async () => {
  const phone = await openFeed([buildPost(MEMBER)]);
  await pressControl('Options for the post by Isarspatz');
  await pressControl('Delete');
  phone.api.sessions.clear();

  await pressControl('Delete post');

  expect(screen.getByText(/^Your session has expired. Sign in/)).toBeOnTheScreen();
});
