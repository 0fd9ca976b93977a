import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { waitUntilInViewport } from '../support/viewport';

const MUNICH = { latitude: 48.1435, longitude: 11.568 };
const LAKE_STARNBERG = { latitude: 47.95, longitude: 11.38 };
const CLUSTER_LABEL = /^\d+ (Termine|events)$/;

async function selectMunich(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Stadt wählen|Choose a city/ }).click();
  await page.getByRole('radio', { name: 'München' }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

function waitForSheet(page: Page): Promise<void> {
  return waitUntilInViewport(page.getByRole('button', { name: /^(Schließen|Close)$/ }));
}

async function turnOnNearMe(page: Page): Promise<void> {
  await page.getByRole('switch').click();
  await waitForSheet(page);
}

/** Pins can lie beneath the controls, so the event goes to the element and not to its position. */
function pressPin(page: Page, label: RegExp): Promise<void> {
  const pins = page.getByTestId('map-pin').and(page.getByLabel(label));
  return pins.first().dispatchEvent('click');
}

async function openSharedVenue(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Wochenende|Weekend/ }).click();
  await selectMunich(page);
  while (!(await page.getByTestId('radar-list').isVisible())) await pressPin(page, CLUSTER_LABEL);
  await waitForSheet(page);
}

function createNearMeScenario(
  name: string,
  geolocation: { latitude: number; longitude: number; accuracy?: number },
): Scenario {
  const contextOptions = { geolocation, permissions: ['geolocation'] };
  return { name, route: '/radar', contextOptions, steps: turnOnNearMe };
}

export const scenarios: Scenario[] = [
  { name: 'bavaria', route: '/radar', states: ALL_STATES },
  { name: 'city', route: '/radar', steps: selectMunich },
  {
    name: 'pin-card',
    route: '/radar',
    async steps(page) {
      await selectMunich(page);
      await pressPin(page, / · /);
      await waitForSheet(page);
    },
  },
  { name: 'shared-venue', route: '/radar', steps: openSharedVenue },
  {
    name: 'list',
    route: '/radar',
    steps: (page) => page.getByRole('button', { name: /als Liste|^List / }).click(),
  },
  createNearMeScenario('near-me', MUNICH),
  createNearMeScenario('near-me-approximate', { ...MUNICH, accuracy: 2000 }),
  createNearMeScenario('near-me-nothing', LAKE_STARNBERG),
  {
    name: 'near-me-denied',
    route: '/radar',
    contextOptions: { permissions: [] },
    steps: turnOnNearMe,
  },
  {
    name: 'near-me-services-off',
    route: '/radar',
    async setUp(page) {
      await page.addInitScript('delete Navigator.prototype.geolocation');
    },
    steps: turnOnNearMe,
  },
  {
    name: 'near-me-no-signal',
    route: '/radar',
    contextOptions: { permissions: ['geolocation'] },
    setUp: (page) => page.context().setGeolocation(null),
    steps: turnOnNearMe,
  },
  {
    name: 'near-me-disabled',
    route: '/radar',
    async setUp(page) {
      await page.addInitScript(() =>
        localStorage.setItem('settings:v1', JSON.stringify({ locationEnabled: false })),
      );
    },
    steps: turnOnNearMe,
  },
];
