import { useCallback, useState } from 'react';

import type { Post } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { selectBlockedAuthors } from '@/store/slices/blockedAuthors';
import { selectUserId } from '@/store/slices/session';
import { findMissedPosts } from '@/store/thunks/postCache';
import type { LiveMessage } from '@/utils/liveMessages';

import type { PagedQuery } from './usePagedList';
import { usePushEffect } from './usePushEffect';
import { useReconnectEffect } from './useReconnectEffect';
import { useAppDispatch, useAppSelector } from './useStore';

interface PostList {
  query: PagedQuery<Post>;
  isVisible: (post: Post) => boolean;
  /** The server has posts for this list that are not loaded. A refetch clears it. */
  hasNewPosts: boolean;
}

/** Loads the posts of `cityId`. Newer posts are announced, and never inserted unasked. */
export function usePostList(cityId: string | null): PostList {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  const arg = cityId === null ? {} : { cityId };
  const query = membersApi.endpoints.listPosts.useInfiniteQuery(arg, { refetchOnReconnect: false });
  const [announcedIds, setAnnouncedIds] = useState<string[]>([]);

  function announcePost(id: string, authorId: string): void {
    if (!(authorId in blockedAuthors)) setAnnouncedIds((ids) => [...ids, id]);
  }
  function withdrawPosts(postIds: string[]): void {
    setAnnouncedIds((ids) => ids.filter((id) => !postIds.includes(id)));
  }

  function handleMessage(message: LiveMessage): void {
    if (message.type === 'postRemoved') withdrawPosts(message.ids);
    if (message.type !== 'postCreated' || message.authorId === userId) return;
    if (cityId === null || cityId === message.cityId) announcePost(message.id, message.authorId);
  }
  async function checkMissedPosts(): Promise<void> {
    if (!query.currentData) return void query.refetch();
    const posts = await dispatch(findMissedPosts(arg));
    posts.forEach((post) => announcePost(post.id, post.author.id));
  }

  usePushEffect({ onMessage: handleMessage, onReconnect: () => void checkMissedPosts() });
  useReconnectEffect(() => void checkMissedPosts());

  async function refetch(): Promise<{ isSuccess: boolean }> {
    const result = await query.refetch();
    if (result.isSuccess) withdrawPosts(announcedIds);
    return result;
  }

  const firstPage = query.currentData?.pages[0]?.results;
  return {
    query: { ...query, refetch },
    isVisible: useCallback((post) => !(post.author.id in blockedAuthors), [blockedAuthors]),
    hasNewPosts:
      firstPage !== undefined &&
      announcedIds.some((id) => !firstPage.some((post) => post.id === id)),
  };
}
