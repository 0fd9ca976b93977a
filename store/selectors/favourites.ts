import { selectNowMs } from '@/store/slices/clock';
import { type Favourite, selectFavourites } from '@/store/slices/favourites';
import { hasEnded, scheduleEvent } from '@/utils/eventSchedule';

import { createSelector } from './createSelector';

export const selectSavedEvents = createSelector([selectFavourites], (favourites) =>
  Object.values(favourites).flatMap((favourite) =>
    favourite.itemType === 'event' ? [favourite.snapshot] : [],
  ),
);

type SavedSection = 'upcoming' | 'listings' | 'articles' | 'past';

export type SavedListItem = { key: string; section: SavedSection; favourite: Favourite | null };

const SECTION_ORDER: SavedSection[] = ['upcoming', 'listings', 'articles', 'past'];

/** Upcoming events sort soonest first; all other sections sort latest first. */
function classifyFavourite(
  favourite: Favourite,
  nowMs: number,
): { section: SavedSection; sortValue: number } {
  if (favourite.itemType !== 'event') {
    const section = favourite.itemType === 'news' ? 'articles' : 'listings';
    return { section, sortValue: -Date.parse(favourite.savedAt) };
  }
  const scheduled = scheduleEvent(favourite.snapshot);
  return hasEnded(scheduled, nowMs)
    ? { section: 'past', sortValue: -scheduled.startMs }
    : { section: 'upcoming', sortValue: scheduled.startMs };
}

/** The rows of the Saved list. A row without `favourite` is the header of its section. */
export const selectSavedListItems = createSelector(
  [selectFavourites, selectNowMs],
  (favourites, nowMs) => {
    const rows = Object.entries(favourites)
      .map(([key, favourite]) => ({ key, favourite, ...classifyFavourite(favourite, nowMs) }))
      .sort((first, second) => first.sortValue - second.sortValue);
    return SECTION_ORDER.flatMap((section): SavedListItem[] => {
      const sectionRows = rows.filter((row) => row.section === section);
      return sectionRows.length > 0
        ? [{ key: section, section, favourite: null }, ...sectionRows]
        : [];
    });
  },
);
