import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import type { EventDetail } from '@/store/api/generated';

import { NOW } from './factories';
import { createTestPhone, type TestPhone } from './testPhone';

// Loads every route on import. On a cold cache, transpiling them would exceed the first test's timeout.
const routes = getMockContext('./app');
routes.keys().forEach((routePath) => routes(routePath));

/** Advances the fake clock and lets requests, storage and rendering finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app in English at `url`, with the clock at `now`. */
export async function renderApp(phone: TestPhone, { url = '/', now = NOW } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  // The first pass loads the store, and the second the data of the first screen.
  await advanceTime();
  await advanceTime();
  return app;
}

/** Launches the app on a new phone whose server has `events`. */
export async function renderWithEvents(
  events: EventDetail[],
  options: { url?: string; now?: string } = {},
) {
  const phone = createTestPhone();
  phone.server.events = events;
  await renderApp(phone, options);
  return phone;
}

/** Ends the app and launches it again with the same storage. */
export async function relaunchApp(phone: TestPhone, options: { url?: string; now?: string } = {}) {
  await advanceTime(1000);
  const now = new Date().toISOString();
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(phone, { now, ...options });
}

/** Presses the one control whose accessibility label matches `label`. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
  await advanceTime();
}

/** Moves the clock to `now` without running timers, as in the background, and returns to the app. */
export async function returnToForeground(now: string) {
  jest.setSystemTime(new Date(now));
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime();
  await advanceTime();
}

/** Picks the ISO `date` in the open date picker. */
export async function pickDate(date: string) {
  await pressControl(date);
  if (Platform.OS === 'ios') await pressControl('Apply');
}
