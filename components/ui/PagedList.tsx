import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { type PagedQuery, usePagedList } from '@/hooks/usePagedList';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { List } from './List';

function NextPageFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslator();
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {query.isFetching ? (
        <ActivityIndicator color={colors.accent} accessibilityLabel={t('common.loading')} />
      ) : (
        <Button
          variant="text"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'common.loadMore')}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

interface PagedListProps<Item> extends Omit<ComponentProps<typeof List<Item>>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Hides the items for which it returns false. */
  isVisible?: (item: Item) => boolean;
}

/** A `List` over an infinite query, with its loading, error and empty states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  isVisible,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { items, ...listProps } = usePagedList(query);
  const visibleItems = useMemo(
    () => (isVisible ? items?.filter(isVisible) : items),
    [items, isVisible],
  );
  const pendingState =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      skeleton
    );
  return (
    <List
      data={visibleItems ?? []}
      keyExtractor={(item) => item.id}
      ListEmptyComponent={items ? emptyState : pendingState}
      ListFooterComponent={items ? <NextPageFooter query={query} /> : null}
      {...listProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 80, justifyContent: 'center', paddingTop: spacing.md },
});
