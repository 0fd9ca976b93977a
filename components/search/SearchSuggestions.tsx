import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryIcons } from '@/constants/icons';
import { MIN_QUERY_LENGTH } from '@/constants/search';
import { coverGradients, MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { removeRecentSearch, selectRecentSearches } from '@/store/slices/recentSearches';
import { EVENT_CATEGORIES } from '@/utils/eventFilters';

const SUGGESTED_CATEGORIES = EVENT_CATEGORIES.filter((category) => category !== 'other');

interface SuggestionProps {
  onSelect: (query: string) => void;
}

function RecentSearches({ onSelect }: SuggestionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const queries = useAppSelector(selectRecentSearches);
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('search.recent')} hint={t('search.recentHint')} />
      <Card>
        {queries.map((query) => (
          <View key={query} style={styles.recentRow}>
            <Touchable
              accessibilityLabel={t('search.searchFor', { query })}
              onPress={() => onSelect(query)}
              style={styles.recentQuery}
            >
              <Icon name="history" size={20} color="secondaryText" />
              <Text numberOfLines={1} style={styles.recentText}>
                {query}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('search.removeRecent', { query })}
              onPress={() => dispatch(removeRecentSearch(query))}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

/** The server matches category names, so a tile searches for its label. */
function CategoryTiles({ onSelect }: SuggestionProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View>
      <SectionHeader title={t('search.ideas')} />
      <View style={styles.grid}>
        {SUGGESTED_CATEGORIES.map((category) => {
          const query = t(`events.category.${category}`);
          return (
            <Card key={category} style={styles.tile}>
              <Touchable
                accessibilityLabel={t('search.searchFor', { query })}
                onPress={() => onSelect(query)}
              >
                <Picture
                  url={null}
                  coverIcon={categoryIcons[category]}
                  coverGradient={coverGradients[category]}
                  style={styles.cover}
                />
                <Text
                  variant="strong"
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                  style={styles.tileLabel}
                >
                  {query}
                </Text>
              </Touchable>
            </Card>
          );
        })}
      </View>
    </View>
  );
}

/** What Search shows until there is a query. */
export function SearchSuggestions({
  isQueryTooShort,
  onSelect,
}: SuggestionProps & { isQueryTooShort: boolean }): ReactElement {
  const { t } = useTranslator();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {isQueryTooShort && (
        <Notice color="accent" message={t('search.tooShort', { count: MIN_QUERY_LENGTH })} />
      )}
      <RecentSearches onSelect={onSelect} />
      <CategoryTiles onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  recentRow: { flexDirection: 'row', alignItems: 'center' },
  recentQuery: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  recentText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { width: '40%', flexGrow: 1 },
  cover: { height: 84 },
  tileLabel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
});
