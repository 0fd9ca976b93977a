import type { EventSummary, NewsArticle, SearchResults } from '@/store/api/generated';

const COLLAPSED_EVENT_COUNT = 4;

export type SearchListItem = { key: string } & (
  | { type: 'header'; group: 'events' | 'topics'; count: number }
  | { type: 'event'; event: EventSummary }
  | { type: 'showAllEvents'; count: number }
  | { type: 'topic'; article: NewsArticle }
);

/** Until `isExpanded`, a long list of events is cut short so that it does not bury the topics. */
export function buildSearchListItems(
  { events, topics }: SearchResults,
  isExpanded: boolean,
): SearchListItem[] {
  const isCollapsed = !isExpanded && topics.length > 0 && events.length > COLLAPSED_EVENT_COUNT + 1;
  const items: SearchListItem[] = [];
  if (events.length > 0) {
    items.push({ key: 'events', type: 'header', group: 'events', count: events.length });
  }
  for (const event of isCollapsed ? events.slice(0, COLLAPSED_EVENT_COUNT) : events) {
    items.push({ key: `event:${event.id}`, type: 'event', event });
  }
  if (isCollapsed) items.push({ key: 'showAll', type: 'showAllEvents', count: events.length });
  if (topics.length > 0) {
    items.push({ key: 'topics', type: 'header', group: 'topics', count: topics.length });
  }
  for (const article of topics) items.push({ key: `topic:${article.id}`, type: 'topic', article });
  return items;
}
