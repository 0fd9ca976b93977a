import type { ContentChange, EventDetail } from '@/store/api/generated';
import { addDays, getBerlinInstant } from '@/utils/berlinTime';
import { hasEnded, scheduleEvent } from '@/utils/eventSchedule';

import { CITIES, toEventSummary } from './factories';

export const API_URL = 'https://api.ringsum.test';

interface RouteContext {
  request: Request;
  query: URLSearchParams;
  /** The value of `:id` in the route. */
  id: string;
}
/** Returns a Response, or a body to send as JSON, or undefined for a 404. */
type RouteHandler = (context: RouteContext) => unknown;

export function createJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse(status: number, code: string, details = {}) {
  return createJsonResponse({ code, message: code, fields: [], retryAt: null, ...details }, status);
}

/** Never answers, and rejects when the request is aborted. */
export function stallRequest({ request }: RouteContext) {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () => reject(request.signal.reason)),
  );
}

function isListedOn(event: EventDetail, date: string) {
  const scheduled = scheduleEvent(event);
  return (
    event.status === 'published' &&
    scheduled.startMs < getBerlinInstant(addDays(date, 1)) &&
    !hasEnded(scheduled, getBerlinInstant(date))
  );
}

/** An in-memory HTTP API. A later `on` replaces an earlier handler of the same route. */
export class FakeServer {
  events: EventDetail[] = [];
  contentChanges: ContentChange[] = [];
  isReachable = true;
  /** Each request so far, as "GET /events?date=2027-05-14". */
  requests: string[] = [];
  private routes: [RegExp, RouteHandler][] = [];

  constructor() {
    this.on('GET /cities', () => ({ results: CITIES }));
    this.on('GET /events', ({ query }) => ({
      results: this.events
        .filter((event) => isListedOn(event, query.get('date') ?? ''))
        .map(toEventSummary),
    }));
    this.on('GET /events/:id', ({ id }) => this.events.find((event) => event.id === id));
    this.on('GET /content-changes', () => ({ results: this.contentChanges, nextPageUrl: null }));
  }

  on(route: string, handler: RouteHandler) {
    this.routes.unshift([new RegExp(`^${route.replace(':id', '([^/]+)')}$`), handler]);
  }

  fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    this.requests.push(`${request.method} ${url.pathname}${url.search}`);
    if (!this.isReachable) throw new TypeError('Network request failed');
    for (const [pattern, handler] of this.routes) {
      const match = pattern.exec(`${request.method} ${url.pathname}`);
      if (!match) continue;
      const result = await handler({ request, query: url.searchParams, id: match[1] ?? '' });
      if (result instanceof Response) return result;
      if (result !== undefined) return createJsonResponse(result);
      break;
    }
    return createErrorResponse(404, 'not_found');
  };
}
