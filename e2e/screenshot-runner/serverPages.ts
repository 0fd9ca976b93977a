import type { Page } from 'playwright-core';

import { DESKTOP_OPTIONS } from '../support/browser';
import { getServerUrl } from '../support/environment';
import { getPageFixtures, type PageFixtures } from './pageFixtures';
import type { Scenario } from './types';

export async function restoreSession(
  page: Page,
  role: keyof PageFixtures['sessionKeys'],
): Promise<void> {
  const { sessionKeys } = await getPageFixtures();
  const cookie = { name: 'sessionid', value: sessionKeys[role], url: getServerUrl('/') };
  await page.context().addCookies([cookie]);
}

export const ADMIN_PAGE = {
  isServerPage: true,
  contextOptions: { ...DESKTOP_OPTIONS, deviceScaleFactor: 1 },
};
export const EDITOR_PAGE = { ...ADMIN_PAGE, setUp: (page: Page) => restoreSession(page, 'editor') };
export const SUPERUSER_PAGE = {
  ...ADMIN_PAGE,
  setUp: (page: Page) => restoreSession(page, 'superuser'),
};

/** Opens the route that the fixtures list under `name`. */
export function buildFixtureScenario(name: string): Scenario {
  return { name, route: async () => (await getPageFixtures()).routes[name]! };
}

/** Shows the HTML that the fixtures hold under `name`, in the page's language. */
export function buildDocumentScenario(name: string): Scenario {
  const route = `/documents/${name}`;

  async function serveDocument(page: Page): Promise<void> {
    const { documents } = await getPageFixtures();
    const language = await page.evaluate(() => navigator.language.slice(0, 2));
    const body = documents[name]?.[language];
    await page.route(getServerUrl(route), (request) =>
      request.fulfill({ contentType: 'text/html; charset=utf-8', body }),
    );
  }

  return { name, route, setUp: serveDocument };
}
