import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

import { isStalled } from './states';

const IDLE_DURATION_MS = 600;
const IDLE_TIMEOUT_MS = 8_000;

/**
 * Returns a function that waits until the page has rendered and its requests have ended.
 * Playwright's "networkidle" fires once per load, and never while a request is stalled.
 */
export function createIdleWaiter(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let isIdle = false;
    while (!isIdle && Date.now() < deadline) {
      const previousCount = requestCount;
      const wasIdle = [...pendingRequests].every(isStalled);
      await sleep(IDLE_DURATION_MS);
      await page.evaluate('new Promise(requestAnimationFrame)');
      isIdle = wasIdle && requestCount === previousCount;
    }
  };
}
