import { categoryIcons } from '@/constants/icons';
import { LOW_COST_MAX_PRICE } from '@/constants/limits';
import type { EventCategory, EventSummary } from '@/store/api/generated';

import type { ScheduledEvent } from './eventSchedule';

export const EVENT_CATEGORIES = Object.keys(categoryIcons) as EventCategory[];

export type PriceFilter = 'free' | 'lowCost';

export interface EventFilters {
  cityId: string | null;
  category: EventCategory | null;
  price: PriceFilter | null;
}

/** Returns `other` for a category that a newer server added. */
export function getKnownCategory({ category }: EventSummary): EventCategory {
  return category in categoryIcons ? category : 'other';
}

function matchesPrice({ isFree, priceMin }: EventSummary, price: PriceFilter): boolean {
  return isFree || (price === 'lowCost' && priceMin !== null && priceMin <= LOW_COST_MAX_PRICE);
}

export function matchesFilters(event: EventSummary, filters: EventFilters): boolean {
  return (
    (filters.cityId === null || event.cityId === filters.cityId) &&
    (filters.category === null || getKnownCategory(event) === filters.category) &&
    (filters.price === null || matchesPrice(event, filters.price))
  );
}

export function filterEvents(events: ScheduledEvent[], filters: EventFilters): ScheduledEvent[] {
  return events.filter(({ event }) => matchesFilters(event, filters));
}
