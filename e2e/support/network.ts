import type { Page } from 'playwright-core';

import { getServerUrl } from './environment';

/** Returns the JSON body of a public GET request to the server. */
export async function fetchJson<Body>(route: string): Promise<Body> {
  const response = await fetch(getServerUrl(route));
  if (!response.ok) throw new Error(`GET ${route} answered ${response.status}.`);
  return response.json();
}

/** Overwrites fields of the server's replies to `path`, which may hold glob patterns. */
export async function overrideFields(page: Page, path: string, fields: object): Promise<void> {
  await page.route(getServerUrl(path), async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, ...fields } });
  });
}

/** From the next page load on, the device is offline. Only the bundler stays reachable. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(getServerUrl('/**'), (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })");
}

/** Resolves when the app opens its socket for live updates. Call it before the page has loaded. */
export async function waitForLiveSocket(page: Page): Promise<void> {
  await page.waitForEvent('websocket', {
    predicate: (socket) => socket.url().endsWith('/live'),
    timeout: 0,
  });
}
