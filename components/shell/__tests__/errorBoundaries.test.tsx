import { screen } from '@testing-library/react-native';

import { buildPost, MEMBER } from '@/test-utils/fakeMembersApi';
import { createGuestPhone } from '@/test-utils/members';
import { pressControl, renderApp } from '@/test-utils/renderApp';
import * as avatars from '@/utils/avatars';

async function renderCrashedPost() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getInitials = jest.spyOn(avatars, 'getInitials').mockImplementation(() => {
    throw new TypeError('x'.repeat(3000));
  });
  const phone = createGuestPhone();
  phone.api.posts = [buildPost(MEMBER, { id: 'isar' })];
  const crashReports: unknown[] = [];
  phone.server.on('POST /crash-reports', async ({ request }) => {
    crashReports.push(await request.json());
    return new Response(null, { status: 204 });
  });
  await renderApp(phone, { url: '/post/isar' });
  await screen.findByText('Something went wrong');
  return { getInitials, crashReports };
}

test('a crash is reported only when "Send report" is tapped', async () => {
  const { crashReports } = await renderCrashedPost();
  expect(crashReports).toEqual([]);

  await pressControl('Send report');

  expect(crashReports).toEqual([
    expect.objectContaining({
      installId: expect.any(String),
      message: `TypeError: ${'x'.repeat(1989)}`,
      platform: 'ios',
    }),
  ]);
  expect(screen.getByText('Thank you, your report has arrived.')).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  const { getInitials } = await renderCrashedPost();
  getInitials.mockRestore();

  await pressControl('Retry');

  expect(screen.getByText('Abendlicht an der Isar')).toBeOnTheScreen();
});
