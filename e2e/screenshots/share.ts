import type { Page } from 'playwright-core';

import { buildDocumentScenario, buildFixtureScenario } from '../screenshot-runner/serverPages';
import type { Scenario } from '../screenshot-runner/types';
import { DESKTOP_OPTIONS } from '../support/browser';
import { getBerlinDate } from '../support/clock';
import { fetchJson } from '../support/network';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

interface EntrySummary {
  id: string;
  thumbnailUrl?: string | null;
  photos?: unknown[];
}

/** Returns the share page of the first entry with an image at `/{section}{query}`. */
async function getShareRoute(section: string, query = ''): Promise<string> {
  const { results } = await fetchJson<{ results: EntrySummary[] }>(`/${section}${query}`);
  const entry = results.find(({ thumbnailUrl, photos }) => thumbnailUrl ?? photos?.length);
  return `/share/${section}/${entry?.id}`;
}

function getEventRoute(): Promise<string> {
  return getShareRoute('events', `?date=${getBerlinDate(2)}`);
}

/** The browser accepts a domain without a dot, and the server does not. */
async function submitInvalidAddress(page: Page): Promise<void> {
  await page.locator('[name=email]').fill('resi@example');
  await page.locator('[type=submit]').click();
}

async function submitExpiredForm(page: Page): Promise<void> {
  await page.context().clearCookies();
  await submitInvalidAddress(page);
}

const pages: Scenario[] = [
  { name: 'event', route: getEventRoute },
  { name: 'event-desktop', route: getEventRoute, contextOptions: DESKTOP_OPTIONS },
  buildFixtureScenario('event-cancelled'),
  { name: 'article', route: () => getShareRoute('news') },
  { name: 'listing', route: () => getShareRoute('housing', '?type=flat') },
  buildFixtureScenario('listing-let'),
  { name: 'privacy', route: '/privacy' },
  { name: 'terms', route: '/terms' },
  buildDocumentScenario('sign-in-mail'),
  buildDocumentScenario('magic-link'),
  { name: 'magic-link-invalid', route: '/magic-link' },
  { name: 'deletion-request', route: '/delete-account' },
  { name: 'deletion-request-error', route: '/delete-account', steps: submitInvalidAddress },
  buildDocumentScenario('deletion-requested'),
  buildDocumentScenario('deletion-mail'),
  buildDocumentScenario('deletion-confirm'),
  buildDocumentScenario('deletion-complete'),
  { name: 'deletion-link-invalid', route: '/delete-account/confirm' },
  { name: 'not-found', route: `/share/events/${UNKNOWN_ID}` },
  { name: 'form-expired', route: '/delete-account', steps: submitExpiredForm },
  buildDocumentScenario('bad-request'),
  buildDocumentScenario('server-error'),
];

export const scenarios: Scenario[] = pages.map((page) => ({ ...page, isServerPage: true }));
