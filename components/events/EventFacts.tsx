import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import { selectNowMs, selectToday } from '@/store/slices/clock';
import { formatPrice, formatSchedule } from '@/utils/eventLabels';
import { isUpcomingOrRunning } from '@/utils/eventSchedule';

interface EventFactsProps {
  event: EventSummary;
  hasTicketLink: boolean;
}

/** When, where and how much. */
export function EventFacts({ event, hasTicketLink }: EventFactsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { addToCalendar, openRoute } = useDeviceActions();
  const schedule = formatSchedule(event, useAppSelector(selectToday), translator);
  const isUpcoming = useAppSelector((state) => isUpcomingOrRunning(event, selectNowMs(state)));
  return (
    <Card>
      <InfoRow
        icon="calendar-clock"
        title={schedule.days}
        subtitle={schedule.hours}
        actionLabel={t('events.detail.calendar')}
        onPress={isUpcoming ? () => addToCalendar(event) : undefined}
      />
      <InfoRow
        icon="map-marker"
        title={event.venueName}
        subtitle={event.address}
        actionLabel={t('events.detail.route')}
        onPress={() => openRoute(event)}
      />
      <InfoRow
        icon="ticket-confirmation"
        title={formatPrice(event, translator)}
        subtitle={hasTicketLink ? t('events.detail.ticketHint') : undefined}
      />
    </Card>
  );
}
