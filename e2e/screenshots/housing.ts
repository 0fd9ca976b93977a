import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { scrollDown } from '../support/scroll';
import { fetchJson } from '../support/network';

async function getListingRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: [{ id: string }] }>('/housing?type=flat');
  return `/listing/${results[0].id}`;
}

async function openFilters(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Filters?$/ }).click();
}

async function filterByRent(page: Page): Promise<void> {
  await openFilters(page);
  await page.getByLabel(/Warmmiete bis|Maximum rent/).fill('600');
  await page.getByRole('button', { name: /Angebote anzeigen|Show listings/ }).click();
}

async function showSavedSearch(page: Page): Promise<void> {
  await filterByRent(page);
  await page.getByRole('button', { name: /Diese Suche speichern|Save this search/ }).click();
  await page.getByRole('button', { name: /Gespeicherte Suchen|Saved searches/ }).click();
}

async function openPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Foto|Photo) 1/ }).click();
}

export const scenarios: Scenario[] = [
  { name: 'list', route: '/housing', states: ALL_STATES },
  { name: 'filters', route: '/housing', steps: openFilters },
  { name: 'filtered', route: '/housing', steps: filterByRent },
  { name: 'saved-searches', route: '/housing', steps: showSavedSearch },
  { name: 'listing', route: getListingRoute, states: ALL_STATES },
  { name: 'listing-scrolled', route: getListingRoute, steps: scrollDown },
  { name: 'photo', route: getListingRoute, steps: openPhoto },
];
