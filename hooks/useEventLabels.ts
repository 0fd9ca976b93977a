import type { EventSummary } from '@/store/api/generated';
import { selectNowMs, selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';
import { getKnownCategory } from '@/utils/eventFilters';
import { formatEventTime, formatPrice } from '@/utils/eventLabels';
import { isRunning, scheduleEvent } from '@/utils/eventSchedule';
import { joinParts } from '@/utils/text';

import { useUnselectedCityName } from './useCityName';
import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

interface EventLabels {
  time: string;
  location: string;
  shortLocation: string;
  category: string;
  price: string;
}

/** Returns the texts of an event's card. `listDate` is left out of `time`. */
export function useEventLabels(event: EventSummary, listDate?: BerlinDate): EventLabels {
  const translator = useTranslator();
  const today = useAppSelector(selectToday);
  const scheduled = scheduleEvent(event);
  const isEventRunning = useAppSelector((state) => isRunning(scheduled, selectNowMs(state)));
  const cityName = useUnselectedCityName(event.cityId);
  return {
    time: formatEventTime(event, { today, listDate, isRunning: isEventRunning }, translator),
    location: joinParts([cityName, event.venueName]),
    shortLocation: cityName ?? event.venueName,
    category: translator.t(`events.category.${getKnownCategory(event)}`),
    price: formatPrice(event, translator),
  };
}
