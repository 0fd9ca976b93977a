import { NEARBY_RADIUS_METERS } from '@/constants/radar';
import type { EventSummary } from '@/store/api/generated';

import { type Coordinates, getDistanceMeters } from './distance';

/** Returns the events within the nearby radius, nearest first. Ties keep their order. */
export function findNearbyEvents(events: EventSummary[], position: Coordinates): EventSummary[] {
  return events
    .map((event) => ({ event, distanceMeters: getDistanceMeters(position, event) }))
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ event }) => event);
}
