import type { EventSummary } from '@/store/api/generated';

import { deduplicateSeries } from './eventOrder';

/** Returns the lowercase words of `text` without accents. */
function normalizeWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replaceAll('ß', 'ss');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Maps "nuernberg" to "nurnberg", which is also the normalized form of "Nürnberg". */
function foldUmlauts(word: string): string {
  return word.replace(/([aou])e+/g, '$1');
}

function containsWords(title: string, queryWords: string[]): boolean {
  // Joined, so that "openair" finds "Open-Air". The "oe" of "Kinoerlebnis" needs the unfolded form.
  const titleWords = normalizeWords(title);
  const plainTitle = titleWords.join('');
  const foldedTitle = titleWords.map(foldUmlauts).join('');
  return queryWords.every(
    (word) => plainTitle.includes(word) || foldedTitle.includes(foldUmlauts(word)),
  );
}

/** Returns the events whose title contains every word of `query`, and only the first of a series. */
export function searchTitles(events: EventSummary[], query: string): EventSummary[] {
  const queryWords = normalizeWords(query);
  if (queryWords.length === 0) return [];
  return deduplicateSeries(events.filter((event) => containsWords(event.title, queryWords)));
}
