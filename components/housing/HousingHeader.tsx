import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCityName } from '@/hooks/useCityName';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCityId } from '@/store/slices/browse';
import { selectNewListingCount } from '@/store/slices/savedSearches';

import { HousingChips } from './HousingChips';
import { HousingFilterSheet } from './HousingFilterSheet';
import { SavedSearchesSheet } from './SavedSearchesSheet';

export function HousingHeader({ totalCount }: { totalCount: number | undefined }): ReactElement {
  const { t, formatNumber } = useTranslator();
  const area = useCityName(useAppSelector(selectCityId)) ?? t('common.stateWide');
  const newCount = useAppSelector(selectNewListingCount);
  const [openSheet, setOpenSheet] = useState<'filters' | 'searches' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const subtitle =
    totalCount === undefined
      ? area
      : t('housing.resultCount', { count: totalCount, total: formatNumber(totalCount), area });

  return (
    <>
      <TabHeader title={t('housing.title')} subtitle={subtitle}>
        <IconButton
          icon={newCount > 0 ? 'bell-badge' : 'bell-outline'}
          color={newCount > 0 ? 'accent' : undefined}
          accessibilityLabel={t(newCount > 0 ? 'housing.searches.open' : 'housing.searches.title', {
            count: newCount,
          })}
          onPress={() => setOpenSheet('searches')}
        />
        <IconButton
          icon="tune-variant"
          accessibilityLabel={t('housing.filter.title')}
          onPress={() => setOpenSheet('filters')}
        />
      </TabHeader>
      <HousingChips />
      {openSheet === 'filters' && <HousingFilterSheet onClose={closeSheet} />}
      {openSheet === 'searches' && (
        <SavedSearchesSheet onOpenFilters={() => setOpenSheet('filters')} onClose={closeSheet} />
      )}
    </>
  );
}
