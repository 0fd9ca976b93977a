import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { scrollDown } from '../support/scroll';

async function showWeekend(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Wochenende|Weekend/ }).click();
}

async function openCityPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Alle Städte|All cities/ }).click();
}

async function openDatePicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Datum wählen|Choose a date/ }).click();
}

async function showLowCost(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Bis 10|Up to €10)/ }).click();
  await scrollDown(page);
}

export const scenarios: Scenario[] = [
  { name: 'today', route: '/', states: ALL_STATES },
  { name: 'scrolled', route: '/', steps: scrollDown },
  { name: 'weekend', route: '/', steps: showWeekend },
  { name: 'low-cost', route: '/', steps: showLowCost },
  { name: 'city-picker', route: '/', steps: openCityPicker },
  { name: 'date-picker', route: '/', steps: openDatePicker },
];
