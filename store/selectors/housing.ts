import type { ListHousingApiArg } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';
import { selectCityId } from '@/store/slices/browse';
import { selectHousingFilters } from '@/store/slices/housingFilters';
import { selectSavedSearches } from '@/store/slices/savedSearches';

import { createSelector } from './createSelector';

const CRITERION_NAMES = ['type', 'maxRentTotal', 'minSizeSqm', 'availableBy'] as const;

export const selectHousingQueryArgs = createSelector(
  [selectHousingFilters, selectCityId],
  (filters, cityId): ListHousingApiArg => ({ ...filters, cityId: cityId ?? undefined }),
);

export function selectHasHousingCriteria(state: RootState): boolean {
  return CRITERION_NAMES.some((name) => selectHousingFilters(state)[name] !== undefined);
}

/** True if the current city and filters, whatever their sort order, are a saved search. */
export function selectIsSearchSaved(state: RootState): boolean {
  const filters = selectHousingFilters(state);
  return selectSavedSearches(state).some(
    (search) =>
      search.cityId === selectCityId(state) &&
      CRITERION_NAMES.every((name) => search.filters[name] === filters[name]),
  );
}
