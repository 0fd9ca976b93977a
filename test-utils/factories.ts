import type {
  City,
  EventDetail,
  EventSummary,
  HousingListing,
  NewsArticle,
} from '@/store/api/generated';

/** Wednesday, 17:30 in Berlin: the clock of every component test that sets no other. */
export const NOW = '2027-05-12T17:30:00+02:00';

export const CITIES: City[] = [
  { id: 'muenchen', name: 'München', lat: 48.137, lon: 11.575, defaultZoom: 12 },
  { id: 'nuernberg', name: 'Nürnberg', lat: 49.452, lon: 11.077, defaultZoom: 12 },
];

let lastId = 0;

export function createId(prefix: string) {
  lastId += 1;
  return `${prefix}-${lastId}`;
}

/** Starts at 21:00 on the day of `NOW`, too late to be a quick idea, and has no end. */
export function buildEvent(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    id: createId('event'),
    title: 'Jazznacht am Fluss',
    category: 'concert',
    status: 'published',
    cityId: 'muenchen',
    startsAt: '2027-05-12T21:00:00+02:00',
    endsAt: null,
    isAllDay: false,
    isLongRunning: false,
    seriesId: null,
    venueName: 'Isarbühne',
    address: 'Uferweg 12, München',
    lat: 48.137,
    lon: 11.575,
    priceMin: 18,
    isFree: false,
    currency: 'EUR',
    isHighlight: false,
    imageUrl: null,
    thumbnailUrl: null,
    description: 'Drei junge Bands spielen unter freiem Himmel.',
    organiserUrl: null,
    ticketUrl: null,
    updatedAt: '2027-05-01T12:00:00+02:00',
    ...overrides,
  };
}

export function toEventSummary({
  description,
  organiserUrl,
  ticketUrl,
  ...summary
}: EventDetail): EventSummary {
  return summary;
}

export function buildArticle(overrides: Partial<NewsArticle> = {}): NewsArticle {
  return {
    id: createId('article'),
    status: 'published',
    title: 'Nachtlinien fahren öfter',
    teaser: 'Am Wochenende wird der Takt verdoppelt.',
    sourceName: 'Stadtbote',
    sourceUrl: 'https://example.org/nachtlinien',
    cityId: 'muenchen',
    publishedAt: '2027-05-12T16:50:00+02:00',
    imageUrl: null,
    thumbnailUrl: null,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<HousingListing> = {}): HousingListing {
  return {
    id: createId('listing'),
    status: 'active',
    type: 'flat',
    cityId: 'muenchen',
    district: 'Sendling',
    rentBase: 940,
    rentExtras: 200,
    rentTotal: 1140,
    pricePerSqm: 19.58,
    deposit: 2820,
    sizeSqm: 48,
    rooms: 2,
    availableFrom: '2027-07-01',
    minMonths: null,
    maxMonths: null,
    providerUrl: 'https://example.org/sendling',
    photos: [],
    energyCertificate: null,
    publishedAt: '2027-05-10T09:00:00+02:00',
    ...overrides,
  };
}
