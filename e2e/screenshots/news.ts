import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { openApp } from '../support/browser';
import { fetchJson } from '../support/network';

async function getArticleRoute(): Promise<string> {
  const { results } = await fetchJson<{ results: [{ id: string }] }>('/news');
  return `/article/${results[0].id}`;
}

export const scenarios: Scenario[] = [
  { name: 'list', route: '/news', states: ALL_STATES },
  {
    name: 'cached-list',
    route: '/news',
    states: ['error'],
    async setUp(page) {
      await openApp(page, '/news');
      await page.waitForFunction(
        "Object.keys(localStorage).some((key) => key.includes('listNews'))",
      );
    },
  },
  { name: 'article', route: getArticleRoute, states: ALL_STATES },
];
