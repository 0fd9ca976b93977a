import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, NOW } from '@/test-utils/factories';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  returnToForeground,
} from '@/test-utils/renderApp';
import { changeEvent, createPhoneWithSavedEvent, openSavedList } from '@/test-utils/savedEvents';
import { storeSettings } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

function createPhoneWithReminders() {
  const phone = createPhoneWithSavedEvent();
  storeSettings(phone, { remindersEnabled: true });
  return phone;
}

function listTriggers(phone) {
  return phone.services.reminders.pending.map(({ triggerMs }) => new Date(triggerMs).toISOString());
}

async function switchReminders(isOn: boolean) {
  fireEvent(screen.getByLabelText('Reminders'), 'valueChange', isOn);
  await advanceTime();
}

test('reminders are off by default', async () => {
  const phone = createPhoneWithSavedEvent();

  await renderApp(phone);

  expect(listTriggers(phone)).toEqual([]);
});

test('reminders fire an hour before the start once they are turned on', async () => {
  const phone = createPhoneWithSavedEvent();
  await openSavedList(phone);

  await switchReminders(true);

  expect(listTriggers(phone)).toEqual(['2027-05-12T18:00:00.000Z']);
});

test('reminders are removed when they are turned off', async () => {
  const phone = createPhoneWithReminders();
  await openSavedList(phone);

  await switchReminders(false);

  expect(listTriggers(phone)).toEqual([]);
});

test('the hint about a denied permission opens the system settings', async () => {
  const phone = createPhoneWithSavedEvent();
  phone.services.reminders.isPermissionGranted = false;
  await openSavedList(phone);
  await switchReminders(true);

  await pressControl('Open');

  expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('reminders stay off with a hint when the permission is denied', async () => {
  const phone = createPhoneWithSavedEvent();
  phone.services.reminders.isPermissionGranted = false;
  await openSavedList(phone);

  await switchReminders(true);

  expect(screen.getByLabelText('Reminders')).not.toBeChecked();
  expect(screen.getByText(/in your device settings/)).toBeOnTheScreen();
});

test.each([
  [{ startsAt: '2027-05-13T20:00:00+02:00' }, ['2027-05-13T17:00:00.000Z']],
  [{ status: 'cancelled' }, []],
])('reminders follow the change %j', async (change, expectedTriggers) => {
  const phone = createPhoneWithReminders();
  await renderApp(phone);
  changeEvent(phone, change);

  await relaunchApp(phone);

  expect(listTriggers(phone)).toEqual(expectedTriggers);
});

test('reminders are removed with the favourite', async () => {
  const phone = createPhoneWithReminders();
  await openSavedList(phone);

  await pressControl('Remove from saved: Jazznacht');

  expect(listTriggers(phone)).toEqual([]);
});

test('reminders open their event when tapped', async () => {
  const phone = createPhoneWithReminders();
  await renderApp(phone);

  act(() => phone.services.reminders.open('jazz'));
  await advanceTime();

  expect(screen.getByText('Uferweg 12, München')).toBeOnTheScreen();
});

test('a reminder that launches the app opens its event above the tabs', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ id: 'jazz' })];
  jest.spyOn(phone.services.reminders, 'onOpen').mockImplementation((listener) => {
    listener('jazz');
    return () => {};
  });

  const app = await renderApp(phone);
  const launchPath = app.getPathname();
  await pressControl('Back');

  expect([launchPath, app.getPathname()]).toEqual(['/event/jazz', '/']);
});

test('the switch turns off on return when the permission has been revoked', async () => {
  const phone = createPhoneWithReminders();
  await openSavedList(phone);
  expect(screen.getByLabelText('Reminders')).toBeChecked();

  phone.services.reminders.isPermissionGranted = false;
  await returnToForeground(NOW);

  expect(screen.getByLabelText('Reminders')).not.toBeChecked();
});

test('a launch after the permission was revoked says that reminders are off', async () => {
  const phone = createPhoneWithReminders();
  phone.services.reminders.isPermissionGranted = false;
  await renderApp(phone);
  expect(screen.getByText(/^Reminders are now off/)).toBeOnTheScreen();
});
