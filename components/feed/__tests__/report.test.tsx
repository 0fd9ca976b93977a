import { screen } from '@testing-library/react-native';

import { MEMBER } from '@/test-utils/fakeMembersApi';
import { createErrorResponse } from '@/test-utils/fakeServer';
import { createGuestPhone, createMemberPhone, fillField, submitSignIn } from '@/test-utils/members';
import { pressControl, renderApp } from '@/test-utils/renderApp';

const REPORT_URL = '/report?targetType=event&targetId=jazz';
const REPORT = { targetType: 'event', targetId: 'jazz', reason: 'outdated' };

async function sendReport() {
  await pressControl('No longer current');
  await pressControl('Send report');
}

test('a guest reports with the install id and gets a confirmation', async () => {
  const phone = createGuestPhone();
  await renderApp(phone, { url: REPORT_URL });

  await fillField('Details (optional)', ' Fällt aus ');
  await sendReport();

  expect(phone.api.reports).toEqual([
    { body: { ...REPORT, details: 'Fällt aus', installId: expect.any(String) }, member: undefined },
  ]);
  expect(screen.getByText('Thank you for your report')).toBeOnTheScreen();
});

test('a member reports with the token and without the install id', async () => {
  const phone = await createMemberPhone();
  await renderApp(phone, { url: REPORT_URL });

  await sendReport();

  expect(phone.api.reports).toEqual([{ body: REPORT, member: MEMBER }]);
});

test('a report needs a reason', async () => {
  await renderApp(createGuestPhone(), { url: REPORT_URL });

  await pressControl('Send report');

  expect(screen.getByText('Please choose a reason.')).toBeOnTheScreen();
});

test('a 401 leads to Sign in and back to the typed report', async () => {
  const phone = await createMemberPhone();
  phone.server.on('POST /reports', () => createErrorResponse(401, 'session_expired'));
  await renderApp(phone, { url: REPORT_URL });
  await fillField('Details (optional)', 'Fällt aus');

  await sendReport();
  await submitSignIn();

  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Fällt aus');
});

test('an unknown target type shows as not found', async () => {
  await renderApp(createGuestPhone(), { url: '/report?targetType=city&targetId=1' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
