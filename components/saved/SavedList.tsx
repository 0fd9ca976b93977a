import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { ListingRow } from '@/components/housing/ListingRow';
import { ArticleRow } from '@/components/news/ArticleRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { type SavedListItem, selectSavedListItems } from '@/store/selectors/favourites';
import { syncFavourites } from '@/store/thunks/favourites';

import { ReminderSwitch } from './ReminderSwitch';

function SavedRow({ section, favourite }: Omit<SavedListItem, 'key'>): ReactElement {
  const { t } = useTranslator();
  switch (favourite?.itemType) {
    case 'event':
      return <EventRow event={favourite.snapshot} isPast={section === 'past'} />;
    case 'news':
      return <ArticleRow article={favourite.snapshot} />;
    case 'housing':
      return <ListingRow listing={favourite.snapshot} />;
    case undefined:
      return <SectionHeader title={t(`saved.${section}`)} hasGapBelow={false} />;
  }
}

function renderItem({ item }: ListRenderItemInfo<SavedListItem>): ReactElement {
  return <SavedRow section={item.section} favourite={item.favourite} />;
}

export function SavedList(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const items = useAppSelector(selectSavedListItems);
  const hasUpcomingEvents = items[0]?.section === 'upcoming';
  return (
    <List
      {...usePullToRefresh(() => dispatch(syncFavourites()))}
      testID="saved-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.favourite?.itemType ?? 'header'}
      renderItem={renderItem}
      ListHeaderComponent={
        hasUpcomingEvents ? (
          <Card style={styles.reminders}>
            <ReminderSwitch />
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="heart-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.emptyAction'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  reminders: { marginVertical: spacing.xs },
});
