import type { TestContext } from 'node:test';

import type { Browser, BrowserContextOptions, Page, Route } from 'playwright-core';

import { launchChromium } from '../../scripts/lib/chromium';
import { getAppUrl } from './environment';

const NAVIGATION_TIMEOUT_MS = 90_000;

const bundlesByUrl = new Map<string, Promise<string>>();

/** Answers from memory, because Metro spends seconds on serializing the bundle for each request. */
async function fulfillBundle(route: Route): Promise<void> {
  const url = route.request().url();
  const bundle = bundlesByUrl.get(url) ?? fetch(url).then((response) => response.text());
  bundlesByUrl.set(url, bundle);
  await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: await bundle });
}

export const DESKTOP_OPTIONS: BrowserContextOptions = {
  viewport: { width: 1280, height: 900 },
  isMobile: false,
  hasTouch: false,
};

/** Creates a page with empty storage. By default it is a German phone in Berlin's time zone. */
export async function createPage(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    ...options,
  });
  await context.route(/\.bundle\?/, fulfillBundle);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  return context.newPage();
}

/** Creates a page in a browser that closes at the end of the test. */
export async function createTestPage(
  testContext: TestContext,
  options?: BrowserContextOptions,
): Promise<Page> {
  const browser = await launchChromium();
  testContext.after(() => browser.close());
  return createPage(browser, options);
}

/** Launches the app at `route`, and resolves when it has rendered text. */
export async function openApp(page: Page, route = '/'): Promise<void> {
  await page.goto(getAppUrl(route));
  await page.locator('#root', { hasText: /\S/ }).waitFor({ state: 'attached' });
}
