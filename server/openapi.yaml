openapi: 3.0.3
info:
  title: Ringsum API
  version: 1.0.0
  description: Events, news, housing and the members' feed for Bavaria.
paths:
  /auth/login:
    post:
      operationId: logIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/logout:
    post:
      operationId: logOut
      description: Base class of the views that read the session token. By default
        they require one.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/magic:
    post:
      operationId: requestMagicLink
      description: Send a sign-in link in the language of Accept-Language. All addresses
        get one reply.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/magic/redeem:
    post:
      operationId: redeemMagicLink
      description: Sign in. A new address gets 409 `profile_required`, which leaves
        the token valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemMagicLinkRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /cities:
    get:
      operationId: listCities
      description: All cities in display order.
      tags:
      - cities
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /content-changes:
    get:
      operationId: listContentChanges
      description: The current state of entries whose status, time or venue changed,
        oldest change first.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The value from the previous page's `nextPageUrl`.
        schema:
          type: string
      - in: query
        name: sinceDate
        schema:
          type: string
          format: date
        description: A calendar day in Berlin time, inclusive.
        required: true
      tags:
      - content-changes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContentChangeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /crash-reports:
    post:
      operationId: createCrashReport
      tags:
      - crash-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrashReportRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /events:
    get:
      operationId: listEvents
      description: The published events of all cities that overlap one Berlin day,
        by start time.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A calendar day in Berlin time.
        required: true
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /events/{id}:
    get:
      operationId: getEvent
      description: One event, also if it is cancelled or archived.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      description: 200 if the database answers, otherwise 503.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /housing:
    get:
      operationId: listHousing
      description: Active listings that match all given filters.
      parameters:
      - in: query
        name: availableBy
        schema:
          type: string
          format: date
        description: The latest move-in date.
      - in: query
        name: cityId
        schema:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
      - name: cursor
        in: query
        required: false
        description: The value from the previous page's `nextPageUrl`.
        schema:
          type: string
      - in: query
        name: maxRentTotal
        schema:
          type: number
          format: double
          maximum: 100000000
          minimum: 0
          exclusiveMaximum: true
      - in: query
        name: minSizeSqm
        schema:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          exclusiveMaximum: true
      - in: query
        name: publishedAfter
        schema:
          type: string
          format: date-time
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - rent
          - pricePerSqm
          type: string
          default: newest
          minLength: 1
      - in: query
        name: type
        schema:
          enum:
          - flat
          - shared_room
          - temporary
          type: string
          minLength: 1
      tags:
      - housing
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHousingListingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /housing/{id}:
    get:
      operationId: getListing
      description: One listing, also if it is let or expired.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - housing
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HousingListing'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /legal/{slug}:
    get:
      operationId: getLegalPage
      description: A legal page in the given language, or in the other one if it has
        no translation.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - de
          - en
          type: string
          default: de
          minLength: 1
      - in: path
        name: slug
        schema:
          type: string
          enum:
          - imprint
          - privacy
          - terms
        required: true
      tags:
      - legal
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LegalPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: getProfile
      description: Base class of the views that read the session token. By default
        they require one.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateProfile
      description: Base class of the views that read the session token. By default
        they require one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteAccount
      description: Base class of the views that read the session token. By default
        they require one.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/export:
    get:
      operationId: exportAccount
      description: Base class of the views that read the session token. By default
        they require one.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/password:
    put:
      operationId: changePassword
      description: Set the password. Every token is revoked, and the reply carries
        a new one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/posts:
    get:
      operationId: listOwnPosts
      description: The member's posts, hidden and removed ones included, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        description: The value from the previous page's `nextPageUrl`.
        schema:
          type: string
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPostList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media:
    post:
      operationId: uploadPhoto
      description: Store a JPEG or PNG. It is deleted unless a post uses it within
        24 hours.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /news:
    get:
      operationId: listNews
      description: Published articles, newest first. A city's list includes state-wide
        articles.
      parameters:
      - in: query
        name: cityId
        schema:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
      - name: cursor
        in: query
        required: false
        description: The value from the previous page's `nextPageUrl`.
        schema:
          type: string
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNewsArticleList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /news/{id}:
    get:
      operationId: getArticle
      description: One article, also if it is archived.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsArticle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts:
    get:
      operationId: listPosts
      description: Visible posts, newest first.
      parameters:
      - in: query
        name: cityId
        schema:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
      - name: cursor
        in: query
        required: false
        description: The value from the previous page's `nextPageUrl`.
        schema:
          type: string
      tags:
      - posts
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPostList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createPost
      description: Create a post. A repeated Idempotency-Key updates the post that
        it created.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostContentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /posts/{id}:
    get:
      operationId: getPost
      description: Base class of the views that read the session token. By default
        they require one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updatePost
      description: Base class of the views that read the session token. By default
        they require one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPostContentRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deletePost
      description: Base class of the views that read the session token. By default
        they require one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports:
    post:
      operationId: createReport
      description: Report an event, a post or a listing. A repeated report succeeds
        and counts once.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - sessionToken: []
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /search:
    get:
      operationId: searchContent
      description: The best 50 events and 20 articles that contain every word. A series
        appears once.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - concert
          - cinema
          - exhibition
          - fleamarket
          - family
          - nightlife
          - other
          type: string
          minLength: 1
        description: Does not affect topics.
      - in: query
        name: cityId
        schema:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        description: A Berlin day. Ended events are found only if it is before today.
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        description: A Berlin day, inclusive.
      - in: query
        name: query
        schema:
          type: string
          minLength: 2
          maxLength: 80
        required: true
      tags:
      - search
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AccountExport:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        homeCityId:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        emailVerifiedAt:
          type: string
          format: date-time
          nullable: true
        termsAcceptedAt:
          type: string
          format: date-time
          nullable: true
        suspendedAt:
          type: string
          format: date-time
          nullable: true
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/ExportedSession'
        posts:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPost'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPhoto'
        reports:
          type: array
          items:
            $ref: '#/components/schemas/ExportedReport'
      required:
      - createdAt
      - displayName
      - email
      - emailVerifiedAt
      - homeCityId
      - photos
      - posts
      - reports
      - sessions
      - suspendedAt
      - termsAcceptedAt
      - userId
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        retryAt:
          type: string
          format: date-time
          nullable: true
      required:
      - code
      - fields
      - message
      - retryAt
    ArticleStatus:
      enum:
      - published
      - archived
      type: string
    City:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        defaultZoom:
          type: number
          format: double
      required:
      - defaultZoom
      - id
      - lat
      - lon
      - name
    CityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
      required:
      - results
    ContentChange:
      type: object
      properties:
        itemType:
          $ref: '#/components/schemas/ItemType'
        itemId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ContentStatus'
        event:
          allOf:
          - $ref: '#/components/schemas/EventSummary'
          nullable: true
          description: Null for articles and listings.
        changedAt:
          type: string
          format: date-time
      required:
      - changedAt
      - event
      - itemId
      - itemType
      - status
    ContentStatus:
      enum:
      - active
      - archived
      - cancelled
      - expired
      - let
      - published
      type: string
    CrashReportRequest:
      type: object
      properties:
        installId:
          type: string
          format: uuid
        message:
          type: string
          minLength: 1
          maxLength: 2000
        stack:
          type: string
          maxLength: 20000
        appVersion:
          type: string
          maxLength: 40
        platform:
          type: string
          maxLength: 40
      required:
      - installId
      - message
    EnergyCertificate:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/EnergyCertificateType'
        issuedOn:
          type: string
          format: date
          nullable: true
        finalEnergy:
          type: number
          format: double
          nullable: true
          description: In kWh/(m²·a).
        primaryEnergy:
          type: number
          format: double
          nullable: true
          description: In kWh/(m²·a).
        heatingSource:
          type: string
          nullable: true
        constructionYear:
          type: integer
          nullable: true
        energyClass:
          type: string
          nullable: true
          description: From A+ to H.
      required:
      - constructionYear
      - energyClass
      - finalEnergy
      - heatingSource
      - issuedOn
      - primaryEnergy
      - type
    EnergyCertificateType:
      enum:
      - demand
      - consumption
      - none
      - exempt
      type: string
    EventCategory:
      enum:
      - concert
      - cinema
      - exhibition
      - fleamarket
      - family
      - nightlife
      - other
      type: string
    EventDetail:
      type: object
      properties:
        imageUrl:
          type: string
          nullable: true
        thumbnailUrl:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          $ref: '#/components/schemas/EventCategory'
        status:
          $ref: '#/components/schemas/EventStatus'
        cityId:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          nullable: true
          description: Exclusive.
        isAllDay:
          type: boolean
        isLongRunning:
          type: boolean
        seriesId:
          type: string
          format: uuid
          nullable: true
        venueName:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        priceMin:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        isFree:
          type: boolean
        currency:
          type: string
        isHighlight:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        description:
          type: string
          nullable: true
        organiserUrl:
          type: string
          nullable: true
        ticketUrl:
          type: string
          nullable: true
      required:
      - address
      - category
      - cityId
      - currency
      - description
      - endsAt
      - id
      - imageUrl
      - isAllDay
      - isFree
      - isHighlight
      - isLongRunning
      - lat
      - lon
      - organiserUrl
      - priceMin
      - seriesId
      - startsAt
      - status
      - thumbnailUrl
      - ticketUrl
      - title
      - updatedAt
      - venueName
    EventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
      required:
      - results
    EventStatus:
      enum:
      - published
      - cancelled
      - archived
      type: string
    EventSummary:
      type: object
      properties:
        imageUrl:
          type: string
          nullable: true
        thumbnailUrl:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          $ref: '#/components/schemas/EventCategory'
        status:
          $ref: '#/components/schemas/EventStatus'
        cityId:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          nullable: true
          description: Exclusive.
        isAllDay:
          type: boolean
        isLongRunning:
          type: boolean
        seriesId:
          type: string
          format: uuid
          nullable: true
        venueName:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        priceMin:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        isFree:
          type: boolean
        currency:
          type: string
        isHighlight:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - category
      - cityId
      - currency
      - endsAt
      - id
      - imageUrl
      - isAllDay
      - isFree
      - isHighlight
      - isLongRunning
      - lat
      - lon
      - priceMin
      - seriesId
      - startsAt
      - status
      - thumbnailUrl
      - title
      - updatedAt
      - venueName
    ExportedPhoto:
      type: object
      properties:
        postId:
          type: string
          format: uuid
          nullable: true
        url:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - postId
      - url
    ExportedPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cityId:
          type: string
        text:
          type: string
          nullable: true
        status:
          type: string
        reviewReason:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - cityId
      - createdAt
      - editedAt
      - id
      - reviewReason
      - status
      - text
    ExportedReport:
      type: object
      properties:
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        reason:
          type: string
        details:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - details
      - reason
      - targetId
      - targetType
    ExportedSession:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        isFromLink:
          type: boolean
      required:
      - createdAt
      - isFromLink
    FieldError:
      type: object
      properties:
        name:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
      - name
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HousingListing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ListingStatus'
        type:
          $ref: '#/components/schemas/HousingType'
        cityId:
          type: string
        district:
          type: string
        rentBase:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rentExtras:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rentTotal:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        pricePerSqm:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          description: '`rentBase` divided by `sizeSqm`.'
        deposit:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        sizeSqm:
          type: number
          format: double
        rooms:
          type: number
          format: double
        availableFrom:
          type: string
          format: date
        minMonths:
          type: integer
          nullable: true
        maxMonths:
          type: integer
          nullable: true
        providerUrl:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        energyCertificate:
          allOf:
          - $ref: '#/components/schemas/EnergyCertificate'
          nullable: true
        publishedAt:
          type: string
          format: date-time
      required:
      - availableFrom
      - cityId
      - deposit
      - district
      - energyCertificate
      - id
      - maxMonths
      - minMonths
      - photos
      - pricePerSqm
      - providerUrl
      - publishedAt
      - rentBase
      - rentExtras
      - rentTotal
      - rooms
      - sizeSqm
      - status
      - type
    HousingType:
      enum:
      - flat
      - shared_room
      - temporary
      type: string
    ItemType:
      enum:
      - event
      - news
      - housing
      type: string
    Language:
      enum:
      - de
      - en
      type: string
    LegalPage:
      type: object
      properties:
        slug:
          $ref: '#/components/schemas/LegalSlug'
        language:
          $ref: '#/components/schemas/Language'
        title:
          type: string
        body:
          type: string
          description: Plain text. Empty lines separate paragraphs, and `## ` starts
            a heading.
        updatedAt:
          type: string
          format: date-time
      required:
      - body
      - language
      - slug
      - title
      - updatedAt
    LegalSlug:
      enum:
      - imprint
      - privacy
      - terms
      type: string
    LinkSession:
      type: object
      properties:
        token:
          type: string
          readOnly: true
        profile:
          $ref: '#/components/schemas/Profile'
        wasPasswordCleared:
          type: boolean
          readOnly: true
      required:
      - profile
      - token
      - wasPasswordCleared
    ListingStatus:
      enum:
      - active
      - let
      - expired
      type: string
    LogInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    NewsArticle:
      type: object
      properties:
        imageUrl:
          type: string
          nullable: true
        thumbnailUrl:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ArticleStatus'
        title:
          type: string
        teaser:
          type: string
        sourceName:
          type: string
        sourceUrl:
          type: string
        cityId:
          type: string
          nullable: true
          description: Null for state-wide articles.
        publishedAt:
          type: string
          format: date-time
      required:
      - cityId
      - id
      - imageUrl
      - publishedAt
      - sourceName
      - sourceUrl
      - status
      - teaser
      - thumbnailUrl
      - title
    PaginatedContentChangeList:
      type: object
      required:
      - results
      - nextPageUrl
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContentChange'
        nextPageUrl:
          type: string
          nullable: true
    PaginatedHousingListingList:
      type: object
      required:
      - results
      - nextPageUrl
      - totalCount
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HousingListing'
        nextPageUrl:
          type: string
          nullable: true
        totalCount:
          type: integer
    PaginatedNewsArticleList:
      type: object
      required:
      - results
      - nextPageUrl
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewsArticle'
        nextPageUrl:
          type: string
          nullable: true
    PaginatedPostList:
      type: object
      required:
      - results
      - nextPageUrl
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextPageUrl:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          nullable: true
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - newPassword
    PatchedPostContentRequest:
      type: object
      properties:
        cityId:
          type: string
          minLength: 1
        text:
          type: string
          minLength: 1
          maxLength: 1000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
    PatchedProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 40
        homeCityId:
          type: string
          minLength: 1
          nullable: true
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - id
      - thumbnailUrl
      - url
      - width
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Post:
      type: object
      description: A post. Only its author receives one that is hidden or removed,
        with `reviewReason` set.
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/PostAuthor'
        cityId:
          type: string
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        status:
          $ref: '#/components/schemas/PostStatus'
        reviewReason:
          allOf:
          - $ref: '#/components/schemas/ReportReason'
          nullable: true
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - author
      - cityId
      - createdAt
      - editedAt
      - id
      - photos
      - reviewReason
      - status
      - text
    PostAuthor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    PostContentRequest:
      type: object
      properties:
        cityId:
          type: string
          minLength: 1
        text:
          type: string
          minLength: 1
          maxLength: 1000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
      required:
      - cityId
      - text
    PostStatus:
      enum:
      - visible
      - hidden
      - removed
      type: string
    Profile:
      type: object
      description: The signed-in member's own profile.
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        homeCityId:
          type: string
          nullable: true
        email:
          type: string
          format: email
        createdAt:
          type: string
          format: date-time
        hasPassword:
          type: boolean
        requiresCurrentPassword:
          type: boolean
        isSuspended:
          type: boolean
      required:
      - createdAt
      - displayName
      - email
      - hasPassword
      - homeCityId
      - isSuspended
      - requiresCurrentPassword
      - userId
    RedeemMagicLinkRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
        displayName:
          type: string
          minLength: 2
          maxLength: 40
        acceptsTerms:
          type: boolean
      required:
      - token
    ReportReason:
      enum:
      - incorrect
      - outdated
      - spam
      - scam
      - offensive
      - illegal
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
        installId:
          type: string
          format: uuid
          description: Required without a session token, and refused with one.
      required:
      - reason
      - targetId
      - targetType
    ReportTargetType:
      enum:
      - event
      - post
      - housing
      type: string
    SearchResults:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
        topics:
          type: array
          items:
            $ref: '#/components/schemas/NewsArticle'
        correctedQuery:
          type: string
          nullable: true
          description: The spelling correction of `query` that the results match.
      required:
      - correctedQuery
      - events
      - topics
    Session:
      type: object
      properties:
        token:
          type: string
          readOnly: true
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - profile
      - token
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        displayName:
          type: string
          minLength: 2
          maxLength: 40
        acceptsTerms:
          type: boolean
      required:
      - acceptsTerms
      - displayName
      - email
      - password
    LiveMessage:
      description: A JSON text frame that the server sends on the WebSocket /live.
      oneOf:
      - type: object
        properties:
          type:
            enum:
            - postCreated
            type: string
          id:
            type: string
          cityId:
            type: string
          authorId:
            type: string
        required:
        - authorId
        - cityId
        - id
        - type
      - type: object
        properties:
          type:
            enum:
            - postRemoved
            type: string
          ids:
            type: array
            items:
              type: string
        required:
        - ids
        - type
      - type: object
        properties:
          type:
            enum:
            - eventChanged
            type: string
          ids:
            type: array
            items:
              type: string
            nullable: true
        required:
        - ids
        - type
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
