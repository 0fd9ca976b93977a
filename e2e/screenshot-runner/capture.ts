import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { createPage, openApp } from '../support/browser';
import { getNextBerlinTime } from '../support/clock';
import { getServerUrl } from '../support/environment';
import { goOffline } from '../support/network';
import { createIdleWaiter } from './idle';
import { interceptRequests } from './states';
import type { CaptureJob, Screenshot } from './types';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** The app's clock runs ahead of the server's, so that no content is dated in the future. */
const APP_TIME = getNextBerlinTime('17:30');
const STEP_TIMEOUT_MS = 60_000;
const PERSISTENCE_DELAY_MS = 1_500;

export interface CaptureResult {
  screenshots: Screenshot[];
  errors: string[];
}

async function showScenario(
  page: Page,
  { scenario, state }: CaptureJob,
  waitUntilIdle: () => Promise<void>,
): Promise<void> {
  const route = typeof scenario.route === 'string' ? scenario.route : await scenario.route();

  async function openRoute(): Promise<void> {
    await (scenario.isServerPage ? page.goto(getServerUrl(route)) : openApp(page, route));
    await waitUntilIdle();
  }

  if (scenario.setUp) {
    await scenario.setUp(page);
    await waitUntilIdle();
  }
  if (state === 'offline') {
    await openRoute();
    await page.waitForTimeout(PERSISTENCE_DELAY_MS);
    await goOffline(page);
  } else if (state !== 'loaded') {
    await interceptRequests(page, state, scenario.requestPattern);
  }
  await openRoute();
  await scenario.steps?.(page);
}

/** Unlike Playwright's `fullPage`, a taller viewport keeps sticky bars off the content. */
async function fitViewportToPage(page: Page): Promise<void> {
  const viewport = page.viewportSize()!;
  const { width, height } = await page
    .locator('html')
    .evaluate((root) => ({ width: root.scrollWidth, height: root.scrollHeight }));
  await page.setViewportSize({ width: viewport.width, height });
  if (width > viewport.width) {
    throw new Error(`The page is ${width} px wide, but the viewport only ${viewport.width} px.`);
  }
}

/** A job whose steps fail is still captured, because the picture shows the cause. */
export async function captureJob(browser: Browser, job: CaptureJob): Promise<CaptureResult> {
  const { feature, scenario, state } = job;
  const result: CaptureResult = { screenshots: [], errors: [] };

  function recordError(error: Error): void {
    result.errors.push(`${feature}/${scenario.name} (${state}, ${job.variants}): ${error.message}`);
  }

  const page = await createPage(browser, { deviceScaleFactor: 2, ...job.contextOptions });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', recordError);
  page.on('response', (response) => {
    if (response.request().isNavigationRequest() && response.status() >= 500) {
      recordError(new Error(`${response.url()} answered ${response.status()}.`));
    }
  });
  const waitUntilIdle = createIdleWaiter(page);
  await page.clock.setSystemTime(APP_TIME);
  await showScenario(page, job, waitUntilIdle).catch(recordError);
  // The pointer would leave a hover colour on the last button, which no phone shows.
  await page.mouse.move(0, 0);
  if (scenario.isServerPage) {
    await waitUntilIdle();
    await fitViewportToPage(page).catch(recordError);
  }

  for (const variant of job.variants) {
    await page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
    await waitUntilIdle();
    const nameParts = [scenario.name, state, variant];
    const filePath = path.join(OUTPUT_DIRECTORY, feature, `${nameParts.join('-')}.png`);
    await page.screenshot({ path: filePath });
    result.screenshots.push({ feature, label: nameParts.join(' · '), filePath });
  }

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
  return result;
}
