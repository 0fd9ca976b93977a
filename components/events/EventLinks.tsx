import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import { selectNowMs } from '@/store/slices/clock';
import { isUpcomingOrRunning } from '@/utils/eventSchedule';

interface EventLinksProps {
  event: EventSummary;
  organiserUrl: string | null;
}

export function EventLinks({ event, organiserUrl }: EventLinksProps): ReactElement | null {
  const { t } = useTranslator();
  const { openLink, shareCalendarFile } = useDeviceActions();
  const isUpcoming = useAppSelector((state) => isUpcomingOrRunning(event, selectNowMs(state)));
  if (!isUpcoming && organiserUrl === null) return null;
  return (
    <Card>
      {organiserUrl !== null && (
        <InfoRow
          icon="web"
          title={t('events.detail.organiser')}
          subtitle={new URL(organiserUrl).hostname}
          onPress={() => openLink(organiserUrl)}
        />
      )}
      {isUpcoming && (
        <InfoRow
          icon="calendar-export"
          title={t('events.detail.shareCalendarFile')}
          subtitle={t('events.detail.calendarFileHint')}
          onPress={() => shareCalendarFile(event)}
        />
      )}
    </Card>
  );
}
