import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';
import { useNoEventsAdvice } from '@/hooks/useNoEventsAdvice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectDayLoadState } from '@/store/selectors/events';
import { refreshDayLists } from '@/store/thunks/events';

/** What Start shows while its list has no rows: a skeleton, an error or the empty state. */
export function StartPlaceholder(): ReactElement {
  const dispatch = useAppDispatch();
  const { isLoading, error } = useAppSelector(selectDayLoadState, shallowEqual);
  const advice = useNoEventsAdvice();

  if (isLoading) {
    return (
      <View style={styles.skeleton}>
        <Skeleton>
          <SkeletonBlock width="35%" height={20} />
          <SkeletonBlock height={184} borderRadius={radius.card} />
          <SkeletonBlock width="45%" height={20} />
          <SkeletonRows />
        </Skeleton>
      </View>
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => dispatch(refreshDayLists())} />;
  return <EmptyState icon="calendar-blank-outline" {...advice} />;
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.lg } });
