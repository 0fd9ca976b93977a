import { combineSlices } from '@reduxjs/toolkit';

// The endpoints must exist before the offline cache restores their replies.
import './api/housingApi';
import './api/membersApi';
import './api/newsApi';

import { baseApi } from './api/baseApi';
import { blockedAuthorsSlice } from './slices/blockedAuthors';
import { browseSlice } from './slices/browse';
import { changeFeedSlice } from './slices/changeFeed';
import { clockSlice } from './slices/clock';
import { connectivitySlice } from './slices/connectivity';
import { deviceLanguageSlice } from './slices/deviceLanguage';
import { draftSlice } from './slices/draft';
import { favouritesSlice } from './slices/favourites';
import { housingFiltersSlice } from './slices/housingFilters';
import { recentSearchesSlice } from './slices/recentSearches';
import { savedSearchesSlice } from './slices/savedSearches';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { toastSlice } from './slices/toast';

export const rootReducer = combineSlices(
  baseApi,
  blockedAuthorsSlice,
  browseSlice,
  changeFeedSlice,
  clockSlice,
  connectivitySlice,
  deviceLanguageSlice,
  draftSlice,
  favouritesSlice,
  housingFiltersSlice,
  recentSearchesSlice,
  savedSearchesSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
