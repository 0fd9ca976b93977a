import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonPictureCard } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { HousingListing } from '@/store/api/generated';
import { housingApi } from '@/store/api/housingApi';
import {
  selectHasHousingCriteria,
  selectHousingQueryArgs,
  selectIsSearchSaved,
} from '@/store/selectors/housing';
import { selectCityId, setCityId } from '@/store/slices/browse';
import { setHousingFilters } from '@/store/slices/housingFilters';
import { saveCurrentSearch } from '@/store/thunks/savedSearches';

import { HousingHeader } from './HousingHeader';
import { ListingCard } from './ListingCard';

function renderItem({ item }: ListRenderItemInfo<HousingListing>): ReactElement {
  return <ListingCard listing={item} />;
}

function SaveSearchPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isSavable = useAppSelector(
    (state) => selectHasHousingCriteria(state) && !selectIsSearchSaved(state),
  );
  if (!isSavable) return null;
  return (
    <Card style={styles.prompt}>
      <InfoRow
        icon="bell-plus-outline"
        title={t('housing.searches.save')}
        subtitle={t('housing.searches.saveHint')}
        onPress={() => dispatch(saveCurrentSearch())}
      />
    </Card>
  );
}

function NoListings({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const hasCriteria = useAppSelector(selectHasHousingCriteria);
  const hasCity = useAppSelector(selectCityId) !== null;
  let action = { label: t('common.refresh'), onPress: onRefresh };
  if (hasCity)
    action = { label: t('events.empty.showAllCities'), onPress: () => dispatch(setCityId(null)) };
  if (hasCriteria)
    action = { label: t('common.resetFilters'), onPress: () => dispatch(setHousingFilters({})) };
  return (
    <EmptyState
      icon="home-search-outline"
      title={t('housing.empty.title')}
      message={t(hasCriteria ? 'housing.empty.filteredMessage' : 'housing.empty.message')}
      action={action}
    />
  );
}

export function HousingScreen(): ReactElement {
  const args = useAppSelector(selectHousingQueryArgs);
  const query = housingApi.endpoints.listHousing.useInfiniteQuery(args);
  useForegroundEffect(query.refetch);
  return (
    <Screen>
      <HousingHeader totalCount={query.currentData?.pages[0]?.totalCount} />
      <PagedList
        testID="housing-list"
        query={query}
        resetKey={JSON.stringify(args)}
        renderItem={renderItem}
        ListHeaderComponent={SaveSearchPrompt}
        emptyState={<NoListings onRefresh={query.refetch} />}
        skeleton={
          <Skeleton>
            <SkeletonPictureCard />
            <SkeletonPictureCard />
            <SkeletonPictureCard />
          </Skeleton>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
});
