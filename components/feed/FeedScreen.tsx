import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SavedList } from '@/components/saved/SavedList';
import { CityChips } from '@/components/ui/CityChips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { useCityName } from '@/hooks/useCityName';
import { useOpenMemberRoute } from '@/hooks/useOpenMemberRoute';
import { useSignInOnExpiry } from '@/hooks/useSignInOnExpiry';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCityId } from '@/store/slices/browse';
import { selectToken } from '@/store/slices/session';

import { PublicPosts } from './PublicPosts';

export function FeedScreen({ segment }: { segment: 'posts' | 'saved' }): ReactElement {
  const { t } = useTranslator();
  const openMemberRoute = useOpenMemberRoute();
  const isMember = useAppSelector(selectToken) !== null;
  const cityId = useAppSelector(selectCityId);
  const city = useCityName(cityId);
  const postsSubtitle = city ? t('feed.citySubtitle', { city }) : t('feed.subtitle');
  useSignInOnExpiry();

  return (
    <Screen>
      <TabHeader
        title={t('feed.title')}
        subtitle={segment === 'posts' ? postsSubtitle : t('feed.savedSubtitle')}
      >
        <IconButton
          icon={isMember ? 'account' : 'account-outline'}
          color={isMember ? 'accent' : 'text'}
          accessibilityLabel={t('account.profile.title')}
          onPress={() => openMemberRoute('/profile')}
        />
      </TabHeader>
      <SegmentedControl
        segments={[
          { value: 'posts', label: t('feed.posts') },
          { value: 'saved', label: t('saved.title') },
        ]}
        selectedValue={segment}
        onSelect={(value) => router.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'posts' ? (
        <>
          <CityChips />
          <PublicPosts key={cityId} cityId={cityId} />
        </>
      ) : (
        <SavedList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
