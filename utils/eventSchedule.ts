import {
  MAX_CONTINUOUS_DURATION_MS,
  OPEN_ENDED_LISTING_MS,
  QUICK_IDEA_LOOKAHEAD_MS,
  QUICK_IDEA_MIN_REMAINING_MS,
} from '@/constants/limits';
import type { EventSummary } from '@/store/api/generated';

import { type BerlinDate, getBerlinDate } from './berlinTime';
import type { DayWindow } from './dayWindows';

/** An event with its instants parsed once, so that list code compares numbers. */
export interface ScheduledEvent {
  event: EventSummary;
  startMs: number;
  endMs: number | null;
}

export function scheduleEvent(event: EventSummary): ScheduledEvent {
  const endMs = event.endsAt === null ? null : Date.parse(event.endsAt);
  return { event, startMs: Date.parse(event.startsAt), endMs };
}

/** Merges consecutive day lists in start order; an event that spans days appears once. */
export function mergeDayLists(dayLists: ScheduledEvent[][]): ScheduledEvent[] {
  const eventsById = new Map<string, ScheduledEvent>();
  for (const dayList of dayLists) {
    for (const scheduled of dayList) eventsById.set(scheduled.event.id, scheduled);
  }
  return [...eventsById.values()].sort((first, second) => first.startMs - second.startMs);
}

export function hasEnded({ startMs, endMs }: ScheduledEvent, nowMs: number): boolean {
  return (endMs ?? startMs + OPEN_ENDED_LISTING_MS) <= nowMs;
}

/** An event without an end never counts as running. */
export function isRunning({ startMs, endMs }: ScheduledEvent, nowMs: number): boolean {
  return endMs !== null && startMs <= nowMs && nowMs < endMs;
}

/** True if `event` is neither withdrawn nor over. */
export function isUpcomingOrRunning(event: EventSummary, nowMs: number): boolean {
  return event.status === 'published' && !hasEnded(scheduleEvent(event), nowMs);
}

/** The end is exclusive, so an event that ends at midnight has its last day before it. */
export function getLastDate({ startMs, endMs }: ScheduledEvent): BerlinDate {
  return getBerlinDate(endMs === null ? startMs : endMs - 1);
}

/** An event without an end belongs to the window of its start. */
export function isInWindow({ startMs, endMs }: ScheduledEvent, window: DayWindow): boolean {
  if (startMs >= window.endMs) return false;
  return endMs === null ? startMs >= window.startMs : endMs > window.startMs;
}

/** True for one entry that spans days or months, whose daily opening hours are unknown. */
export function lacksOpeningHours({ startMs, endMs }: ScheduledEvent): boolean {
  return endMs !== null && endMs - startMs > MAX_CONTINUOUS_DURATION_MS;
}

function isQuickIdea({ event, startMs, endMs }: ScheduledEvent, nowMs: number): boolean {
  // The midnight start of an all-day event is not an opening time.
  if (startMs >= nowMs) return !event.isAllDay && startMs - nowMs <= QUICK_IDEA_LOOKAHEAD_MS;
  return endMs !== null && endMs - nowMs > QUICK_IDEA_MIN_REMAINING_MS;
}

function getQuickIdeaRank({ event, startMs }: ScheduledEvent, nowMs: number): number {
  if (event.isLongRunning) return 3;
  if (event.isAllDay) return 2;
  return startMs < nowMs ? 1 : 0;
}

/** Returns upcoming events first, then running, all-day and long-running ones. */
export function findQuickIdeas(events: ScheduledEvent[], nowMs: number): ScheduledEvent[] {
  return events
    .filter((scheduled) => isQuickIdea(scheduled, nowMs))
    .sort((first, second) => getQuickIdeaRank(first, nowMs) - getQuickIdeaRank(second, nowMs));
}
