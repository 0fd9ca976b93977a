import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePostCaption } from '@/hooks/usePostCaption';
import type { Post } from '@/store/api/generated';

import { Avatar } from './Avatar';

export function PostByline({ post }: { post: Post }): ReactElement {
  const caption = usePostCaption(post);
  return (
    <View style={styles.byline}>
      <Avatar author={post.author} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {post.author.displayName}
        </Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
