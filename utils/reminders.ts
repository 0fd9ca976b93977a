import { MAX_REMINDER_COUNT, REMINDER_LEAD_MS } from '@/constants/limits';
import type { EventSummary } from '@/store/api/generated';

import { getBerlinDate, getBerlinInstant } from './berlinTime';
import { formatHours } from './eventLabels';
import { type ScheduledEvent, scheduleEvent } from './eventSchedule';
import { joinParts } from './text';
import type { Translator } from './translation';

const ALL_DAY_REMINDER_TIME = '09:00';

export interface Reminder {
  eventId: string;
  title: string;
  body: string;
  triggerMs: number;
}

function getTriggerMs({ event, startMs }: ScheduledEvent): number {
  return event.isAllDay
    ? getBerlinInstant(getBerlinDate(startMs), ALL_DAY_REMINDER_TIME)
    : startMs - REMINDER_LEAD_MS;
}

/** Returns the next reminders of those `events` that take place, soonest first. */
export function planReminders(
  events: EventSummary[],
  nowMs: number,
  translator: Translator,
): Reminder[] {
  return events
    .filter((event) => event.status === 'published')
    .map(scheduleEvent)
    .map((scheduled) => ({ scheduled, triggerMs: getTriggerMs(scheduled) }))
    .filter(({ triggerMs }) => triggerMs > nowMs)
    .sort((first, second) => first.triggerMs - second.triggerMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ scheduled, triggerMs }) => ({
      eventId: scheduled.event.id,
      title: scheduled.event.title,
      body: joinParts([formatHours(scheduled, translator), scheduled.event.venueName]),
      triggerMs,
    }));
}
