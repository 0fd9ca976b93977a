import type { Post } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import type { RootState } from '@/store/rootReducer';

/** Returns the post with `postId` from any loaded list. */
export function selectListedPost(state: RootState, postId: string): Post | undefined {
  const { endpoints, util } = membersApi;
  const listArgs = util.selectCachedArgsForQuery(state, 'listPosts');
  return [
    endpoints.listOwnPosts.select()(state),
    ...listArgs.map((arg) => endpoints.listPosts.select(arg)(state)),
  ]
    .flatMap((query) => query.data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((post) => post.id === postId);
}
