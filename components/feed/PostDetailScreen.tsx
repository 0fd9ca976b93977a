import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePost } from '@/hooks/usePost';
import { useSignInOnExpiry } from '@/hooks/useSignInOnExpiry';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';
import { selectBlockedAuthors, unblockAuthor } from '@/store/slices/blockedAuthors';
import { selectSession } from '@/store/slices/session';
import { goBack } from '@/utils/navigation';

import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';
import { PostPhotos } from './PostPhotos';
import { PostSkeleton } from './PostSkeleton';
import { ReviewNotice } from './ReviewNotice';

function PostContent({ post }: { post: Post }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { id, displayName: name } = post.author;
  if (id in useAppSelector(selectBlockedAuthors)) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        title={t('feed.block.hiddenTitle')}
        message={t('feed.block.done', { name })}
        action={{ label: t('feed.block.hiddenAction'), onPress: () => dispatch(unblockAuthor(id)) }}
      />
    );
  }
  return (
    <>
      <ReviewNotice post={post} />
      <PostByline post={post} />
      <Text selectable>{post.text}</Text>
      <PostPhotos photos={post.photos} />
    </>
  );
}

function PostDetail({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslator();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const { post, error, refetch } = usePost(postId);
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <PostSkeleton postCount={1} />
  );
  return (
    <>
      <StackHeader title={t('feed.post')}>
        {post && (
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel={t('feed.menu.open', { name: post.author.displayName })}
            onPress={() => setMenuPost(post)}
          />
        )}
      </StackHeader>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {post ? <PostContent post={post} /> : placeholder}
      </ScrollView>
      {menuPost && (
        <PostMenu post={menuPost} onClose={() => setMenuPost(null)} onDeleted={goBack} />
      )}
    </>
  );
}

export function PostDetailScreen({ postId }: { postId: string }): ReactElement {
  const { isRestored, credentials } = useAppSelector(selectSession);
  useSignInOnExpiry();
  // The reply depends on who asks, so a change of member loads the post again.
  return <Screen>{isRestored && <PostDetail key={credentials?.userId} postId={postId} />}</Screen>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
