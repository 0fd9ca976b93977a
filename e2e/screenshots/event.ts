import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { getBerlinDate } from '../support/clock';
import { fetchJson, overrideFields } from '../support/network';
import { scrollDown } from '../support/scroll';

async function getHighlightRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: { id: string; isHighlight: boolean }[] }>(
    `/events?date=${getBerlinDate(2)}`,
  );
  return `/event/${results.findLast((event) => event.isHighlight)?.id}`;
}

async function getSharedVenueRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: { id: string; venueName: string }[] }>(
    `/events?date=${getBerlinDate(1)}`,
  );
  return `/event/${results.findLast((event) => event.venueName === 'Kulturwerk am Gleis')?.id}`;
}

async function openFirstHighlight(page: Page): Promise<void> {
  await page.getByTestId('start-list').getByRole('button').first().click();
}

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    route: getHighlightRoute,
    states: ALL_STATES,
  },
  {
    name: 'from-list',
    route: '/',
    states: ['loading', 'error', 'offline'],
    requestPattern: /^GET \/events\/./,
    steps: openFirstHighlight,
  },
  {
    name: 'cancelled',
    route: getHighlightRoute,
    setUp: (page) =>
      overrideFields(page, '/events/*', {
        title: 'Kammermusikfestival-Eröffnung mit dem Streichquartett der Hochschule',
        status: 'cancelled',
        imageUrl: null,
        thumbnailUrl: null,
      }),
  },
  { name: 'scrolled', route: getHighlightRoute, steps: scrollDown },
  { name: 'suggestions', route: getSharedVenueRoute, steps: scrollDown },
];
