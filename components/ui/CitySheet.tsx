import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCities } from '@/store/selectors/cities';

import { type Option, OptionSheet } from './OptionSheet';

interface CitySheetProps {
  selectedCityId: string | null;
  onSelect: (cityId: string | null) => void;
  onClose: () => void;
  /** Label of the option that selects null; `false` leaves that option out. */
  emptyLabel?: string | false;
}

export function CitySheet({ selectedCityId, emptyLabel, ...props }: CitySheetProps): ReactElement {
  const { t } = useTranslator();
  const options: Option<string | null>[] = useAppSelector(selectCities).map((city) => ({
    value: city.id,
    label: city.name,
    icon: 'map-marker-outline',
  }));
  if (emptyLabel !== false) {
    options.unshift({
      value: null,
      label: emptyLabel ?? t('common.allCities'),
      icon: 'map-outline',
    });
  }
  return (
    <OptionSheet
      {...props}
      title={t('common.chooseCity')}
      options={options}
      selectedValue={selectedCityId}
    />
  );
}
