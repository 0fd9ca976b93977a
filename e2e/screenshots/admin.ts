import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshot-runner/types';
import { signInToAdmin, submitForm } from '../support/admin';
import { DESKTOP_OPTIONS } from '../support/browser';
import { getBerlinDate } from '../support/clock';
import { fetchJson } from '../support/network';

const ADMIN_PAGE = { isServerPage: true, contextOptions: DESKTOP_OPTIONS };
const EDITOR_PAGE = { ...ADMIN_PAGE, setUp: signInToAdmin };
const EVENTS = '/admin/events/event/';
const LISTINGS = '/admin/housing/housinglisting/';
const REPORTS = '/admin/moderation/reportcase/';

interface EventSummary {
  id: string;
  seriesId: string | null;
  isLongRunning: boolean;
}

async function getEventRoute(action: string, { isSeries = false } = {}): Promise<string> {
  const { results } = await fetchJson<{ results: EventSummary[] }>(
    `/events?date=${getBerlinDate(1)}`,
  );
  const event = results.find(
    ({ seriesId, isLongRunning }) => !isLongRunning && (!isSeries || seriesId !== null),
  );
  return `${EVENTS}${event?.id}/${action}/`;
}

async function openFirstRow(page: Page): Promise<void> {
  await page.locator('#result_list tbody th a').first().click();
  await page.locator('[name=_save]').waitFor();
}

async function selectRows(page: Page): Promise<void> {
  for (const index of [1, 2, 4]) {
    await page.locator('[name=_selected_action]').nth(index).check();
  }
  await page.locator('[name=action]').selectOption('set_category');
}

async function previewOpeningHours(page: Page): Promise<void> {
  await page.locator('[type=radio][value=daily]').check();
  await page.locator('[type=checkbox][name=weekdays][value="0"]').uncheck();
}

async function submitSwappedCoordinates(page: Page): Promise<void> {
  await openFirstRow(page);
  await page.locator('[name=coordinates]').fill('11,575 48,137');
  await submitForm(page);
}

/** A baseline that differs from the stored title stands for another editor's change. */
async function submitConflictingTitle(page: Page): Promise<void> {
  await page.locator('[name=title]').fill('Jazz am Fluss');
  await page
    .locator('[name=baseline]')
    .evaluate((input) => input.setAttribute('value', '{"title": "outdated"}'));
  await submitForm(page);
}

export const scenarios: Scenario[] = [
  { ...ADMIN_PAGE, name: 'sign-in', route: '/admin/login/' },
  { ...EDITOR_PAGE, name: 'dashboard', route: '/admin/' },
  { ...EDITOR_PAGE, name: 'event-list', route: EVENTS, steps: selectRows },
  {
    ...EDITOR_PAGE,
    name: 'event-filters',
    route: EVENTS,
    steps: (page) => page.locator('#changelist a', { hasText: 'filter_list' }).click(),
  },
  { ...EDITOR_PAGE, name: 'event-drafts', route: `${EVENTS}?scope=drafts` },
  { ...EDITOR_PAGE, name: 'event-form', route: () => getEventRoute('duplicate') },
  {
    ...EDITOR_PAGE,
    name: 'event-series',
    route: () => getEventRoute('change', { isSeries: true }),
  },
  {
    ...EDITOR_PAGE,
    name: 'event-repeat',
    route: () => getEventRoute('repeat'),
    steps: previewOpeningHours,
  },
  {
    ...EDITOR_PAGE,
    name: 'event-cancel',
    route: () => getEventRoute('cancel', { isSeries: true }),
  },
  {
    ...EDITOR_PAGE,
    name: 'event-conflict',
    route: () => getEventRoute('change'),
    steps: submitConflictingTitle,
  },
  { ...EDITOR_PAGE, name: 'venue-list', route: '/admin/events/venue/' },
  {
    ...EDITOR_PAGE,
    name: 'venue-form',
    route: '/admin/events/venue/',
    steps: submitSwappedCoordinates,
  },
  { ...EDITOR_PAGE, name: 'article-list', route: '/admin/news/newsarticle/' },
  { ...EDITOR_PAGE, name: 'article-form', route: '/admin/news/newsarticle/', steps: openFirstRow },
  { ...EDITOR_PAGE, name: 'listing-list', route: LISTINGS },
  {
    ...EDITOR_PAGE,
    name: 'listing-form',
    route: LISTINGS,
    steps: async (page) => {
      await openFirstRow(page);
      await page.locator('[name=photo_uploads]').scrollIntoViewIfNeeded();
    },
  },
  { ...EDITOR_PAGE, name: 'listing-errors', route: `${LISTINGS}add/`, steps: submitForm },
  { ...EDITOR_PAGE, name: 'report-queue', route: REPORTS },
  {
    ...EDITOR_PAGE,
    name: 'report-review',
    route: REPORTS,
    steps: (page) => page.locator('#result_list tbody a').first().click(),
  },
  { ...EDITOR_PAGE, name: 'city-list', route: '/admin/core/city/' },
  { ...EDITOR_PAGE, name: 'legal-page', route: '/admin/core/legalpage/', steps: openFirstRow },
];
