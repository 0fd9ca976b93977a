import type { HousingListing } from '@/store/api/generated';
import { selectToday } from '@/store/slices/clock';
import { formatShortDate } from '@/utils/dateFormat';
import { formatArea } from '@/utils/housingLabels';
import { joinParts } from '@/utils/text';

import { useCityName } from './useCityName';
import { useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

export interface ListingLabels {
  /** Type and location, since a listing has no title of its own. */
  title: string;
  type: string;
  rent: string;
  /** Rooms and area. */
  size: string;
  location: string;
  /** Null if the listing is available today. */
  moveInDate: string | null;
  availability: string;
  /** Null while the listing is active. */
  withdrawal: string | null;
}

export function useListingLabels(listing: HousingListing): ListingLabels {
  const translator = useTranslator();
  const { t, formatEuro, formatNumber } = translator;
  const today = useAppSelector(selectToday);
  const location = [listing.district, useCityName(listing.cityId)].filter(Boolean).join(', ');
  const type = t(`housing.type.${listing.type}`);
  const rooms = t('housing.rooms', { count: listing.rooms, rooms: formatNumber(listing.rooms) });
  const moveInDate =
    listing.availableFrom > today
      ? formatShortDate(listing.availableFrom, today, translator)
      : null;
  return {
    title: joinParts([type, location]),
    type,
    rent: formatEuro(listing.rentTotal),
    size: joinParts([rooms, formatArea(listing.sizeSqm, translator)]),
    location,
    moveInDate,
    availability: moveInDate
      ? t('housing.availableFrom', { date: moveInDate })
      : t('housing.availableNow'),
    withdrawal: listing.status === 'active' ? null : t(`housing.status.${listing.status}`),
  };
}
