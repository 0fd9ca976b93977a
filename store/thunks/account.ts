import type { PasswordChangeRequest, PatchedProfileUpdateRequest } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { FETCH_ONCE, UNTRACKED } from '@/store/api/requestOptions';
import { selectUserId } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';

import { cacheRenamedAuthor, evictPublicPosts } from './postCache';
import { cacheProfile, endSession, startSession } from './session';

const { endpoints } = membersApi;

export function updateProfile(changes: PatchedProfileUpdateRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const profile = await dispatch(
      endpoints.updateProfile.initiate({ patchedProfileUpdateRequest: changes }, UNTRACKED),
    ).unwrap();
    dispatch(cacheProfile(profile));
    dispatch(cacheRenamedAuthor({ id: profile.userId, displayName: profile.displayName }));
    dispatch(showToast({ messageKey: 'account.edit.done' }));
  };
}

/** The server revokes all of the member's tokens and replies with a new one. */
export function changePassword(request: PasswordChangeRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const session = await dispatch(
      endpoints.changePassword.initiate({ passwordChangeRequest: request }, UNTRACKED),
    ).unwrap();
    dispatch(startSession(session));
    dispatch(showToast({ messageKey: 'account.passwordChange.done' }));
  };
}

export function shareAccountExport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    const accountExport = await dispatch(
      endpoints.exportAccount.initiate(undefined, FETCH_ONCE),
    ).unwrap();
    await sharing.shareJsonFile('Ringsum.json', JSON.stringify(accountExport, null, 2));
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    await dispatch(endpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
    dispatch(endSession());
    dispatch(evictPublicPosts((post) => post.author.id === userId));
    dispatch(showToast({ messageKey: 'account.delete.done' }));
  };
}
