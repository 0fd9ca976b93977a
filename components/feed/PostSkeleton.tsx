import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function PostSkeleton({ postCount }: { postCount: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} contentStyle={styles.card}>
          <View style={styles.byline}>
            <SkeletonBlock width={44} height={44} borderRadius={radius.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="40%" height={14} />
              <SkeletonBlock width="60%" height={12} />
            </View>
          </View>
          <SkeletonBlock width="90%" height={14} />
          <SkeletonBlock height={190} borderRadius={radius.thumbnail} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
