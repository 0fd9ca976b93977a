import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventRow } from '@/components/events/EventRow';
import { ArticleRow } from '@/components/news/ArticleRow';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateAction } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { MAX_SEARCH_EVENT_COUNT } from '@/constants/search';
import { spacing } from '@/constants/theme';
import type { Search } from '@/hooks/useSearch';
import { useTranslator } from '@/hooks/useTranslator';
import type { SearchFilters } from '@/utils/searchFilters';
import { buildSearchListItems, type SearchListItem } from '@/utils/searchListItems';

interface SearchResultListProps {
  query: string;
  search: Search;
  filters: SearchFilters;
  onFiltersChange: (changes: Partial<SearchFilters>) => void;
}

/** What shows while the list has no rows: an error, a skeleton or the empty state. */
function SearchPlaceholder(props: SearchResultListProps): ReactElement {
  const { query, search, filters, onFiltersChange } = props;
  const { t } = useTranslator();

  function getNextStep(): EmptyStateAction {
    if (filters.cityId !== null) {
      return { label: t('search.allCities'), onPress: () => onFiltersChange({ cityId: null }) };
    }
    if (filters.dates !== null || filters.category !== null) {
      const onPress = (): void => onFiltersChange({ dates: null, category: null });
      return { label: t('common.resetFilters'), onPress };
    }
    return { label: t('search.startOver'), onPress: () => search.changeText('') };
  }

  if (search.results) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle', { query })}
        message={t('search.emptyMessage')}
        action={getNextStep()}
      />
    );
  }
  if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />;
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonRows rowCount={5} />
      </Skeleton>
    </View>
  );
}

export function SearchResultList(props: SearchResultListProps): ReactElement {
  const { results, isOffline } = props.search;
  const { t, formatNumber } = useTranslator();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => (results ? buildSearchListItems(results, isExpanded) : []),
    [results, isExpanded],
  );
  const correctedQuery = results?.correctedQuery ?? null;

  function renderItem(item: SearchListItem): ReactElement {
    switch (item.type) {
      case 'header': {
        const { group, count } = item;
        const isLimited = !isOffline && count === MAX_SEARCH_EVENT_COUNT;
        const hint = isLimited ? t('search.bestMatches', { count }) : formatNumber(count);
        return <SectionHeader title={t(`search.${group}`)} hint={hint} style={styles.header} />;
      }
      case 'event':
        return <EventRow event={item.event} />;
      case 'showAllEvents':
        return (
          <Button
            variant="secondary"
            label={t('search.showAllEvents', { count: item.count })}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'topic':
        return <ArticleRow article={item.article} />;
    }
  }

  return (
    <List
      testID="search-results"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={<SearchPlaceholder {...props} />}
      ListHeaderComponent={
        <View style={styles.notices}>
          {isOffline && <Notice color="accent" message={t('search.offline')} />}
          {correctedQuery !== null && (
            <Notice
              icon="spellcheck"
              color="accent"
              message={t('search.corrected', { correctedQuery, query: props.query })}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.md },
  notices: { paddingTop: spacing.xs },
  header: { paddingBottom: 0 },
});
