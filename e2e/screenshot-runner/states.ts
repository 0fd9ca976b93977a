import type { Page, Request, Route } from 'playwright-core';

import { getServerUrl } from '../support/environment';

const DEFAULT_REQUEST_PATTERN = /^GET \/(?!(cities|me)$)/;

const stalledRequests = new WeakSet<Request>();

export function isStalled(request: Request): boolean {
  return stalledRequests.has(request);
}

function fulfillWithError(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({ status, json: { code, message: code, fields: [], retryAt: null } });
}

/** Answers a list with no rows, and a single entry with 404. */
async function fulfillAsEmpty(route: Route): Promise<void> {
  const body: Record<string, unknown> = await (await route.fetch()).json();
  if ('id' in body || 'slug' in body) return fulfillWithError(route, 404, 'not_found');
  const listKeys = Object.keys(body).filter((key) => Array.isArray(body[key]));
  const emptyLists = Object.fromEntries(listKeys.map((key) => [key, []]));
  return route.fulfill({ json: { ...body, ...emptyLists, totalCount: 0, nextPageUrl: null } });
}

const STATE_HANDLERS = {
  loading: (route: Route) => stalledRequests.add(route.request()),
  empty: fulfillAsEmpty,
  error: (route: Route) => fulfillWithError(route, 500, 'server_error'),
};

/** Makes the API requests that match `requestPattern` stall, come back empty or fail. */
export async function interceptRequests(
  page: Page,
  state: keyof typeof STATE_HANDLERS,
  requestPattern = DEFAULT_REQUEST_PATTERN,
): Promise<void> {
  await page.route(getServerUrl('/**'), (route, request) => {
    const signature = `${request.method()} ${new URL(request.url()).pathname}`;
    const isApiCall = ['fetch', 'xhr'].includes(request.resourceType());
    const isMatch = isApiCall && requestPattern.test(signature);
    return isMatch ? STATE_HANDLERS[state](route) : route.fallback();
  });
}
