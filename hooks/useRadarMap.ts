import { useMemo, useState } from 'react';

import type { EventSummary } from '@/store/api/generated';
import { selectCity } from '@/store/selectors/cities';
import { selectAllMapEvents, selectCityMapEvents } from '@/store/selectors/radar';
import { selectCityId } from '@/store/slices/browse';
import type { Coordinates } from '@/utils/distance';
import { createPin, getViewport, type MapPin, type MapViewport } from '@/utils/mapGeometry';

import { useAppSelector } from './useStore';

interface RadarMap {
  events: EventSummary[];
  pins: MapPin[];
  viewport: MapViewport;
  selectedEvents: EventSummary[];
  selectEvents: (eventIds: string[]) => void;
}

/** Returns what the map shows around `position`, or in the selected city if that is null. */
export function useRadarMap(position: Coordinates | null): RadarMap {
  const events = useAppSelector(position ? selectAllMapEvents : selectCityMapEvents);
  const city = useAppSelector((state) =>
    position ? undefined : selectCity(state, selectCityId(state)),
  );
  const isNearby = position !== null;
  const [selection, setSelection] = useState({ eventIds: [] as string[], isNearby });

  function selectEvents(eventIds: string[]): void {
    setSelection({ eventIds, isNearby });
  }

  // A nearby selection ends with Near me, because its card would then request the event's image.
  const selectedEvents = events.filter(
    (event) => selection.isNearby === isNearby && selection.eventIds.includes(event.id),
  );
  // A selection that a filter has hidden must not reopen when the filter is removed.
  if (selection.eventIds.length > 0 && selectedEvents.length === 0) selectEvents([]);

  return {
    events,
    pins: useMemo(() => events.map(createPin), [events]),
    viewport: useMemo(() => getViewport(position, city), [position, city]),
    selectedEvents,
    selectEvents,
  };
}
