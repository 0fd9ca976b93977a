import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';

async function scrollToList(page: Page): Promise<void> {
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 700);
}

async function showWeekend(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Wochenende|Weekend/ }).click();
}

async function openCityPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Alle Städte|All cities/ }).click();
}

export const scenarios: Scenario[] = [
  { name: 'today', route: '/', states: ALL_STATES },
  { name: 'scrolled', route: '/', steps: scrollToList },
  { name: 'weekend', route: '/', steps: showWeekend },
  { name: 'city-picker', route: '/', steps: openCityPicker },
];
