import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCityFilterLabel } from '@/hooks/useCityName';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectHasHousingCriteria, selectIsSearchSaved } from '@/store/selectors/housing';
import { selectCityId } from '@/store/slices/browse';
import { type SavedSearch, selectSavedSearches } from '@/store/slices/savedSearches';
import {
  deleteSavedSearch,
  openSavedSearch,
  saveCurrentSearch,
} from '@/store/thunks/savedSearches';
import { getFilterLabels } from '@/utils/housingLabels';
import { joinParts } from '@/utils/text';

function SavedSearchRow({
  search,
  onOpen,
}: {
  search: SavedSearch;
  onOpen: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;
  const city = useCityFilterLabel(search.cityId);
  const criteria = joinParts(getFilterLabels(search.filters, translator).map(({ label }) => label));
  return (
    <Card contentStyle={styles.row}>
      <View style={styles.search}>
        <InfoRow
          icon="home-search-outline"
          title={city}
          subtitle={criteria || t('housing.searches.anyListing')}
          actionLabel={
            search.newCount > 0
              ? t('housing.searches.newCount', { count: search.newCount })
              : undefined
          }
          onPress={onOpen}
        />
      </View>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        accessibilityLabel={t('housing.searches.remove', { title: joinParts([city, criteria]) })}
        onPress={() => dispatch(deleteSavedSearch(search))}
      />
    </Card>
  );
}

interface SavedSearchesSheetProps {
  onOpenFilters: () => void;
  onClose: () => void;
}

export function SavedSearchesSheet({
  onOpenFilters,
  onClose,
}: SavedSearchesSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const searches = useAppSelector(selectSavedSearches);
  const isSavable = useAppSelector(
    (state) =>
      (selectHasHousingCriteria(state) || selectCityId(state) !== null) &&
      !selectIsSearchSaved(state),
  );

  function openSearch(search: SavedSearch): void {
    void dispatch(openSavedSearch(search));
    onClose();
  }

  return (
    <Sheet title={t('housing.searches.title')} onClose={onClose}>
      {searches.length === 0 && <Text color="secondaryText">{t('housing.searches.empty')}</Text>}
      {searches.map((search) => (
        <SavedSearchRow key={search.id} search={search} onOpen={() => openSearch(search)} />
      ))}
      {isSavable ? (
        <Button
          icon="bell-plus-outline"
          label={t('housing.searches.save')}
          onPress={() => dispatch(saveCurrentSearch())}
        />
      ) : (
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('housing.searches.setFilters')}
          onPress={onOpenFilters}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1 },
});
