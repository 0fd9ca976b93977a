import type { Post } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { getHttpStatus, getSettledError, type QueryError } from '@/store/api/requestError';
import { selectListedPost } from '@/store/selectors/posts';

import { useAppSelector } from './useStore';

interface PostQuery {
  post: Post | undefined;
  error: QueryError;
  refetch: () => unknown;
}

/** Returns the post from a loaded list at once, and then as the server has it. */
export function usePost(postId: string): PostQuery {
  const query = membersApi.endpoints.getPost.useQuery({ id: postId });
  const listedPost = useAppSelector((state) => selectListedPost(state, postId));
  const post = getHttpStatus(query.error) === 404 ? undefined : (query.currentData ?? listedPost);
  return { post, error: getSettledError(query), refetch: query.refetch };
}
