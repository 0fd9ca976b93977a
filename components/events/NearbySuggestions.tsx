import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import type { EventSummary } from '@/store/api/generated';
import { selectEventsOfDates } from '@/store/selectors/events';
import { selectNowMs } from '@/store/slices/clock';
import { getBerlinDate } from '@/utils/berlinTime';
import { hasEnded, scheduleEvent } from '@/utils/eventSchedule';
import { findSuggestions } from '@/utils/suggestions';

import { EventRow } from './EventRow';

/** Events close to `event` on its day, from the list that is already on the phone. */
export function NearbySuggestions({ event }: { event: EventSummary }): ReactElement | null {
  const { t } = useTranslator();
  const nowMs = useAppSelector(selectNowMs);
  const scheduled = scheduleEvent(event);
  const date = getBerlinDate(Math.max(scheduled.startMs, nowMs));
  const dayEvents = useAppSelector((state) => selectEventsOfDates(state, [date]));
  const suggestions = hasEnded(scheduled, nowMs)
    ? []
    : findSuggestions(event, dayEvents, date, nowMs);
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('events.detail.nearby')}
        hint={t('events.detail.nearbyHint')}
        hasGapBelow={false}
      />
      {suggestions.map((suggestion) => (
        <EventRow key={suggestion.event.id} {...suggestion} listDate={date} />
      ))}
    </>
  );
}
