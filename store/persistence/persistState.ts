import { SECOND_MS } from '@/constants/time';
import type { StorageService } from '@/services/types/device';
import { showToast } from '@/store/slices/toast';
import type { StartListening } from '@/store/types';

import type { CacheStorage } from './cacheStorage';
import { serializeCache } from './offlineCache';
import { STORED_SLICE_NAMES, type StoredSliceName } from './storedSlices';
import { type UserData, writeUserData } from './userDataWriter';

const CACHE_WRITE_DELAY_MS = SECOND_MS / 2;

interface PersistOptions {
  storage: StorageService;
  cacheStorage: CacheStorage;
  loadedData: UserData;
  unreadableNames: StoredSliceName[];
}

/** Keeps storage in step with the store. Writes run one at a time, in order. */
export function persistState(startListening: StartListening, options: PersistOptions): void {
  const { storage, cacheStorage, unreadableNames } = options;
  const writableNames = STORED_SLICE_NAMES.filter((name) => !unreadableNames.includes(name));
  let storedData = options.loadedData;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    const hasSucceeded = lastWrite.then(write).then(
      () => true,
      () => false,
    );
    lastWrite = hasSucceeded;
    return hasSucceeded;
  }

  startListening({
    predicate: (_action, state, previousState) =>
      state.favourites !== previousState.favourites ||
      writableNames.some((name) => state[name] !== previousState[name]),
    effect: async (_action, { dispatch, getState }) => {
      async function writeChanges(): Promise<void> {
        const state = getState();
        await writeUserData(storage, writableNames, storedData, state);
        storedData = state;
      }
      if (await enqueueWrite(writeChanges)) return;
      // The disk may be full, and the user's own data takes priority over the cache.
      await enqueueWrite(() => cacheStorage.replaceAll(new Map()));
      if (!(await enqueueWrite(writeChanges)))
        dispatch(showToast({ messageKey: 'common.storageFailed' }));
    },
  });

  // Changes to an unreadable slice last until the app ends, which the user is told once.
  startListening({
    predicate: (_action, state, previousState) =>
      unreadableNames.some((name) => name !== 'changeFeed' && state[name] !== previousState[name]),
    effect: (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      dispatch(showToast({ messageKey: 'common.storageFailed' }));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      await delay(CACHE_WRITE_DELAY_MS);
      await enqueueWrite(() => cacheStorage.replaceAll(serializeCache(getState())));
    },
  });
}
