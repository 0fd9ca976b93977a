import { selectCity } from '@/store/selectors/cities';
import { selectCityId } from '@/store/slices/browse';

import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

export function useCityName(cityId: string | null): string | undefined {
  return useAppSelector((state) => selectCity(state, cityId)?.name);
}

/** Returns the name of `cityId`, or "All cities" for null. */
export function useCityFilterLabel(cityId: string | null): string {
  const { t } = useTranslator();
  return useCityName(cityId) ?? t('common.allCities');
}

/** Returns the name of `cityId`, unless the user has selected that city and so knows it. */
export function useUnselectedCityName(cityId: string | null): string | undefined {
  return useAppSelector((state) =>
    cityId === selectCityId(state) ? undefined : selectCity(state, cityId)?.name,
  );
}
