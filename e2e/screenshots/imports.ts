import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshot-runner/types';
import { signInToAdmin } from '../support/admin';
import { DESKTOP_OPTIONS } from '../support/browser';
import { getBerlinDate } from '../support/clock';
import { previewUpload } from '../support/imports';

const FILES = {
  events: [
    'Titel;Kategorie;Stadt;Beginn;Ort;Adresse;Preis;Koordinaten',
    `Frühlingskonzert;Konzert;München;${getBerlinDate(9)} 19:30;Alte Remise;Hofweg 2;12,50;48.13, 11.57`,
    `Hofflohmarkt;Flohmarkt;München;${getBerlinDate(12)};Alte Remise;Hofweg 2;kostenlos;`,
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

const EDITOR_PAGE = { isServerPage: true, contextOptions: DESKTOP_OPTIONS, setUp: signInToAdmin };

function buildReviewScenario(name: string, tab: string, kind: keyof typeof FILES): Scenario {
  async function importFile(page: Page): Promise<void> {
    await signInToAdmin(page);
    await previewUpload(page, kind, FILES[kind]);
    await page.getByRole('button', { name: /importieren|Import/ }).click();
    await page.waitForURL(/\/importrun\//);
  }
  return { ...EDITOR_PAGE, name, route: `/admin/imports/importentry/${tab}/`, setUp: importFile };
}

export const scenarios: Scenario[] = [
  { ...EDITOR_PAGE, name: 'upload', route: '/admin/imports/upload/add/' },
  {
    ...EDITOR_PAGE,
    name: 'preview',
    route: '/admin/imports/upload/add/',
    steps: (page) => previewUpload(page, 'events', FILES.events),
  },
  buildReviewScenario('review-locations', 'locations', 'events'),
  {
    ...buildReviewScenario('review-venue', 'locations', 'events'),
    steps: (page) => page.getByRole('row', { name: 'Alte Remise' }).getByRole('link').click(),
  },
  buildReviewScenario('review-duplicates', 'duplicates', 'housing'),
  buildReviewScenario('review-articles', 'articles', 'feed'),
  { ...EDITOR_PAGE, name: 'source-form', route: '/admin/imports/source/add/' },
  { ...EDITOR_PAGE, name: 'history', route: '/admin/imports/importrun/' },
];
