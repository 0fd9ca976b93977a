import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventPicture } from '@/components/events/EventPicture';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEventLabels } from '@/hooks/useEventLabels';
import type { EventSummary } from '@/store/api/generated';
import type { BerlinDate } from '@/utils/berlinTime';
import { joinParts } from '@/utils/text';

import { EventTouchable } from './EventTouchable';

interface FreeEventCardProps {
  event: EventSummary;
  listDate?: BerlinDate;
}

export const FreeEventCard = memo(function FreeEventCard({
  event,
  listDate,
}: FreeEventCardProps): ReactElement {
  const { time, location, shortLocation, price } = useEventLabels(event, listDate);
  return (
    <Card fillsHeight>
      <EventTouchable event={event} details={[time, location, price]}>
        <EventPicture event={event} url={event.thumbnailUrl} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="captionStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {joinParts([time, shortLocation])}
          </Text>
        </View>
      </EventTouchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});
