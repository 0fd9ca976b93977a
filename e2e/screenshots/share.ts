import type { Scenario } from '../screenshot-runner/types';
import { DESKTOP_OPTIONS } from '../support/browser';
import { getBerlinDate } from '../support/clock';
import { fetchJson } from '../support/network';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Returns the share page of the first entry that the API lists at `/{section}{query}`. */
async function getShareRoute(section: string, query = ''): Promise<string> {
  const { results } = await fetchJson<{ results: [{ id: string }] }>(`/${section}${query}`);
  return `/share/${section}/${results[0].id}`;
}

function getEventRoute(): Promise<string> {
  return getShareRoute('events', `?date=${getBerlinDate(2)}`);
}

const pages: Scenario[] = [
  { name: 'event', route: getEventRoute },
  { name: 'event-desktop', route: getEventRoute, contextOptions: DESKTOP_OPTIONS },
  { name: 'article', route: () => getShareRoute('news') },
  { name: 'listing', route: () => getShareRoute('housing', '?type=flat') },
  { name: 'not-found', route: `/share/events/${UNKNOWN_ID}` },
  { name: 'privacy', route: '/privacy' },
  { name: 'delete-account', route: '/delete-account' },
  { name: 'invalid-magic-link', route: '/magic-link' },
];

export const scenarios: Scenario[] = pages.map((page) => ({ ...page, isServerPage: true }));
