import type { Page } from 'playwright-core';

import logins from '../../dev/logins.json';
import {
  ADMIN_PAGE,
  buildDocumentScenario,
  buildFixtureScenario,
  EDITOR_PAGE,
  SUPERUSER_PAGE,
} from '../screenshot-runner/serverPages';
import type { Scenario } from '../screenshot-runner/types';
import { signInToAdmin, submitForm } from '../support/admin';
import { getBerlinDate } from '../support/clock';
import { fetchJson } from '../support/network';

const ACCOUNTS = '/admin/accounts/user/';
const ARTICLES = '/admin/news/newsarticle/';
const EVENTS = '/admin/events/event/';
const LISTINGS = '/admin/housing/housinglisting/';
const POSTS = '/admin/feed/post/';
const REPORTS = '/admin/moderation/reportcase/';
const VENUES = '/admin/events/venue/';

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
  await page.locator('#result_list tbody a').first().click();
  await page.waitForURL(/\/change\//);
}

async function selectRows(page: Page): Promise<void> {
  for (const index of [1, 2, 4]) {
    await page.locator('#result_list .action-select').nth(index).check();
  }
  await page.locator('select[name=action]').selectOption('set_category');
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

async function runActionOnFirstRow(page: Page, action: string): Promise<void> {
  await page.locator('#result_list .action-select').first().check();
  await page.locator('select[name=action]').selectOption(action);
  await page.locator('#changelist-actions [name=index]').click();
}

async function submitWrongPassword(page: Page): Promise<void> {
  await page.locator('[name=username]').fill('resi@example.org');
  await page.locator('[name=password]').fill('wrong');
  await page.locator('[name=password]').press('Enter');
}

async function openUserMenu(page: Page): Promise<void> {
  const account = page.getByText(logins.editor.email).first();
  if (!(await account.isVisible())) {
    await page.getByText('dock_to_right').filter({ visible: true }).click();
  }
  await account.click();
}

async function signOut(page: Page): Promise<void> {
  await page
    .locator('#logout-form')
    .first()
    .evaluate((form: HTMLFormElement) => form.submit());
  await page.waitForURL(/\/logout\//);
}

async function openHistory(page: Page): Promise<void> {
  await openFirstRow(page);
  await page.locator('[name=_continue]').click();
  await page.waitForLoadState();
  await page.goto(new URL('../history/', page.url()).href);
}

async function openDeletion(page: Page): Promise<void> {
  await openFirstRow(page);
  await page.locator('#submit-row [href$="/delete/"]').click();
}

const editorPages: Scenario[] = [
  { name: 'dashboard', route: '/admin/' },
  buildDocumentScenario('dashboard-gaps'),
  { name: 'user-menu', route: '/admin/core/legalpage/', steps: openUserMenu },
  { name: 'event-list', route: EVENTS, steps: selectRows },
  {
    name: 'event-filters',
    route: `${EVENTS}?scope=drafts`,
    steps: (page) => page.locator('#changelist a', { hasText: 'filter_list' }).click(),
  },
  { name: 'event-drafts', route: `${EVENTS}?scope=drafts` },
  {
    name: 'event-row-menu',
    route: `${EVENTS}?scope=drafts`,
    steps: (page) => page.locator('.field-actions_holder span').click(),
  },
  { name: 'event-no-matches', route: `${EVENTS}?q=zzqx` },
  {
    name: 'event-skipped',
    route: `${EVENTS}?q=Ballonglühen`,
    steps: (page) => runActionOnFirstRow(page, 'publish_selected'),
  },
  { name: 'event-form', route: () => getEventRoute('duplicate') },
  { name: 'event-series', route: () => getEventRoute('change', { isSeries: true }) },
  { name: 'event-repeat', route: () => getEventRoute('repeat'), steps: previewOpeningHours },
  {
    name: 'event-repeat-error',
    route: async () => `${await getEventRoute('repeat')}?frequency=weekly&last_day=2020-01-01`,
  },
  {
    name: 'event-date-picker',
    route: () => getEventRoute('repeat'),
    steps: (page) => page.locator('#calendarlink0').click(),
  },
  { name: 'event-cancel', route: () => getEventRoute('cancel', { isSeries: true }) },
  { name: 'event-conflict', route: () => getEventRoute('change'), steps: submitConflictingTitle },
  buildFixtureScenario('event-delete'),
  {
    name: 'event-delete-selection',
    route: `${EVENTS}?scope=drafts`,
    steps: (page) => runActionOnFirstRow(page, 'delete_selected'),
  },
  { name: 'venue-list', route: `${VENUES}?city__id__exact=augsburg` },
  { name: 'venue-form', route: VENUES, steps: submitSwappedCoordinates },
  { name: 'venue-in-use', route: `${VENUES}?q=Donaupavillon`, steps: openDeletion },
  { name: 'article-list', route: `${ARTICLES}?city__id__exact=muenchen` },
  { name: 'article-form', route: ARTICLES, steps: openFirstRow },
  { name: 'listing-list', route: `${LISTINGS}?city__id__exact=nuernberg` },
  { name: 'listing-closed', route: `${LISTINGS}?scope=closed` },
  { name: 'listing-form', route: `${LISTINGS}?q=Sendling`, steps: openFirstRow },
  { name: 'listing-errors', route: `${LISTINGS}add/`, steps: submitForm },
  { name: 'report-queue', route: REPORTS },
  { name: 'report-queue-empty', route: `${REPORTS}?queue=decided` },
  { name: 'report-event', route: `${REPORTS}?target_type__exact=event`, steps: openFirstRow },
  { name: 'report-listing', route: `${REPORTS}?target_type__exact=housing`, steps: openFirstRow },
  buildFixtureScenario('report-post'),
  { name: 'post-list', route: `${POSTS}?city__id__exact=muenchen` },
  { name: 'post-review', route: `${POSTS}?status__exact=visible`, steps: openFirstRow },
  { name: 'city-list', route: '/admin/core/city/' },
  { name: 'city-form', route: '/admin/core/city/', steps: openFirstRow },
  { name: 'city-history', route: '/admin/core/city/', steps: openHistory },
  { name: 'legal-list', route: '/admin/core/legalpage/' },
  { name: 'legal-page', route: '/admin/core/legalpage/', steps: openFirstRow },
  { name: 'crash-list', route: '/admin/moderation/crashreport/' },
  buildFixtureScenario('crash-report'),
  { name: 'password-change', route: '/admin/password_change/' },
  { name: 'forbidden', route: ACCOUNTS },
];

const superuserPages: Scenario[] = [
  { name: 'account-list', route: ACCOUNTS },
  { name: 'account-form', route: `${ACCOUNTS}?q=Isarspatz`, steps: openFirstRow },
  { name: 'account-add', route: `${ACCOUNTS}add/` },
  { name: 'account-delete', route: `${ACCOUNTS}?q=Mainlicht`, steps: openDeletion },
  { name: 'group-form', route: '/admin/auth/group/', steps: openFirstRow },
];

export const scenarios: Scenario[] = [
  { ...ADMIN_PAGE, name: 'sign-in', route: '/admin/login/' },
  { ...ADMIN_PAGE, name: 'sign-in-error', route: '/admin/login/', steps: submitWrongPassword },
  { ...ADMIN_PAGE, name: 'signed-out', route: '/admin/', setUp: signInToAdmin, steps: signOut },
  ...editorPages.map((scenario) => ({ ...EDITOR_PAGE, ...scenario })),
  ...superuserPages.map((scenario) => ({ ...SUPERUSER_PAGE, ...scenario })),
];
