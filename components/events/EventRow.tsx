import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryRow } from '@/components/entries/EntryRow';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useEventLabels } from '@/hooks/useEventLabels';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import type { BerlinDate } from '@/utils/berlinTime';
import { formatDistance } from '@/utils/distance';
import { getKnownCategory } from '@/utils/eventFilters';
import { formatWithdrawal } from '@/utils/eventLabels';
import { joinParts } from '@/utils/text';

import { EventPicture } from './EventPicture';

interface EventRowProps {
  event: EventSummary;
  /** The date that the surrounding list names; without it the row names the event's day. */
  listDate?: BerlinDate;
  distanceMeters?: number;
  /** Shows the category cover, so that no image request reveals which rows are on screen. */
  hidesImage?: boolean;
  /** Leaves out the venue and the city, for a list whose heading names them. */
  hidesVenue?: boolean;
  isPast?: boolean;
}

export const EventRow = memo(function EventRow(props: EventRowProps): ReactElement {
  const { event, listDate, distanceMeters, hidesImage, hidesVenue, isPast } = props;
  const translator = useTranslator();
  const labels = useEventLabels(event, listDate);
  const withdrawal = formatWithdrawal(event, translator);
  // A row that names its day has room for the city or the venue, but not for both.
  const location = listDate ? labels.location : labels.shortLocation;
  const hasDistance = distanceMeters !== undefined;
  const context = joinParts([
    hasDistance && distanceMeters > 0 && formatDistance(distanceMeters, translator),
    !hidesVenue && (hasDistance ? event.venueName : location),
  ]);

  return (
    <EntryRow
      entry={{ itemType: 'event', snapshot: event }}
      thumbnail={
        <EventPicture
          event={event}
          url={hidesImage ? null : event.thumbnailUrl}
          style={styles.picture}
        />
      }
      lead={labels.time}
      context={context}
      title={event.title}
      summary={joinParts([withdrawal ?? labels.category, labels.price])}
      isPast={isPast}
    >
      {withdrawal ? (
        <Badge label={withdrawal} color="danger" />
      ) : (
        <Badge label={labels.category} color={isPast ? 'other' : getKnownCategory(event)} />
      )}
      {event.isFree ? (
        <Badge label={labels.price} color={isPast ? 'other' : 'success'} />
      ) : (
        <Text variant="label" color="secondaryText">
          {labels.price}
        </Text>
      )}
    </EntryRow>
  );
});

const styles = StyleSheet.create({ picture: { flex: 1 } });
