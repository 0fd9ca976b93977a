import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOpenMemberRoute } from '@/hooks/useOpenMemberRoute';
import { usePostList } from '@/hooks/usePostList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectIsOffline } from '@/store/slices/connectivity';
import { selectSession } from '@/store/slices/session';

import { FloatingButton } from './FloatingButton';
import { PostCardList } from './PostCardList';

const COMPOSE_BUTTON_HEIGHT = 56;

export function PublicPosts({ cityId }: { cityId: string | null }): ReactElement {
  const { t } = useTranslator();
  const openMemberRoute = useOpenMemberRoute();
  const isOffline = useAppSelector(selectIsOffline);
  const { lastPublishedPostId } = useAppSelector(selectSession);
  const { query, isVisible, hasNewPosts } = usePostList(cityId);
  const refresh = usePullToRefresh(async () => (await query.refetch()).isSuccess);
  const [scrollResetCount, setScrollResetCount] = useState(0);

  function showNewPosts(): void {
    setScrollResetCount(scrollResetCount + 1);
    refresh.onRefresh();
  }

  return (
    <View style={styles.posts}>
      {/* A new key starts at the top, where the member's new post is. */}
      <PostCardList
        key={lastPublishedPostId}
        {...refresh}
        query={query}
        isVisible={isVisible}
        resetKey={String(scrollResetCount)}
        emptyTitle={t('feed.emptyTitle')}
        emptyMessage={t('feed.emptyMessage')}
        contentContainerStyle={styles.listContent}
      />
      {hasNewPosts && !refresh.refreshing && (
        <FloatingButton
          icon="arrow-up"
          label={t('feed.newPosts')}
          onPress={showNewPosts}
          style={styles.newPosts}
        />
      )}
      <FloatingButton
        icon={isOffline ? 'cloud-off-outline' : 'plus'}
        label={t('feed.post')}
        accessibilityLabel={t('feed.write')}
        isMuted={isOffline}
        onPress={() => openMemberRoute('/compose')}
        style={styles.compose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  posts: { flex: 1 },
  listContent: { paddingTop: spacing.xs, paddingBottom: COMPOSE_BUTTON_HEIGHT + 2 * spacing.lg },
  newPosts: { top: spacing.sm, alignSelf: 'center' },
  compose: { right: spacing.lg, bottom: spacing.lg, minHeight: COMPOSE_BUTTON_HEIGHT },
});
