import { selectDay } from '@/store/selectors/events';
import { selectEventFilters, setCityId, setDay, updateEventFilters } from '@/store/slices/browse';

import { useAppDispatch, useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

interface NoEventsAdvice {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Explains an empty selection and offers to widen it: filters first, then city, then day. */
export function useNoEventsAdvice(): NoEventsAdvice {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { cityId, category, price } = useAppSelector(selectEventFilters);
  const isToday = useAppSelector(selectDay) === 'today';
  const title = t('events.empty.title');

  if (category !== null || price !== null) {
    const onPress = (): unknown => dispatch(updateEventFilters({ category: null, price: null }));
    return {
      title,
      message: t('events.empty.filteredMessage'),
      action: { label: t('common.resetFilters'), onPress },
    };
  }
  if (cityId !== null) {
    const onPress = (): unknown => dispatch(setCityId(null));
    return {
      title,
      message: t('events.empty.cityMessage'),
      action: { label: t('events.empty.showAllCities'), onPress },
    };
  }
  const label = t(isToday ? 'events.empty.showTomorrow' : 'events.empty.showToday');
  const onPress = (): unknown => dispatch(setDay(isToday ? 'tomorrow' : 'today'));
  return { title, message: t('events.empty.dayMessage'), action: { label, onPress } };
}
