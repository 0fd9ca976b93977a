import type { EventDetail, EventSummary, HousingListing, NewsArticle } from '@/store/api/generated';

interface SnapshotByType {
  event: EventSummary | EventDetail;
  news: NewsArticle;
  housing: HousingListing;
}

export type EntryType = keyof SnapshotByType;
export type Snapshot<Type extends EntryType> = SnapshotByType[Type];

/** An event, article or listing: the content that users open, save and share. */
export type Entry = {
  [Type in EntryType]: { itemType: Type; snapshot: Snapshot<Type> };
}[EntryType];

export function getEntryKey(itemType: EntryType, itemId: string): string {
  return `${itemType}:${itemId}`;
}

export function isEventDetail(event: EventSummary | EventDetail): event is EventDetail {
  return 'description' in event;
}

const SHARE_PATHS: Record<EntryType, string> = {
  event: 'events',
  news: 'news',
  housing: 'housing',
};
const ROUTE_NAMES = { event: 'event', news: 'article', housing: 'listing' } as const;

const SHARE_PATH_PATTERN = /\/share\/([a-z]+)\/([\w-]+)/;

/** Returns the app route for the URL of a share page, and any other `url` unchanged. */
export function resolveShareUrl(url: string): string {
  const [, sharePath, itemId] = SHARE_PATH_PATTERN.exec(url) ?? [];
  const itemType = (Object.keys(SHARE_PATHS) as EntryType[]).find(
    (type) => SHARE_PATHS[type] === sharePath,
  );
  return itemType && itemId ? getEntryRoute(itemType, itemId) : url;
}

export function buildShareUrl({ itemType, snapshot }: Entry, apiUrl: string): string {
  return `${apiUrl}/share/${SHARE_PATHS[itemType]}/${snapshot.id}`;
}

export type EntryRoute = `/${(typeof ROUTE_NAMES)[EntryType]}/${string}`;

export function getEntryRoute(itemType: EntryType, itemId: string): EntryRoute {
  return `/${ROUTE_NAMES[itemType]}/${itemId}`;
}
