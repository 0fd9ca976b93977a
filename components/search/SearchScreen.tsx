import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRecordSearch } from '@/hooks/useRecordSearch';
import { useSearch } from '@/hooks/useSearch';
import { useAppSelector } from '@/hooks/useStore';
import { selectCityId } from '@/store/slices/browse';
import type { SearchFilters } from '@/utils/searchFilters';
import { countCharacters } from '@/utils/text';

import { SearchField } from './SearchField';
import { SearchFilterChips } from './SearchFilterChips';
import { SearchResultList } from './SearchResultList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactElement {
  const cityId = useAppSelector(selectCityId);
  const [filters, setFilters] = useState<SearchFilters>({ cityId, dates: null, category: null });
  const search = useSearch(filters);
  useRecordSearch(search);

  function updateFilters(changes: Partial<SearchFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function submitSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    search.submitText(suggestion);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <StackHeader>
          <SearchField
            text={search.text}
            onChangeText={search.changeText}
            onSubmit={() => search.submitText(search.text)}
          />
        </StackHeader>
        <SearchFilterChips filters={filters} onChange={updateFilters} />
        {search.query === null ? (
          <SearchSuggestions
            isQueryTooShort={countCharacters(search.text) === 1}
            onSelect={submitSuggestion}
          />
        ) : (
          <SearchResultList
            key={JSON.stringify([search.query, filters])}
            query={search.query}
            search={search}
            filters={filters}
            onFiltersChange={updateFilters}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
