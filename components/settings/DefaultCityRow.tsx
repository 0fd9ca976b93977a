import { type ReactElement, useState } from 'react';

import { CitySheet } from '@/components/ui/CitySheet';
import { InfoRow } from '@/components/ui/InfoRow';
import { useCityFilterLabel } from '@/hooks/useCityName';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { setCityId } from '@/store/slices/browse';
import { selectSettings, updateSettings } from '@/store/slices/settings';

export function DefaultCityRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { defaultCityId } = useAppSelector(selectSettings);
  const cityName = useCityFilterLabel(defaultCityId);
  const [isOpen, setIsOpen] = useState(false);

  function setDefaultCity(cityId: string | null): void {
    dispatch(updateSettings({ defaultCityId: cityId }));
    dispatch(setCityId(cityId));
  }

  return (
    <>
      <InfoRow
        icon="city-variant-outline"
        title={t('settings.defaultCity')}
        subtitle={cityName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CitySheet
          selectedCityId={defaultCityId}
          onSelect={setDefaultCity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
