import type { Page } from 'playwright-core';

import {
  buildFixtureScenario,
  EDITOR_PAGE,
  restoreSession,
} from '../screenshot-runner/serverPages';
import type { Scenario } from '../screenshot-runner/types';
import { submitForm } from '../support/admin';
import { getBerlinDate } from '../support/clock';
import { previewUpload } from '../support/imports';

const FILES = {
  events: [
    'Titel;Kategorie;Stadt;Beginn;Ort;Adresse;Preis;Koordinaten',
    `Frühlingskonzert;Konzert;München;${getBerlinDate(9)} 19:30;Alte Remise;Hofweg 2;12,50;48.13, 11.57`,
    `Hofflohmarkt;Flohmarkt;München;${getBerlinDate(12)};Alte Remise;Hofweg 2;kostenlos;`,
    `Lange Lesenacht;Sonstiges;München;${getBerlinDate(14)} 20:00;Bühne;Zeppelinstraße 51;8;`,
    'Offene Bühne;Nachtleben;Regensburg;31.02.2027 21:00;Gewölbe;Gasse 3;5;',
  ],
  housing: [
    'Art;Stadt;Stadtteil;Kaltmiete;Nebenkosten;Kaution;Fläche;Zimmer;Frei ab;Link',
    'Wohnung;München;Laim;1.180,00 €;190;;54,5;2;sofort;https://example.org/laim',
    'Wohnung;München;Laim;1.180,00 €;200;3.540;55;2;sofort;https://example.com/wohnung/81',
  ],
  feed: [
    '<rss version="2.0"><channel><item>',
    '<title>Bibliotheken öffnen künftig auch sonntags</title>',
    `<link>https://example.org/bibliotheken</link><pubDate>${new Date().toUTCString()}</pubDate>`,
    '</item></channel></rss>',
  ],
};

const REVIEW_QUEUE = '/admin/imports/importentry/';
const SOURCES = '/admin/imports/source/';
const UPLOAD = '/admin/imports/upload/add/';

async function importFile(page: Page, kind: keyof typeof FILES): Promise<void> {
  await previewUpload(page, kind, FILES[kind]);
  await page.getByRole('button', { name: /importieren|Import/ }).click();
  await page.waitForURL(/\/importrun\//);
}

function buildReviewScenario(name: string, tab: string, kind: keyof typeof FILES): Scenario {
  async function setUp(page: Page): Promise<void> {
    await restoreSession(page, 'editor');
    await importFile(page, kind);
  }
  return { name, route: `${REVIEW_QUEUE}${tab}/`, setUp };
}

/** A pending run's page reloads every two seconds, which would interrupt the capture. */
async function signInWithoutPageRefresh(page: Page): Promise<void> {
  await restoreSession(page, 'editor');
  await page.route(/\/importrun\//, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('http-equiv="refresh"', '');
    await route.fulfill({ response, body });
  });
}

const pages: Scenario[] = [
  // Precedes the scenarios that fill this tab.
  { name: 'review-empty', route: `${REVIEW_QUEUE}articles/` },
  { name: 'upload', route: UPLOAD },
  { name: 'preview', route: UPLOAD, steps: (page) => previewUpload(page, 'events', FILES.events) },
  {
    name: 'preview-refused',
    route: UPLOAD,
    steps: (page) => previewUpload(page, 'events', FILES.housing),
  },
  { name: 'run', route: UPLOAD, steps: (page) => importFile(page, 'housing') },
  { ...buildFixtureScenario('run-pending'), setUp: signInWithoutPageRefresh },
  buildFixtureScenario('run-failed'),
  buildReviewScenario('review-locations', 'locations', 'events'),
  {
    ...buildReviewScenario('review-venue', 'locations', 'events'),
    steps: (page) => page.getByRole('row', { name: 'Alte Remise' }).getByRole('link').click(),
  },
  {
    ...buildReviewScenario('review-suggestions', 'locations', 'events'),
    steps: (page) => page.getByRole('row', { name: 'Zeppelinstraße' }).getByRole('link').click(),
  },
  buildReviewScenario('review-duplicates', 'duplicates', 'housing'),
  buildReviewScenario('review-articles', 'articles', 'feed'),
  { name: 'source-list', route: SOURCES },
  buildFixtureScenario('source-form'),
  { name: 'source-errors', route: `${SOURCES}add/`, steps: submitForm },
  { name: 'history', route: '/admin/imports/importrun/' },
  { name: 'alias-list', route: '/admin/imports/venuealias/' },
  buildFixtureScenario('alias-form'),
];

export const scenarios: Scenario[] = pages.map((scenario) => ({ ...EDITOR_PAGE, ...scenario }));
