import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import type { Services } from '@/services/types';
import type { Credentials } from '@/services/types/members';
import type { Profile, SessionRead } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { selectSession, selectUserId, setCredentials } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';

import { switchDraftAuthor } from './drafts';
import { revokeCurrentToken } from './tokenRevocation';

const HAS_LAUNCHED_KEY = 'hasLaunched:v1';
/** The queries whose replies depend on the token. */
const PRIVATE_ENDPOINT_NAMES = ['getProfile', 'listOwnPosts', 'getPost', 'exportAccount'];

async function readCredentials({ storage, tokenStorage }: Services): Promise<Credentials | null> {
  if (await storage.getItem(HAS_LAUNCHED_KEY)) return tokenStorage.read();
  // The iOS keychain outlives an uninstall, and the app's own storage does not.
  await tokenStorage.clear();
  await storage.multiSet([[HAS_LAUNCHED_KEY, 'true']]);
  return null;
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (selectSession(getState()).isRestored) return;
    const credentials = await readCredentials(services).catch(() => null);
    if (credentials) dispatch(switchDraftAuthor(credentials.userId));
    dispatch(setCredentials(credentials));
  };
}

function evictPrivateQueries(): AppThunk {
  return (dispatch, getState) => {
    for (const [key, query] of Object.entries(getState().api.queries)) {
      if (!PRIVATE_ENDPOINT_NAMES.includes(query?.endpointName ?? '')) continue;
      // `resetApiState` would drop the offline copies of the public lists too.
      dispatch(
        membersApi.internalActions.removeQueryResult({ queryCacheKey: key as QueryCacheKey }),
      );
    }
  };
}

export function cacheProfile(profile: Profile): AppThunk {
  return (dispatch) => {
    const entry = { endpointName: 'getProfile', arg: undefined, value: profile } as const;
    dispatch(membersApi.util.upsertQueryEntries([entry]));
  };
}

export function startSession({ token, profile }: SessionRead): AppThunk {
  return (dispatch, getState, { tokenStorage }) => {
    const credentials = { token, userId: profile.userId };
    if (selectUserId(getState()) !== profile.userId) {
      void dispatch(revokeCurrentToken());
      dispatch(evictPrivateQueries());
    }
    dispatch(switchDraftAuthor(profile.userId));
    dispatch(setCredentials(credentials));
    dispatch(cacheProfile(profile));
    tokenStorage
      .write(credentials)
      .catch(() => dispatch(showToast({ messageKey: 'common.storageFailed' })));
  };
}

/** Removes the stored token, every private reply and a data export. Drafts stay. */
export function clearSessionData(): AppThunk {
  return (dispatch, _getState, { sharing, tokenStorage }) => {
    dispatch(evictPrivateQueries());
    tokenStorage.clear().catch(() => dispatch(showToast({ messageKey: 'common.storageFailed' })));
    sharing.deleteSharedFiles();
  };
}

export function endSession(): AppThunk {
  return (dispatch) => {
    dispatch(setCredentials(null));
    dispatch(clearSessionData());
    dispatch(switchDraftAuthor(null));
  };
}

/** Takes effect on the phone at once, whether or not the server can be reached. */
export function signOut(): AppThunk {
  return (dispatch) => {
    void dispatch(revokeCurrentToken());
    dispatch(endSession());
    dispatch(showToast({ messageKey: 'account.profile.signedOut' }));
  };
}
