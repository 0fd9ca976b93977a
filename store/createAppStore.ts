import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { baseApi } from './api/baseApi';
import { announceEventChanges } from './listeners/announceEventChanges';
import { enforceFavouriteLimit } from './listeners/enforceFavouriteLimit';
import { retryStaleQueries } from './listeners/retryStaleQueries';
import { scheduleReminders } from './listeners/scheduleReminders';
import { CacheStorage } from './persistence/cacheStorage';
import { restoreCache } from './persistence/offlineCache';
import { persistState } from './persistence/persistState';
import { loadFavourites } from './persistence/storedFavourites';
import { loadStoredSlices } from './persistence/storedSlices';
import { rootReducer, type RootState } from './rootReducer';
import { setCityId } from './slices/browse';
import { selectSettings } from './slices/settings';
import type { AppDispatch, AppStore } from './types';

/** Creates the store with everything that the phone has stored, before the first render. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const { storage } = services;
  const cacheStorage = new CacheStorage(storage);
  // Favourites have a key each, so a session that starts without them overwrites none.
  const [slices, favourites, cachedTexts] = await Promise.all([
    loadStoredSlices(storage),
    loadFavourites(storage).catch(() => null),
    cacheStorage.readAll().catch(() => []),
  ]);
  const loadedData = { ...slices.state, favourites: favourites ?? {} };

  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: loadedData,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached event on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(baseApi.middleware),
  });

  announceEventChanges(listener.startListening);
  enforceFavouriteLimit(listener.startListening);
  retryStaleQueries(listener.startListening);
  scheduleReminders(listener.startListening);
  store.dispatch(restoreCache(cachedTexts));
  store.dispatch(setCityId(selectSettings(store.getState()).defaultCityId));
  const { unreadableNames } = slices;
  // A sync date stored without the favourites would skip their changes at the next launch.
  if (favourites === null) unreadableNames.push('changeFeed');
  persistState(listener.startListening, { storage, cacheStorage, loadedData, unreadableNames });
  return store;
}
