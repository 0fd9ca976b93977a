import type { Page } from 'playwright-core';

import { ALL_STATES, type Scenario } from '../screenshot-runner/types';
import { openApp } from '../support/browser';
import { waitUntilInViewport } from '../support/viewport';

const PERSISTENCE_DELAY_MS = 1_500;

async function submitQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox').fill(query);
  await page.getByRole('textbox').press('Enter');
}

function pressButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function selectOption(page: Page, chipName: RegExp, optionName: RegExp): Promise<void> {
  await pressButton(page, chipName);
  await page.getByRole('radio', { name: optionName }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

async function recordSearches(page: Page): Promise<void> {
  await openApp(page, '/');
  for (const query of ['Flohmarkt', 'Jazz München', 'Führung']) {
    await pressButton(page, /^(Suche|Search)$/);
    await submitQuery(page, query);
    await page.getByTestId('search-results').getByRole('heading').first().waitFor();
    await pressButton(page, /^(Zurück|Back)$/);
  }
  await page.waitForTimeout(PERSISTENCE_DELAY_MS);
}

export const scenarios: Scenario[] = [
  { name: 'first-visit', route: '/search' },
  { name: 'recent', route: '/search', setUp: recordSearches },
  {
    name: 'results',
    route: '/search',
    states: ALL_STATES,
    requestPattern: /^GET \/search$/,
    steps: (page) => submitQuery(page, 'markt'),
  },
  { name: 'corrected', route: '/search', steps: (page) => submitQuery(page, 'flohmakrt') },
  { name: 'too-short', route: '/search', steps: (page) => submitQuery(page, 'j') },
  {
    name: 'no-matches',
    route: '/search',
    async steps(page) {
      await selectOption(page, /^(Stadt|City)$/, /München/);
      await submitQuery(page, 'zzqx');
    },
  },
  {
    name: 'filtered',
    route: '/search',
    async steps(page) {
      await selectOption(page, /^(Kategorie|Category)$/, /Konzert|Concert/);
      await selectOption(page, /^(Zeitraum|Dates)$/, /7/);
      await submitQuery(page, 'jazz');
    },
  },
  {
    name: 'dates',
    route: '/search',
    async steps(page) {
      await pressButton(page, /^(Zeitraum|Dates)$/);
      await waitUntilInViewport(page.getByRole('radio').last());
    },
  },
  {
    name: 'dates-custom',
    route: '/search',
    async steps(page) {
      await selectOption(page, /^(Zeitraum|Dates)$/, /Von – bis wählen|Choose dates/);
      await pressButton(page, /^(Übernehmen|Anwenden|Apply)$/);
      await page.getByText(/Letzter Tag|Last day/).waitFor();
    },
  },
];
