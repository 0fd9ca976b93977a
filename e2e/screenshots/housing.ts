import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { fetchJson, overrideFields } from '../support/network';
import { scrollDown } from '../support/scroll';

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

/** Stores a search for shared rooms that was last opened four days ago. */
async function storeSavedSearch(page: Page): Promise<void> {
  const openedAt = new Date(Date.now() - 4 * 24 * 3_600_000).toISOString();
  const filters = { type: 'shared_room', maxRentTotal: 600 };
  const searches = [{ id: 'rooms', cityId: null, filters, openedAt, newCount: 0 }];
  await page.addInitScript(
    (json) => localStorage.setItem('savedSearches:v1', json),
    JSON.stringify(searches),
  );
}

async function showSavedSearches(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Gespeicherte Suchen|Saved searches/ }).click();
}

async function openSavedSearch(page: Page): Promise<void> {
  await showSavedSearches(page);
  await page
    .getByRole('button', { name: /\d+ (neu|new)$/ })
    .last()
    .click();
}

async function openPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Foto|Photo) 1/ }).click();
}

export const scenarios: Scenario[] = [
  { name: 'list', route: '/housing', states: ALL_STATES },
  { name: 'filters', route: '/housing', steps: openFilters },
  { name: 'filtered', route: '/housing', steps: filterByRent },
  { name: 'no-saved-searches', route: '/housing', steps: showSavedSearches },
  { name: 'saved-searches', route: '/housing', setUp: storeSavedSearch, steps: showSavedSearches },
  { name: 'new-listings', route: '/housing', setUp: storeSavedSearch, steps: openSavedSearch },
  { name: 'badge', route: '/', setUp: storeSavedSearch },
  { name: 'listing', route: getListingRoute, states: ALL_STATES },
  {
    name: 'listing-let',
    route: getListingRoute,
    setUp: (page) => overrideFields(page, '/housing/*', { status: 'let', photos: [] }),
  },
  { name: 'listing-scrolled', route: getListingRoute, steps: scrollDown },
  { name: 'photo', route: getListingRoute, steps: openPhoto },
];
