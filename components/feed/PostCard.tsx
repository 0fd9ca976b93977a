import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { usePostCaption } from '@/hooks/usePostCaption';
import { useTranslator } from '@/hooks/useTranslator';
import type { Post } from '@/store/api/generated';
import { joinParts } from '@/utils/text';

import { PhotoMosaic } from './PhotoMosaic';
import { PostByline } from './PostByline';
import { ReviewNotice } from './ReviewNotice';

const MAX_LINE_COUNT = 6;

interface PostCardProps {
  post: Post;
  onOpenMenu: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onOpenMenu }: PostCardProps): ReactElement {
  const { t } = useTranslator();
  const name = post.author.displayName;
  const photoCount = post.photos.length;
  const label = joinParts([
    name,
    usePostCaption(post),
    post.text,
    photoCount > 0 && t('feed.photos.count', { count: photoCount }),
  ]);
  return (
    <Card>
      <Touchable
        accessibilityLabel={label}
        onPress={() => router.push(`/post/${post.id}`)}
        style={styles.content}
      >
        <View style={styles.byline}>
          <PostByline post={post} />
        </View>
        <Text numberOfLines={MAX_LINE_COUNT}>{post.text}</Text>
        <PhotoMosaic photos={post.photos} />
      </Touchable>
      {post.status !== 'visible' && (
        <View style={styles.review}>
          <ReviewNotice post={post} />
        </View>
      )}
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          accessibilityLabel={t('feed.menu.open', { name })}
          onPress={() => onOpenMenu(post)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
  byline: { paddingRight: MIN_TOUCH_SIZE - spacing.sm },
  review: { padding: spacing.md, paddingTop: 0 },
  menuButton: { position: 'absolute', top: 10, right: spacing.xs },
});
