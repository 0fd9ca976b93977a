// Generated from server/openapi.yaml by "npm run generate:api". Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
      query: (queryArg) => ({
        url: `/events`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getListing: build.query<GetListingApiResponse, GetListingApiArg>({
      query: (queryArg) => ({
        url: `/housing/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getLegalPage: build.query<GetLegalPageApiResponse, GetLegalPageApiArg>({
      query: (queryArg) => ({
        url: `/legal/${encodeURIComponent(String(queryArg.slug))}`,
        params: {
          language: queryArg.language,
        },
      }),
    }),
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: (queryArg) => ({
        url: `/news/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    searchContent: build.query<SearchContentApiResponse, SearchContentApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          category: queryArg.category,
          cityId: queryArg.cityId,
          dateFrom: queryArg.dateFrom,
          dateTo: queryArg.dateTo,
          query: queryArg.query,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListCitiesApiResponse = /** status 200  */ CityList;
export type ListCitiesApiArg = void;
export type ListContentChangesApiResponse = /** status 200  */ PaginatedContentChangeList;
export type ListContentChangesApiArg = {
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
  /** A calendar day in Berlin time, inclusive. */
  sinceDate: string;
};
export type ListEventsApiResponse = /** status 200  */ EventList;
export type ListEventsApiArg = {
  /** A calendar day in Berlin time. */
  date: string;
};
export type GetEventApiResponse = /** status 200  */ EventDetail;
export type GetEventApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type ListHousingApiResponse = /** status 200  */ PaginatedHousingListingList;
export type ListHousingApiArg = {
  /** The latest move-in date. */
  availableBy?: string;
  cityId?: string;
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
  maxRentTotal?: number;
  minSizeSqm?: number;
  sort?: 'newest' | 'rent' | 'pricePerSqm';
  type?: 'flat' | 'shared_room' | 'temporary';
};
export type GetListingApiResponse = /** status 200  */ HousingListing;
export type GetListingApiArg = {
  id: string;
};
export type GetLegalPageApiResponse = /** status 200  */ LegalPage;
export type GetLegalPageApiArg = {
  language?: 'de' | 'en';
  slug: 'imprint' | 'privacy' | 'terms';
};
export type ListNewsApiResponse = /** status 200  */ PaginatedNewsArticleList;
export type ListNewsApiArg = {
  cityId?: string;
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
};
export type GetArticleApiResponse = /** status 200  */ NewsArticle;
export type GetArticleApiArg = {
  id: string;
};
export type SearchContentApiResponse = /** status 200  */ SearchResults;
export type SearchContentApiArg = {
  /** Does not affect topics. */
  category?: 'concert' | 'cinema' | 'exhibition' | 'fleamarket' | 'family' | 'nightlife' | 'other';
  cityId?: string;
  /** A Berlin day. Ended events are found only if it is before today. */
  dateFrom?: string;
  /** A Berlin day, inclusive. */
  dateTo?: string;
  query: string;
};
export type City = {
  id: string;
  name: string;
  lat: number;
  lon: number;
  defaultZoom: number;
};
export type CityList = {
  results: City[];
};
export type FieldError = {
  name: string;
  code: string;
  message: string;
};
export type ApiError = {
  code: string;
  message: string;
  fields: FieldError[];
  retryAt: string | null;
};
export type ItemType = 'event' | 'news' | 'housing';
export type ContentStatus = 'active' | 'archived' | 'cancelled' | 'expired' | 'let' | 'published';
export type EventCategory =
  'concert' | 'cinema' | 'exhibition' | 'fleamarket' | 'family' | 'nightlife' | 'other';
export type EventStatus = 'published' | 'cancelled' | 'archived';
export type EventSummary = {
  imageUrl: string | null;
  thumbnailUrl: string | null;
  id: string;
  title: string;
  category: EventCategory;
  status: EventStatus;
  cityId: string;
  startsAt: string;
  /** Exclusive. */
  endsAt: string | null;
  isAllDay: boolean;
  isLongRunning: boolean;
  seriesId: string | null;
  venueName: string;
  address: string;
  lat: number;
  lon: number;
  priceMin: number | null;
  isFree: boolean;
  currency: string;
  isHighlight: boolean;
  updatedAt: string;
};
export type ContentChange = {
  itemType: ItemType;
  itemId: string;
  status: ContentStatus;
  /** Null for articles and listings. */
  event: EventSummary | null;
  changedAt: string;
};
export type PaginatedContentChangeList = {
  results: ContentChange[];
  nextPageUrl: string | null;
};
export type EventList = {
  results: EventSummary[];
};
export type EventDetail = {
  imageUrl: string | null;
  thumbnailUrl: string | null;
  id: string;
  title: string;
  category: EventCategory;
  status: EventStatus;
  cityId: string;
  startsAt: string;
  /** Exclusive. */
  endsAt: string | null;
  isAllDay: boolean;
  isLongRunning: boolean;
  seriesId: string | null;
  venueName: string;
  address: string;
  lat: number;
  lon: number;
  priceMin: number | null;
  isFree: boolean;
  currency: string;
  isHighlight: boolean;
  updatedAt: string;
  description: string | null;
  organiserUrl: string | null;
  ticketUrl: string | null;
};
export type Health = {
  status: string;
};
export type ListingStatus = 'active' | 'let' | 'expired';
export type HousingType = 'flat' | 'shared_room' | 'temporary';
export type Photo = {
  id: string;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
};
export type EnergyCertificateType = 'demand' | 'consumption' | 'none' | 'exempt';
export type EnergyCertificate = {
  type: EnergyCertificateType;
  issuedOn: string | null;
  /** In kWh/(m²·a). */
  finalEnergy: number | null;
  /** In kWh/(m²·a). */
  primaryEnergy: number | null;
  heatingSource: string | null;
  constructionYear: number | null;
  /** From A+ to H. */
  energyClass: string | null;
};
export type HousingListing = {
  id: string;
  status: ListingStatus;
  type: HousingType;
  cityId: string;
  district: string;
  rentBase: number;
  rentExtras: number;
  rentTotal: number;
  /** `rentTotal` divided by `sizeSqm`. */
  pricePerSqm: number;
  deposit: number | null;
  sizeSqm: number;
  rooms: number;
  availableFrom: string;
  minMonths: number | null;
  maxMonths: number | null;
  providerUrl: string;
  photos: Photo[];
  energyCertificate: EnergyCertificate | null;
  publishedAt: string;
};
export type PaginatedHousingListingList = {
  results: HousingListing[];
  nextPageUrl: string | null;
  totalCount: number;
};
export type LegalSlug = 'imprint' | 'privacy' | 'terms';
export type Language = 'de' | 'en';
export type LegalPage = {
  slug: LegalSlug;
  language: Language;
  title: string;
  /** Plain text. Empty lines separate paragraphs, and `## ` starts a heading. */
  body: string;
  updatedAt: string;
};
export type ArticleStatus = 'published' | 'archived';
export type NewsArticle = {
  imageUrl: string | null;
  thumbnailUrl: string | null;
  id: string;
  status: ArticleStatus;
  title: string;
  teaser: string;
  sourceName: string;
  sourceUrl: string;
  /** Null for state-wide articles. */
  cityId: string | null;
  publishedAt: string;
};
export type PaginatedNewsArticleList = {
  results: NewsArticle[];
  nextPageUrl: string | null;
};
export type SearchResults = {
  events: EventSummary[];
  topics: NewsArticle[];
  /** The query that was used instead, if `query` had no match. */
  correctedQuery: string | null;
};
