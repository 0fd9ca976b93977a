import { nanoid } from '@reduxjs/toolkit';

import { MAX_SAVED_SEARCH_COUNT } from '@/constants/limits';
import { housingApi } from '@/store/api/housingApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import { selectHousingQueryArgs } from '@/store/selectors/housing';
import { selectCityId, setCityId, setNewListingsSince } from '@/store/slices/browse';
import { selectHousingFilters, setHousingFilters } from '@/store/slices/housingFilters';
import {
  addSavedSearch,
  markSearchOpened,
  removeSavedSearch,
  type SavedSearch,
  selectSavedSearches,
  setNewCount,
} from '@/store/slices/savedSearches';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';

export function saveCurrentSearch(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectSavedSearches(state).length >= MAX_SAVED_SEARCH_COUNT) {
      dispatch(
        showToast({
          messageKey: 'housing.searches.limitReached',
          values: { count: MAX_SAVED_SEARCH_COUNT },
        }),
      );
      return;
    }
    // A saved search opens newest first, so that its new listings are on top.
    const filters = { ...selectHousingFilters(state), sort: undefined };
    const openedAt = new Date().toISOString();
    dispatch(
      addSavedSearch({ id: nanoid(), cityId: selectCityId(state), filters, openedAt, newCount: 0 }),
    );
    dispatch(showToast({ messageKey: 'housing.searches.saved' }));
  };
}

export function deleteSavedSearch(search: SavedSearch): AppThunk {
  return (dispatch) => {
    dispatch(removeSavedSearch(search.id));
    dispatch(
      showToast({ messageKey: 'housing.searches.removed', undoAction: addSavedSearch(search) }),
    );
  };
}

/** Applies `search`. Its listings count as seen only once they have loaded. */
export function openSavedSearch(search: SavedSearch): AppThunk<Promise<void>> {
  const { id, cityId, filters } = search;
  return async (dispatch, getState) => {
    const openedAt = new Date().toISOString();
    dispatch(setNewListingsSince(search.openedAt));
    dispatch(setCityId(cityId));
    dispatch(setHousingFilters(filters));
    const args = selectHousingQueryArgs(getState());
    const { isSuccess } = await dispatch(
      housingApi.endpoints.listHousing.initiate(args, FETCH_ONCE),
    );
    if (isSuccess) dispatch(markSearchOpened({ id, openedAt }));
  };
}

export function countNewListings(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, cityId, filters, openedAt } of selectSavedSearches(getState())) {
      const args = { ...filters, cityId: cityId ?? undefined, publishedAfter: openedAt };
      void dispatch(housingApi.endpoints.countListings.initiate(args, FETCH_ONCE)).then(
        (result) => {
          if (result.isSuccess) dispatch(setNewCount({ id, openedAt, newCount: result.data }));
        },
      );
    }
  };
}
