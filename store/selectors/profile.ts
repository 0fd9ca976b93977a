import type { Profile } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import type { RootState } from '@/store/rootReducer';

const selectProfileQuery = membersApi.endpoints.getProfile.select();

export function selectProfile(state: RootState): Profile | undefined {
  return selectProfileQuery(state).data;
}
