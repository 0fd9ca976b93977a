import { MAX_FAVOURITE_COUNT } from '@/constants/limits';
import { addFavourite, removeFavourite, selectFavourites } from '@/store/slices/favourites';
import { showToast } from '@/store/slices/toast';
import type { StartListening } from '@/store/types';

/** Removes the oldest favourites when saving or Undo exceeds `MAX_FAVOURITE_COUNT`. */
export function enforceFavouriteLimit(startListening: StartListening): void {
  startListening({
    actionCreator: addFavourite,
    effect: ({ payload: addedFavourite }, { dispatch, getState }) => {
      const entries = Object.entries(selectFavourites(getState()));
      if (entries.length <= MAX_FAVOURITE_COUNT) return;
      entries
        .filter(([, favourite]) => favourite !== addedFavourite)
        .sort(([, first], [, second]) => Date.parse(first.savedAt) - Date.parse(second.savedAt))
        .slice(0, entries.length - MAX_FAVOURITE_COUNT)
        .forEach(([key]) => dispatch(removeFavourite(key)));
      const values = { count: MAX_FAVOURITE_COUNT };
      dispatch(showToast({ messageKey: 'saved.limitReached', values }));
    },
  });
}
