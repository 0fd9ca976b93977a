import { type ReactElement, useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { CitySheet } from '@/components/ui/CitySheet';
import { useCityFilterLabel } from '@/hooks/useCityName';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCityId, setCityId } from '@/store/slices/browse';
import { selectHousingFilters, setHousingFilters } from '@/store/slices/housingFilters';
import { HOUSING_TYPES } from '@/utils/housingFilters';
import { getFilterLabels } from '@/utils/housingLabels';

/** The city, a removable chip for each filter that is set, and the types while none is. */
export function HousingChips(): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;
  const filters = useAppSelector(selectHousingFilters);
  const cityId = useAppSelector(selectCityId);
  const city = useCityFilterLabel(cityId);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  return (
    <>
      <ChipRow>
        <Chip
          icon="map-marker"
          label={city}
          accessibilityLabel={t('common.changeCity', { city })}
          isSelected={cityId !== null}
          onPress={() => setIsCitySheetOpen(true)}
        />
        {getFilterLabels(filters, translator).map(({ name, label }) => (
          <Chip
            key={name}
            icon="close"
            label={label}
            accessibilityLabel={t('common.removeFilter', { label })}
            isSelected
            onPress={() => dispatch(setHousingFilters({ ...filters, [name]: undefined }))}
          />
        ))}
        {filters.type === undefined &&
          HOUSING_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`housing.type.${type}`)}
              onPress={() => dispatch(setHousingFilters({ ...filters, type }))}
            />
          ))}
      </ChipRow>
      {isCitySheetOpen && (
        <CitySheet
          selectedCityId={cityId}
          onSelect={(id) => dispatch(setCityId(id))}
          onClose={() => setIsCitySheetOpen(false)}
        />
      )}
    </>
  );
}
