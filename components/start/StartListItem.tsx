import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { toggleLongRunning } from '@/store/slices/browse';
import { formatDate } from '@/utils/dateFormat';
import type { EventListItem } from '@/utils/eventListItems';

export function StartListItem({ item }: { item: EventListItem }): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;

  switch (item.type) {
    case 'event':
      return <EventRow event={item.event} listDate={item.date} />;
    case 'dayHeader':
      return (
        <Text
          variant="strong"
          color="secondaryText"
          accessibilityRole="header"
          style={styles.dayHeader}
        >
          {formatDate(item.date, 'long', translator)}
        </Text>
      );
    case 'longRunningToggle':
      return (
        <Card>
          <InfoRow
            icon="calendar-range"
            color="exhibition"
            title={t('events.start.longRunning', { count: item.eventCount })}
            subtitle={t('events.start.longRunningHint')}
            actionLabel={t(item.isExpanded ? 'events.start.collapse' : 'events.start.expand')}
            onPress={() => dispatch(toggleLongRunning(item.date))}
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({ dayHeader: { paddingTop: spacing.xs } });
