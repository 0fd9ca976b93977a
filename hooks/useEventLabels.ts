import type { EventSummary } from '@/store/api/generated';
import { selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';
import { getKnownCategory } from '@/utils/eventFilters';
import { formatEventStart, formatPrice } from '@/utils/eventLabels';
import { joinParts } from '@/utils/text';

import { useUnselectedCityName } from './useCityName';
import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

interface EventLabels {
  start: string;
  location: string;
  category: string;
  price: string;
}

/** Returns the texts of an event's card. `listDate` is left out of `start`. */
export function useEventLabels(event: EventSummary, listDate?: BerlinDate): EventLabels {
  const translator = useTranslator();
  const today = useAppSelector(selectToday);
  return {
    start: formatEventStart(event, { today, listDate }, translator),
    location: joinParts([useUnselectedCityName(event.cityId), event.venueName]),
    category: translator.t(`events.category.${getKnownCategory(event)}`),
    price: formatPrice(event, translator),
  };
}
