import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { categoryIcons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useEventLabels } from '@/hooks/useEventLabels';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { getKnownCategory } from '@/utils/eventFilters';
import { formatLiveStatus } from '@/utils/eventLabels';

import { EventTouchable } from './EventTouchable';

export const QuickIdeaCard = memo(function QuickIdeaCard({
  event,
}: {
  event: EventSummary;
}): ReactElement {
  const { time, location, price } = useEventLabels(event);
  const status = formatLiveStatus(event, useAppSelector(selectNowMs), useTranslator()) ?? time;
  const category = getKnownCategory(event);
  return (
    <Card fillsHeight>
      <EventTouchable event={event} details={[status, location, price]} style={styles.body}>
        <IconTile icon={categoryIcons[category]} color={category} />
        <View style={styles.texts}>
          <Text variant="label" color="success" numberOfLines={1}>
            {status}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {location}
          </Text>
        </View>
      </EventTouchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
