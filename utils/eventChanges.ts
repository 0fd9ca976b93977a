import type { EventSummary } from '@/store/api/generated';

import { scheduleEvent } from './eventSchedule';

export type EventChange = 'cancelled' | 'archived' | 'reinstated' | 'rescheduled' | 'relocated';

/** Returns the difference between two versions of an event that matters to someone going. */
export function detectEventChange(before: EventSummary, after: EventSummary): EventChange | null {
  if (after.status !== 'published') return after.status === before.status ? null : after.status;
  if (before.status !== 'published') return 'reinstated';
  const [oldTimes, newTimes] = [scheduleEvent(before), scheduleEvent(after)];
  if (oldTimes.startMs !== newTimes.startMs || oldTimes.endMs !== newTimes.endMs)
    return 'rescheduled';
  return before.venueName !== after.venueName || before.address !== after.address
    ? 'relocated'
    : null;
}
