import { fireEvent, screen } from '@testing-library/react-native';

import type { SearchResults } from '@/store/api/generated';

import { advanceTime } from './renderApp';

export function buildSearchResults(overrides: Partial<SearchResults> = {}): SearchResults {
  return { events: [], topics: [], correctedQuery: null, ...overrides };
}

/** Replaces the text of the search field, then pauses for `pauseMs`. */
export async function typeQuery(text: string, pauseMs = 400) {
  fireEvent.changeText(screen.getByLabelText('Search term'), text);
  await advanceTime(pauseMs);
  await advanceTime(50);
}
