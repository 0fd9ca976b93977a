import { act, screen } from '@testing-library/react-native';

import {
  buildPost,
  createFieldErrorResponse,
  MEMBER,
  OTHER_MEMBER,
} from '@/test-utils/fakeMembersApi';
import { createErrorResponse } from '@/test-utils/fakeServer';
import {
  addPhotos,
  createMemberPhone,
  fillField,
  getPostLabels,
  openCompose,
  pressButton,
  submitSignIn,
} from '@/test-utils/members';
import { advanceTime, pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';

const TEXT = 'Die Wiese füllt sich';
const UNREACHABLE_MESSAGE = 'Ringsum cannot be reached. Check your connection, then try again.';

async function writeDraft(...fileNames: string[]) {
  const phone = await createMemberPhone();
  await renderApp(phone, { url: '/feed' });
  await openCompose();
  await fillField('Your impression', TEXT);
  await addPhotos(phone, ...fileNames);
  return { ...phone, uploadPhoto: phone.services.photos.uploadPhoto };
}

function expectDraft(text: string, photoCount: number) {
  expect(screen.getByLabelText('Your impression')).toHaveDisplayValue(text);
  expect(screen.queryAllByLabelText(/^Remove photo/)).toHaveLength(photoCount);
}

function createUploadReply(id: string) {
  return { status: 201, body: JSON.stringify({ id }) };
}

test('a 401 leads to Sign in and back to the intact draft', async () => {
  const phone = await writeDraft('a.jpg');
  phone.api.sessions.clear();

  await pressControl('Publish');
  expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
  expect(await phone.services.tokenStorage.read()).toBeNull();
  await submitSignIn();

  expectDraft(TEXT, 1);
});

test('a 401 during an upload leads to Sign in', async () => {
  const { uploadPhoto } = await writeDraft('a.jpg');
  uploadPhoto.mockResolvedValueOnce({ status: 401, body: '' });

  await pressControl('Publish');

  expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
});

test('another member who signs in after a 401 does not get the draft', async () => {
  const phone = await writeDraft('a.jpg');
  phone.api.sessions.clear();
  await pressControl('Publish');

  await submitSignIn({ email: OTHER_MEMBER.email });

  expectDraft('', 0);
  expect(phone.services.photos.fileNames.size).toBe(0);
});

test('a failed upload posts nothing, and a retry reuses the finished upload', async () => {
  const { api, uploadPhoto } = await writeDraft('a.jpg', 'b.jpg');
  uploadPhoto
    .mockResolvedValueOnce(createUploadReply('first'))
    .mockRejectedValueOnce(new Error('Connection reset'))
    .mockResolvedValueOnce(createUploadReply('second'));

  await pressControl('Publish');
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(api.posts).toEqual([]);
  await pressControl('Publish');

  expect(uploadPhoto.mock.calls.map(([fileName]) => fileName)).toEqual(['a.jpg', 'b.jpg', 'b.jpg']);
  expect(api.posts[0]?.photos.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('a retry after a lost reply and a restart does not post twice', async () => {
  const phone = await writeDraft('a.jpg');
  phone.api.dropsNextReply = true;
  await pressControl('Publish');
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();

  await relaunchApp(phone, { url: '/feed' });
  await openCompose();
  await pressControl('Publish');

  expect(phone.api.posts).toHaveLength(1);
  expect(getPostLabels()).toEqual([`Isarspatz · München · just now · ${TEXT} · 1 photo`]);
});

test('an upload that keeps progressing may take minutes', async () => {
  const { api, uploadPhoto } = await writeDraft('a.jpg');
  uploadPhoto.mockImplementationOnce(
    (_fileName, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        setTimeout(() => onProgress(0.4), 45_000);
        setTimeout(() => resolve(createUploadReply('slow')), 90_000);
      }),
  );

  await pressControl('Publish');
  await advanceTime(50_000);
  expect(screen.getByLabelText('Uploading photo 1')).toHaveAccessibilityValue({ now: 40 });
  await advanceTime(45_000);

  expect(api.posts).toHaveLength(1);
});

test('an upload without progress fails after a minute', async () => {
  const { uploadPhoto } = await writeDraft('a.jpg');
  uploadPhoto.mockImplementationOnce(
    (_fileName, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await pressControl('Publish');
  await advanceTime(60_000);

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('discarding during an upload posts nothing', async () => {
  const { api, uploadPhoto } = await writeDraft('a.jpg');
  uploadPhoto.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(createUploadReply('late')), 5000)),
  );
  await pressControl('Publish');

  await pressControl('Close');
  await pressControl('Discard');
  await advanceTime(5000);

  expect(api.posts).toEqual([]);
});

test('uploads that the server has deleted are sent again', async () => {
  const { server, uploadPhoto } = await writeDraft('a.jpg');
  server.on('POST /posts', () =>
    uploadPhoto.mock.calls.length === 1
      ? createFieldErrorResponse('photoIds', 'unknown_photo')
      : buildPost(MEMBER, { text: TEXT }),
  );

  await pressControl('Publish');

  expect(getPostLabels()).toEqual([`Isarspatz · München · 30 min ago · ${TEXT}`]);
});

test('the post limit message says when the next post is possible', async () => {
  const { server } = await writeDraft();
  server.on('POST /posts', () =>
    createErrorResponse(429, 'post_limit', { retryAt: '2027-05-13T07:14:20Z' }),
  );

  await pressControl('Publish');

  expect(
    screen.getByText(
      'You have reached the limit of 10 posts in 24 hours. You can try again tomorrow at 09:15.',
    ),
  ).toBeOnTheScreen();
  expectDraft(TEXT, 0);
});

test('Publish is disabled offline', async () => {
  const phone = await writeDraft();

  act(() => phone.setConnected(false));

  expect(screen.getByLabelText('Publish')).toBeDisabled();
  expect(screen.getByText('Posting needs a connection. Your draft is kept.')).toBeOnTheScreen();
});

test('Compose does not open offline', async () => {
  const phone = await createMemberPhone();
  await renderApp(phone, { url: '/feed' });
  act(() => phone.setConnected(false));

  await openCompose();

  expect(screen.getByText('Posting needs a connection.')).toBeOnTheScreen();
  expect(screen.queryByText('New post')).toBeNull();
});

test('a draft survives a restart', async () => {
  const phone = await writeDraft('a.jpg', 'b.jpg');

  await relaunchApp(phone, { url: '/compose' });

  expectDraft(TEXT, 2);
});

test.each([
  { choice: 'Keep draft', text: TEXT, photoCount: 1 },
  { choice: 'Discard', text: '', photoCount: 0 },
])('closing asks first, and honours "$choice"', async ({ choice, text, photoCount }) => {
  const phone = await writeDraft('a.jpg');

  await pressControl('Close');
  await pressControl(choice);
  await openCompose();

  expectDraft(text, photoCount);
  expect(phone.services.photos.fileNames.size).toBe(photoCount);
});

test.each([
  { text: ' \n ', message: 'Write a few words.' },
  { text: 'x'.repeat(1001), message: 'Your text is too long.' },
])('invalid text is refused with "$message"', async ({ text, message }) => {
  const { api } = await writeDraft();

  await fillField('Your impression', text);
  await pressControl('Publish');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.posts).toEqual([]);
});

test('the counter counts an emoji as one character', async () => {
  await writeDraft();

  await fillField('Your impression', '🥨'.repeat(1000));

  expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
});

test('an unreadable photo is reported and the others are kept', async () => {
  const phone = await writeDraft();
  phone.services.photos.importPhoto.mockRejectedValueOnce(new Error('Could not decode'));

  await addPhotos(phone, 'broken.heic', 'b.jpg');

  expect(screen.getByText('A photo could not be opened. Choose another.')).toBeOnTheScreen();
  expectDraft(TEXT, 1);
});

test('an edit keeps, removes and adds photos, and updates the list', async () => {
  const phone = await createMemberPhone();
  phone.api.posts = [buildPost(MEMBER, { photoIds: ['removed', 'kept'] })];
  phone.services.photos.uploadPhoto.mockResolvedValueOnce(createUploadReply('added'));
  await renderApp(phone, { url: '/feed' });
  await pressControl('Options for the post by Isarspatz');
  await pressControl('Edit');

  await fillField('Your impression', TEXT);
  await pressControl('Remove photo 1');
  await addPhotos(phone, 'new.jpg');
  await pressButton('Save');

  expect(phone.api.posts[0]?.photos.map(({ id }) => id)).toEqual(['kept', 'added']);
  expect(getPostLabels()).toEqual([
    `Isarspatz · München · 30 min ago · edited · ${TEXT} · 2 photos`,
  ]);
});
