import { type ComponentProps, type ReactElement, useCallback, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOpenMemberRoute } from '@/hooks/useOpenMemberRoute';
import { useTouchDeferredData } from '@/hooks/useTouchDeferredData';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';

import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';
import { PostSkeleton } from './PostSkeleton';

type ListProps = ComponentProps<typeof PagedList<Post>>;

interface PostCardListProps extends Omit<ListProps, 'skeleton' | 'emptyState' | 'renderItem'> {
  emptyTitle: string;
  emptyMessage: string;
}

export function PostCardList({
  query,
  emptyTitle,
  emptyMessage,
  ...props
}: PostCardListProps): ReactElement {
  const { t } = useTranslator();
  const openMemberRoute = useOpenMemberRoute();
  const [currentData, touchProps] = useTouchDeferredData(query.currentData);
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const renderPost = useCallback(
    ({ item }: { item: Post }) => <PostCard post={item} onOpenMenu={setMenuPost} />,
    [],
  );
  return (
    <>
      <PagedList
        {...props}
        {...touchProps}
        query={{ ...query, currentData }}
        renderItem={renderPost}
        getItemType={(post) => post.photos.length}
        skeleton={<PostSkeleton postCount={2} />}
        emptyState={
          <EmptyState
            icon="image-multiple-outline"
            title={emptyTitle}
            message={emptyMessage}
            action={{ label: t('feed.write'), onPress: () => openMemberRoute('/compose') }}
          />
        }
      />
      {menuPost && <PostMenu key={menuPost.id} post={menuPost} onClose={() => setMenuPost(null)} />}
    </>
  );
}
