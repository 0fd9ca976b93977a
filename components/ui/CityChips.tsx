import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectCities } from '@/store/selectors/cities';
import { selectCityId, setCityId } from '@/store/slices/browse';

import { Chip, ChipRow } from './Chip';

/** Selects the city that all tabs share. */
export function CityChips(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const selectedCityId = useAppSelector(selectCityId);
  const choices = [{ id: null, name: t('common.allCities') }, ...useAppSelector(selectCities)];
  return (
    <ChipRow>
      {choices.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon={id === selectedCityId ? 'map-marker' : undefined}
          isSelected={id === selectedCityId}
          onPress={() => dispatch(setCityId(id))}
        />
      ))}
    </ChipRow>
  );
}
