import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radius } from '@/constants/theme';
import type { QueryError } from '@/store/api/requestError';

interface DetailPlaceholderProps {
  error: QueryError;
  onRetry: () => unknown;
}

/** Stands in for a detail screen whose entry is still loading or failed to load. */
export function DetailPlaceholder({ error, onRetry }: DetailPlaceholderProps): ReactElement {
  return (
    <ScrollScreen>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={220} borderRadius={radius.card} />
          <SkeletonBlock width="70%" height={26} />
          <SkeletonBlock height={180} borderRadius={radius.card} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="80%" height={14} />
        </Skeleton>
      )}
    </ScrollScreen>
  );
}
