import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { getBerlinDate } from '../support/clock';
import { fetchJson } from '../support/network';
import { scrollDown } from '../support/scroll';

async function getHighlightRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: { id: string; isHighlight: boolean }[] }>(
    `/events?date=${getBerlinDate(2)}`,
  );
  return `/event/${results.findLast((event) => event.isHighlight)?.id}`;
}

async function getSharedVenueRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: { id: string; venueName: string }[] }>(
    `/events?date=${getBerlinDate(1)}`,
  );
  return `/event/${results.findLast((event) => event.venueName === 'Kulturwerk am Gleis')?.id}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    route: getHighlightRoute,
    states: ALL_STATES,
  },
  { name: 'scrolled', route: getHighlightRoute, steps: scrollDown },
  { name: 'suggestions', route: getSharedVenueRoute, steps: scrollDown },
];
