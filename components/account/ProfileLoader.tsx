import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useTranslator } from '@/hooks/useTranslator';
import type { Profile } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';

import { SignOutButton } from './SignOutButton';

interface ProfileLoaderProps {
  children: (profile: Profile) => ReactElement;
}

/** Revalidates the profile, and stands in for the screen until there is one. */
export function ProfileLoader({ children }: ProfileLoaderProps): ReactElement {
  const { t } = useTranslator();
  const { currentData, error, isFetching, refetch } = membersApi.endpoints.getProfile.useQuery();
  if (currentData) return children(currentData);
  return (
    <ScrollScreen title={t('account.profile.title')}>
      {error && !isFetching ? (
        <>
          <ErrorState error={error} onRetry={refetch} />
          <SignOutButton />
        </>
      ) : (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      )}
    </ScrollScreen>
  );
}
