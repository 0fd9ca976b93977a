import type { ReactElement } from 'react';

import { EventRow } from '@/components/events/EventRow';
import { useAppSelector } from '@/hooks/useStore';
import type { EventSummary } from '@/store/api/generated';
import { selectListDate } from '@/store/selectors/events';
import { type Coordinates, getDistanceMeters } from '@/utils/distance';

interface MapEventRowProps {
  event: EventSummary;
  position: Coordinates | null;
  hidesVenue?: boolean;
}

/** With `position` it shows the distance and no image, whose request would reveal the position. */
export function MapEventRow({ event, position, hidesVenue }: MapEventRowProps): ReactElement {
  const listDate = useAppSelector(selectListDate);
  return (
    <EventRow
      event={event}
      listDate={listDate}
      distanceMeters={position ? getDistanceMeters(position, event) : undefined}
      hidesVenue={hidesVenue}
      hidesImage={position !== null}
    />
  );
}
