import { contentApi } from '@/store/api/contentApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import { selectSyncedDate, setSyncedDate } from '@/store/slices/changeFeed';
import {
  addFavourite,
  applyContentChanges,
  type Favourite,
  removeFavourite,
  selectFavourite,
  selectFavourites,
} from '@/store/slices/favourites';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';
import { addDays, getBerlinDate } from '@/utils/berlinTime';
import { type Entry, getEntryKey } from '@/utils/entries';

function fetchFullRecord({ itemType, itemId }: Favourite): AppThunk {
  return (dispatch) => {
    const { getEvent, getArticle, getListing } = contentApi.endpoints;
    const args = [{ id: itemId }, FETCH_ONCE] as const;
    if (itemType === 'event') void dispatch(getEvent.initiate(...args));
    if (itemType === 'news') void dispatch(getArticle.initiate(...args));
    if (itemType === 'housing') void dispatch(getListing.initiate(...args));
  };
}

/** Completes favourites that were saved offline, and applies what changed on the server. */
export function syncFavourites(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const today = getBerlinDate(Date.now());
    const favourites = Object.values(selectFavourites(getState()));
    favourites
      .filter(({ isComplete }) => !isComplete)
      .forEach((favourite) => dispatch(fetchFullRecord(favourite)));

    if (favourites.length > 0) {
      // One day of overlap covers a phone whose clock runs ahead of the server's.
      const sinceDate = addDays(selectSyncedDate(getState()) ?? today, -1);
      const { data, isSuccess } = await dispatch(
        contentApi.endpoints.listContentChanges.initiate({ sinceDate }, FETCH_ONCE),
      );
      if (!isSuccess) return false;
      dispatch(applyContentChanges(data));
    }
    dispatch(setSyncedDate(today));
    return true;
  };
}

function saveEntry(entry: Entry): AppThunk {
  return (dispatch) => {
    const savedAt = new Date().toISOString();
    const favourite = { ...entry, itemId: entry.snapshot.id, savedAt, isComplete: false };
    dispatch(addFavourite(favourite));
    dispatch(fetchFullRecord(favourite));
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
