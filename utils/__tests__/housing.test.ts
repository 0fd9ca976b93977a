import * as v from 'valibot';

import { buildListing } from '@/test-utils/factories';

import { limitInputSchema } from '../housingFilters';
import { formatTerm } from '../housingLabels';
import { translators } from '../translation';

test.each([
  ['1200', 1200],
  [' 1.200 ', 1200],
  ['1,200', 1200],
  ['', undefined],
])('the typed limit %j is %j', (text, expected) => {
  expect(v.parse(limitInputSchema, text)).toBe(expected);
});

test.each(['12,50', '-5', 'viel', '1234567'])('the typed limit %j is refused', (text) => {
  expect(v.is(limitInputSchema, text)).toBe(false);
});

test.each([
  [null, null, 'open-ended'],
  [3, null, 'at least 3 months'],
  [null, 1, 'up to 1 month'],
  [3, 6, '3 to 6 months'],
  [6, 6, '6 months'],
])('a term from %j to %j months reads "%s"', (minMonths, maxMonths, expected) => {
  expect(formatTerm(buildListing({ minMonths, maxMonths }), translators.en)).toBe(expected);
});
