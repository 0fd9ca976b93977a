import { screen } from '@testing-library/react-native';

import { buildPost, MEMBER, OTHER_MEMBER } from '@/test-utils/fakeMembersApi';
import {
  addPhotos,
  createGuestPhone,
  createMemberPhone,
  fillField,
  getPostLabels,
  openCompose,
  submitSignIn,
} from '@/test-utils/members';
import { pressControl, renderApp } from '@/test-utils/renderApp';

test('acceptance check 8: compose as a guest', async () => {
  await renderApp(createGuestPhone(), { url: '/feed' });

  await openCompose();
  expect(screen.getByText('Share your impressions')).toBeOnTheScreen();
  await submitSignIn();

  expect(screen.getByText('New post')).toBeOnTheScreen();
});

describe('acceptance check 9: creating a post', () => {
  test('five words and two photos appear at the top of Posts', async () => {
    const phone = await createMemberPhone();
    phone.api.posts = [buildPost(OTHER_MEMBER, { text: 'Älter' })];
    await renderApp(phone, { url: '/feed' });

    await openCompose();
    await fillField('Your impression', 'Soundcheck am Ufer läuft schon');
    await addPhotos(phone, 'a.jpg', 'b.jpg');
    await pressControl('Publish');

    expect(getPostLabels()).toEqual([
      'Isarspatz · München · just now · Soundcheck am Ufer läuft schon · 2 photos',
      'Donaukind · München · 30 min ago · Älter',
    ]);
  });

  test('adding a fifth photo is blocked', async () => {
    const phone = await createMemberPhone();
    await renderApp(phone, { url: '/compose' });

    await addPhotos(phone, 'a.jpg', 'b.jpg');
    await addPhotos(phone, 'c.jpg', 'd.jpg', 'e.jpg');

    expect(phone.services.photos.pickPhotos).toHaveBeenLastCalledWith(2);
    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(4);
    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });
});

describe('acceptance check 10: deleting a post', () => {
  test('the post disappears from Posts and Profile', async () => {
    const phone = await createMemberPhone();
    phone.api.posts = [buildPost(MEMBER)];
    await renderApp(phone, { url: '/feed' });
    await pressControl('Profile');
    await pressControl(/Abendlicht/);

    await pressControl('Options for the post by Isarspatz');
    await pressControl('Delete');
    await pressControl('Delete post');

    expect(screen.getByText('What you share in the Feed shows up here.')).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('Impressions from Bavaria')).toBeOnTheScreen();
    expect(getPostLabels()).toEqual([]);
  });

  test('another member sees no Edit or Delete action', async () => {
    const phone = await createMemberPhone(OTHER_MEMBER);
    phone.api.posts = [buildPost(MEMBER, { id: 'isar' })];
    await renderApp(phone, { url: '/post/isar' });

    await pressControl('Options for the post by Isarspatz');

    expect(screen.getByText('Report post')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).toBeNull();
    expect(screen.queryByText('Delete')).toBeNull();
  });
});
