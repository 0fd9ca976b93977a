// Generated from server/openapi.yaml by "npm run generate:api". Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.logInRequest,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestMagicLink: build.mutation<RequestMagicLinkApiResponse, RequestMagicLinkApiArg>({
      query: (queryArg) => ({
        url: `/auth/magic`,
        method: 'POST',
        body: queryArg.magicLinkRequest,
      }),
    }),
    redeemMagicLink: build.mutation<RedeemMagicLinkApiResponse, RedeemMagicLinkApiArg>({
      query: (queryArg) => ({
        url: `/auth/magic/redeem`,
        method: 'POST',
        body: queryArg.redeemMagicLinkRequest,
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.signUpRequest,
      }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    createCrashReport: build.mutation<CreateCrashReportApiResponse, CreateCrashReportApiArg>({
      query: (queryArg) => ({
        url: `/crash-reports`,
        method: 'POST',
        body: queryArg.crashReportRequest,
      }),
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
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.patchedProfileUpdateRequest,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChangeRequest,
      }),
    }),
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: (queryArg) => ({
        url: `/news/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: (queryArg) => ({
        url: `/posts`,
        method: 'POST',
        body: queryArg.postContentRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updatePost: build.mutation<UpdatePostApiResponse, UpdatePostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.patchedPostContentRequest,
      }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportRequest,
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
export type LogInApiResponse = /** status 200  */ SessionRead;
export type LogInApiArg = {
  logInRequest: LogInRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestMagicLinkApiResponse = unknown;
export type RequestMagicLinkApiArg = {
  magicLinkRequest: MagicLinkRequest;
};
export type RedeemMagicLinkApiResponse = /** status 200  */ LinkSessionRead;
export type RedeemMagicLinkApiArg = {
  redeemMagicLinkRequest: RedeemMagicLinkRequest;
};
export type SignUpApiResponse = /** status 201  */ SessionRead;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type ListCitiesApiResponse = /** status 200  */ CityList;
export type ListCitiesApiArg = void;
export type ListContentChangesApiResponse = /** status 200  */ PaginatedContentChangeList;
export type ListContentChangesApiArg = {
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
  /** A calendar day in Berlin time, inclusive. */
  sinceDate: string;
};
export type CreateCrashReportApiResponse = unknown;
export type CreateCrashReportApiArg = {
  crashReportRequest: CrashReportRequest;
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
  publishedAfter?: string;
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
export type GetProfileApiResponse = /** status 200  */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ Profile;
export type UpdateProfileApiArg = {
  patchedProfileUpdateRequest: PatchedProfileUpdateRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ExportAccountApiResponse = /** status 200  */ AccountExportRead;
export type ExportAccountApiArg = void;
export type ChangePasswordApiResponse = /** status 200  */ SessionRead;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type ListOwnPostsApiResponse = /** status 200  */ PaginatedPostList;
export type ListOwnPostsApiArg = {
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
};
export type UploadPhotoApiResponse = /** status 201  */ Photo;
export type UploadPhotoApiArg = {
  photoUploadRequest: PhotoUploadRequest;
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
export type ListPostsApiResponse = /** status 200  */ PaginatedPostList;
export type ListPostsApiArg = {
  cityId?: string;
  /** The value from the previous page's `nextPageUrl`. */
  cursor?: string;
};
export type CreatePostApiResponse = /** status 201  */ Post;
export type CreatePostApiArg = {
  'Idempotency-Key'?: string;
  postContentRequest: PostContentRequest;
};
export type GetPostApiResponse = /** status 200  */ Post;
export type GetPostApiArg = {
  id: string;
};
export type UpdatePostApiResponse = /** status 200  */ Post;
export type UpdatePostApiArg = {
  id: string;
  patchedPostContentRequest: PatchedPostContentRequest;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportRequest: ReportRequest;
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
export type Profile = {
  userId: string;
  displayName: string;
  homeCityId: string | null;
  email: string;
  createdAt: string;
  hasPassword: boolean;
  requiresCurrentPassword: boolean;
  isSuspended: boolean;
};
export type Session = {
  profile: Profile;
};
export type SessionRead = {
  token: string;
  profile: Profile;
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
export type LogInRequest = {
  email: string;
  password: string;
};
export type MagicLinkRequest = {
  email: string;
};
export type LinkSession = {
  profile: Profile;
};
export type LinkSessionRead = {
  token: string;
  profile: Profile;
  wasPasswordCleared: boolean;
};
export type RedeemMagicLinkRequest = {
  token: string;
  displayName?: string;
  acceptsTerms?: boolean;
};
export type SignUpRequest = {
  email: string;
  password: string;
  displayName: string;
  acceptsTerms: boolean;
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
export type CrashReportRequest = {
  installId: string;
  message: string;
  stack?: string;
  appVersion?: string;
  platform?: string;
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
  /** `rentBase` divided by `sizeSqm`. */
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
export type PatchedProfileUpdateRequest = {
  displayName?: string;
  homeCityId?: string | null;
};
export type ExportedSession = {
  createdAt: string;
  isFromLink: boolean;
};
export type ExportedPost = {
  id: string;
  cityId: string;
  text: string | null;
  status: string;
  reviewReason: string | null;
  createdAt: string;
  editedAt: string | null;
};
export type ExportedPhoto = {
  postId: string | null;
  createdAt: string;
};
export type ExportedPhotoRead = {
  postId: string | null;
  url: string;
  createdAt: string;
};
export type ExportedReport = {
  targetType: string;
  targetId: string;
  reason: string;
  details: string | null;
  createdAt: string;
};
export type AccountExport = {
  userId: string;
  email: string;
  displayName: string;
  homeCityId: string | null;
  createdAt: string;
  emailVerifiedAt: string | null;
  termsAcceptedAt: string | null;
  suspendedAt: string | null;
  sessions: ExportedSession[];
  posts: ExportedPost[];
  photos: ExportedPhoto[];
  reports: ExportedReport[];
};
export type AccountExportRead = {
  userId: string;
  email: string;
  displayName: string;
  homeCityId: string | null;
  createdAt: string;
  emailVerifiedAt: string | null;
  termsAcceptedAt: string | null;
  suspendedAt: string | null;
  sessions: ExportedSession[];
  posts: ExportedPost[];
  photos: ExportedPhotoRead[];
  reports: ExportedReport[];
};
export type PasswordChangeRequest = {
  currentPassword?: string | null;
  newPassword: string;
};
export type PostAuthor = {
  id: string;
  displayName: string;
};
export type PostStatus = 'visible' | 'hidden' | 'removed';
export type ReportReason =
  'incorrect' | 'outdated' | 'spam' | 'scam' | 'offensive' | 'illegal' | 'other';
export type Post = {
  id: string;
  author: PostAuthor;
  cityId: string;
  text: string;
  photos: Photo[];
  status: PostStatus;
  reviewReason: ReportReason | null;
  createdAt: string;
  editedAt: string | null;
};
export type PaginatedPostList = {
  results: Post[];
  nextPageUrl: string | null;
};
export type PhotoUploadRequest = {
  file: Blob;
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
export type PostContentRequest = {
  cityId: string;
  text: string;
  photoIds?: string[];
};
export type PatchedPostContentRequest = {
  cityId?: string;
  text?: string;
  photoIds?: string[];
};
export type ReportTargetType = 'event' | 'post' | 'housing';
export type ReportRequest = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: string;
  /** Required without a session token, and refused with one. */
  installId?: string;
};
export type SearchResults = {
  events: EventSummary[];
  topics: NewsArticle[];
  /** The spelling correction of `query` that the results match. */
  correctedQuery: string | null;
};
