import { MAX_FAVOURITE_COUNT } from '@/constants/limits';
import { contentApi } from '@/store/api/contentApi';
import {
  addFavourite,
  type Favourite,
  removeFavourite,
  selectFavourite,
  selectFavourites,
} from '@/store/slices/favourites';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';
import { type Entry, getEntryKey, isEventDetail } from '@/utils/entries';

function isIncomplete(favourite: Favourite): boolean {
  return favourite.itemType === 'event' && !isEventDetail(favourite.snapshot);
}

/** Fetches the full record of each event that was saved from a list row. */
export function completeFavourites(): AppThunk {
  return (dispatch, getState) => {
    for (const { itemId } of Object.values(selectFavourites(getState())).filter(isIncomplete)) {
      void dispatch(
        contentApi.endpoints.getEvent.initiate(
          { id: itemId },
          { subscribe: false, forceRefetch: true },
        ),
      );
    }
  };
}

function saveEntry(entry: Entry): AppThunk {
  return (dispatch, getState) => {
    const oldestFirst = Object.entries(selectFavourites(getState())).sort(
      ([, first], [, second]) => Date.parse(first.savedAt) - Date.parse(second.savedAt),
    );
    const excessCount = oldestFirst.length + 1 - MAX_FAVOURITE_COUNT;
    if (excessCount > 0) {
      for (const [key] of oldestFirst.slice(0, excessCount)) dispatch(removeFavourite(key));
      dispatch(
        showToast({ messageKey: 'saved.limitReached', values: { count: MAX_FAVOURITE_COUNT } }),
      );
    }
    dispatch(
      addFavourite({ ...entry, itemId: entry.snapshot.id, savedAt: new Date().toISOString() }),
    );
    dispatch(completeFavourites());
  };
}

export function toggleFavourite(entry: Entry): AppThunk {
  return (dispatch, getState) => {
    const key = getEntryKey(entry.itemType, entry.snapshot.id);
    const favourite = selectFavourite(getState(), key);
    if (!favourite) {
      dispatch(saveEntry(entry));
      return;
    }
    dispatch(removeFavourite(key));
    dispatch(showToast({ messageKey: 'saved.removed', undoAction: addFavourite(favourite) }));
  };
}
