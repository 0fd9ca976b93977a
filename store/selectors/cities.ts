import { contentApi } from '@/store/api/contentApi';
import type { City } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';

const NO_CITIES: City[] = [];
const selectCitiesQuery = contentApi.endpoints.listCities.select();

export function selectCities(state: RootState): City[] {
  return selectCitiesQuery(state).data?.results ?? NO_CITIES;
}

export function selectCity(state: RootState, cityId: string | null): City | undefined {
  return selectCities(state).find((city) => city.id === cityId);
}
