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

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    route: getHighlightRoute,
    states: ALL_STATES,
  },
  { name: 'scrolled', route: getHighlightRoute, steps: scrollDown },
];
