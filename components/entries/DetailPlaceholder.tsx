import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { radius, spacing } from '@/constants/theme';
import type { QueryError } from '@/store/api/requestError';

import { HERO_HEIGHT } from './DetailScreen';

interface DetailPlaceholderProps {
  error: QueryError;
  onRetry: () => unknown;
}

/** Stands in for a detail screen whose entry is still loading or failed to load. */
export function DetailPlaceholder({ error, onRetry }: DetailPlaceholderProps): ReactElement {
  if (error) {
    return (
      <ScrollScreen>
        <ErrorState error={error} onRetry={onRetry} />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <View style={StyleSheet.absoluteFill}>
        <Skeleton>
          <SkeletonBlock height={HERO_HEIGHT} borderRadius={0} />
          <View style={styles.content}>
            <SkeletonBlock width="45%" height={24} />
            <SkeletonBlock height={200} borderRadius={radius.card} />
            <SkeletonBlock height={14} />
            <SkeletonBlock width="80%" height={14} />
          </View>
        </Skeleton>
      </View>
      <StackHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
