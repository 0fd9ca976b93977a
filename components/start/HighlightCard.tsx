import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EventPicture } from '@/components/events/EventPicture';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useEventLabels } from '@/hooks/useEventLabels';
import type { EventSummary } from '@/store/api/generated';
import type { BerlinDate } from '@/utils/berlinTime';
import { joinParts } from '@/utils/text';

import { EventTouchable } from './EventTouchable';

/** Grows with the text scale, so that the title stays on the dark part of the scrim. */
const MIN_HEIGHT = 184;

interface HighlightCardProps {
  event: EventSummary;
  listDate?: BerlinDate;
}

export const HighlightCard = memo(function HighlightCard({
  event,
  listDate,
}: HighlightCardProps): ReactElement {
  const { time, location, category, price } = useEventLabels(event, listDate);
  const minHeight = MIN_HEIGHT * useWindowDimensions().fontScale;
  return (
    <EventTouchable event={event} details={[time, location, category, price]}>
      <EventPicture
        event={event}
        url={event.imageUrl}
        previewUrl={event.thumbnailUrl}
        coverIconSize={44}
        hasScrim
        style={[styles.picture, { minHeight }]}
      >
        <View style={styles.badges}>
          <Badge label={category} color="onImage" />
          <Badge label={price} color="onImage" />
        </View>
        <View>
          <Text variant="heading" color="onImage" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="onImage" numberOfLines={1}>
            {joinParts([time, location])}
          </Text>
        </View>
      </EventPicture>
    </EventTouchable>
  );
});

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
