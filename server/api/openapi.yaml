# Code generated from base.yaml and resources/*.yaml by `make generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Brewery Check API
  version: 1.0.0
  description: |
    A list is `{items, nextCursor?}` and an error is `{code, message, fields?}`. A field without a
    value is omitted. Text limits count Unicode code points.

    Tags are the app's cache tags: a GET provides its tags, and any other method invalidates them.
    The app keeps a GET with `x-offline` loaded and stores its result for offline use.

    The server enforces these extensions:
    - `x-roles`: the roles that may call the operation. Default: every signed-in user.
    - `x-rate-limit`: requests per 10 minutes, per user or, signed out, per IP address.
    - `x-max-body-bytes`: the request body limit. Default: 65536.
    - `x-error-message`: the field error for a value that fails the schema.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Succeeds while the process runs.
      security: []
      responses:
        '204':
          description: Running.
        default:
          $ref: '#/components/responses/Error'
    head:
      operationId: probeReachability
      summary: The app's connectivity probe.
      security: []
      responses:
        '204':
          description: Reachable.
  /readyz:
    get:
      operationId: getReadiness
      summary: Succeeds while PostgreSQL answers.
      security: []
      responses:
        '204':
          description: Ready.
        default:
          $ref: '#/components/responses/Error'
  /me:
    patch:
      operationId: updateMe
      summary: Changes only the fields that are present.
      tags: [me, leaderboard]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileChanges'
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: getMe
      x-offline: true
      tags: [me]
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  /auth/register:
    post:
      operationId: register
      security: []
      x-rate-limit: 300
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Registration'
      responses:
        '201':
          $ref: '#/components/responses/NewSession'
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: logIn
      security: []
      x-rate-limit: 600
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          $ref: '#/components/responses/NewSession'
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The presented token works until its successor is presented.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionReference'
      responses:
        '200':
          description: New tokens.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the refresh token's session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionReference'
      responses:
        '204':
          description: The session no longer exists.
        default:
          $ref: '#/components/responses/Error'
  /breweries:
    get:
      operationId: listBreweries
      x-offline: true
      summary: Every active member. Honours If-None-Match.
      tags: [breweries]
      responses:
        '200':
          description: The directory.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BreweryDirectory'
        '304':
          description: The directory still has the ETag in If-None-Match.
        default:
          $ref: '#/components/responses/Error'
  /checkins:
    post:
      operationId: createCheckIn
      summary: Idempotent by id. A replay returns the first outcome with the current balance.
      tags: [checkIns, passport, me, ledger, leaderboard]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCheckIn'
      responses:
        '201':
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckInOutcome'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listCheckIns
      x-offline: true
      summary: The caller's history, newest first.
      tags: [checkIns]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/CheckIn'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Error'
  /checkins/{id}:
    patch:
      operationId: attachCheckInPhoto
      tags: [checkIns]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInPhoto'
      responses:
        '200':
          description: The check-in.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckIn'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteCheckIn
      summary: Hides the check-in and deletes its photo and note. The stamp and points stay.
      tags: [checkIns]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG or PNG of at most 10 MiB and 50 megapixels, upright and without metadata.
      x-rate-limit: 60
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored image. It is deleted after 24 hours unless something refers to it.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url:
                    type: string
        default:
          $ref: '#/components/responses/Error'
  /media/{id}:
    get:
      operationId: getMedia
      summary: The random ID is the only credential.
      security: []
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - name: size
          in: query
          description: full is at most 2048 px on its longer side, and small at most 480 px.
          schema: {type: string, enum: [full, small]}
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /passport:
    get:
      operationId: getPassport
      x-offline: true
      tags: [passport]
      responses:
        '200':
          description: The caller's passport.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passport'
        default:
          $ref: '#/components/responses/Error'
  /saved-breweries:
    get:
      operationId: listSavedBreweries
      x-offline: true
      summary: The active members that the caller saved.
      tags: [savedBreweries]
      responses:
        '200':
          description: The saved breweries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedBreweryList'
        default:
          $ref: '#/components/responses/Error'
  /saved-breweries/{id}:
    put:
      operationId: addSavedBrewery
      summary: Saves the active member with this ID. Repeating the call changes nothing.
      tags: [savedBreweries]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: Saved.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeSavedBrewery
      summary: Succeeds whether or not the brewery with this ID was saved.
      tags: [savedBreweries]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: No longer saved.
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor. A page holds 50 items.
      schema:
        type: string
        maxLength: 400
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
    NewSession:
      description: A new session.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Session'
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        fields:
          type: object
          description: Messages by field name. Nested names are joined by dots.
          additionalProperties:
            type: string
        distanceM:
          type: integer
          description: With distance_exceeded.
        nextCheckInAt:
          type: string
          format: date-time
          description: With already_checked_in.
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - invalid_access_token
        - forbidden
        - not_found
        - method_not_allowed
        - body_too_large
        - body_incomplete
        - rate_limited
        - service_unavailable
        - internal_error
        - last_admin
        - wrong_password
        - unknown_email
        - email_taken
        - invalid_refresh_token
        - distance_exceeded
        - already_checked_in
        - low_accuracy
        - check_in_expired
        - brewery_unavailable
        - unsupported_image
        - image_too_large
        - media_unavailable
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Region:
      type: string
      enum: [North Texas, Central Texas, Hill Country, Gulf Coast, East Texas, South Texas, West Texas, Panhandle]
    TimeZone:
      type: string
      enum: [America/Chicago, America/Denver]
    WebUrl:
      type: string
      description: An http or https URL. An empty string means none.
      maxLength: 500
      pattern: '^([hH][tT][tT][pP][sS]?://[^\s/?#]+\S*)?$'
      x-error-message: Enter a link that starts with https://
    ProfileChanges:
      type: object
      properties:
        displayName:
          $ref: '#/components/schemas/DisplayName'
        avatarUrl:
          $ref: '#/components/schemas/MediaUrl'
        showOnLeaderboard:
          type: boolean
    Email:
      type: string
      maxLength: 254
      pattern: '^\s*[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+\s*$'
      x-error-message: Enter an email address like name@example.com
    NewPassword:
      type: string
      description: At most 72 bytes in UTF-8.
      minLength: 8
      maxLength: 72
    DisplayName:
      type: string
      minLength: 2
      maxLength: 30
      pattern: '^\s*\S[^\r\n]*\S\s*$'
      x-error-message: Use 2 to 30 characters
    Role:
      type: string
      enum: [visitor, staff, admin]
    Registration:
      type: object
      required: [email, password, displayName, birthYearConfirmed]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/NewPassword'
        displayName:
          $ref: '#/components/schemas/DisplayName'
        birthYearConfirmed:
          type: boolean
          description: Must be true.
        referralCode:
          type: string
          maxLength: 32
    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          type: string
          minLength: 1
          maxLength: 1024
    SessionReference:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          maxLength: 200
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
    User:
      type: object
      required: [id, authSub, email, displayName, birthYearConfirmed, showOnLeaderboard, role, referralCode, pointsBalance, pointsLifetime, createdAt]
      properties:
        id:
          type: string
          format: uuid
        authSub:
          type: string
          description: The access token's subject.
        email:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
        birthYearConfirmed:
          type: boolean
        showOnLeaderboard:
          type: boolean
        role:
          $ref: '#/components/schemas/Role'
        staffBreweryId:
          type: string
          format: uuid
        referralCode:
          type: string
        referredBy:
          type: string
          format: uuid
        pointsBalance:
          type: integer
        pointsLifetime:
          type: integer
        createdAt:
          type: string
          format: date-time
    BreweryDirectory:
      type: object
      required: [items, checkInRules, etag]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Brewery'
        checkInRules:
          $ref: '#/components/schemas/CheckInRules'
        etag:
          type: string
          description: The value of the ETag header.
    CheckInRules:
      type: object
      required: [maxDistanceM, maxAccuracyM, maxQueueHours, intervalHours, stampPoints, badgePoints, referralPoints]
      properties:
        maxDistanceM:
          type: integer
        maxAccuracyM:
          type: integer
        maxQueueHours:
          type: integer
        intervalHours:
          type: integer
        stampPoints:
          type: integer
        badgePoints:
          type: integer
        referralPoints:
          type: integer
    Brewery:
      type: object
      required: [id, name, address, city, zip, lat, lng, region, timeZone, description, isMember, archived]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
        city:
          type: string
        zip:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        hours:
          $ref: '#/components/schemas/WeeklyHours'
        description:
          type: string
        phone:
          type: string
        websiteUrl:
          type: string
        photoUrl:
          type: string
        isMember:
          type: boolean
        archived:
          type: boolean
    WeeklyHours:
      type: object
      description: >-
        In the brewery's time zone. A day without ranges is closed. Hours that are absent, or an object without days, are unknown.
      additionalProperties: false
      properties:
        mon:
          $ref: '#/components/schemas/DailyHours'
        tue:
          $ref: '#/components/schemas/DailyHours'
        wed:
          $ref: '#/components/schemas/DailyHours'
        thu:
          $ref: '#/components/schemas/DailyHours'
        fri:
          $ref: '#/components/schemas/DailyHours'
        sat:
          $ref: '#/components/schemas/DailyHours'
        sun:
          $ref: '#/components/schemas/DailyHours'
    DailyHours:
      type: array
      maxItems: 4
      items:
        $ref: '#/components/schemas/HoursRange'
    HoursRange:
      type: object
      description: A close at or before the open is on the next day.
      required: [open, close]
      properties:
        open:
          $ref: '#/components/schemas/TimeOfDay'
        close:
          $ref: '#/components/schemas/TimeOfDay'
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      x-error-message: Enter a time from 00:00 to 23:59
    CheckInNote:
      type: string
      maxLength: 280
    NewCheckIn:
      type: object
      required: [id, breweryId, lat, lng, accuracyM, capturedAt]
      properties:
        id:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        accuracyM:
          type: number
          format: double
          minimum: 0
        capturedAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: From the same clock as capturedAt, so that the clock's error cancels out.
        note:
          $ref: '#/components/schemas/CheckInNote'
        isLocationMocked:
          type: boolean
    CheckIn:
      type: object
      required: [id, userId, breweryId, isNewStamp, pointsAwarded, capturedAt, createdAt, deleted]
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        accuracyM:
          type: number
          format: double
        photoUrl:
          type: string
        note:
          type: string
        isNewStamp:
          type: boolean
        pointsAwarded:
          type: integer
          description: The stamp's points without any badge's.
        capturedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        deleted:
          type: boolean
    CheckInOutcome:
      type: object
      required: [checkIn, unlockedBadges, pointsBalance, stampCount]
      properties:
        checkIn:
          $ref: '#/components/schemas/CheckIn'
        unlockedBadges:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
        pointsBalance:
          type: integer
        stampCount:
          type: integer
    CheckInPhoto:
      type: object
      required: [photoUrl]
      properties:
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
    MediaUrl:
      type: string
      description: A URL that POST /media returned to the caller. An empty string means none.
      maxLength: 500
    Passport:
      type: object
      required: [stampCount, breweryCount, pointsBalance, stamps, badges]
      properties:
        stampCount:
          type: integer
        breweryCount:
          type: integer
          description: Active members plus the caller's stamps from former members.
        pointsBalance:
          type: integer
        stamps:
          type: array
          description: Newest first.
          items:
            $ref: '#/components/schemas/Stamp'
        badges:
          type: array
          description: Active badges and earned archived ones, by threshold.
          items:
            $ref: '#/components/schemas/Badge'
    Stamp:
      type: object
      required: [breweryId, firstCheckInId, stampedAt, breweryName, city, region, timeZone, isFormerMember]
      properties:
        breweryId:
          type: string
          format: uuid
        firstCheckInId:
          type: string
          format: uuid
        stampedAt:
          type: string
          format: date-time
        breweryName:
          type: string
        city:
          type: string
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        isFormerMember:
          type: boolean
    Badge:
      type: object
      required: [id, name, description, threshold, archived]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        threshold:
          type: integer
        iconUrl:
          type: string
        archived:
          type: boolean
        earnedAt:
          type: string
          format: date-time
          description: Absent while locked.
    SavedBreweryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SavedBrewery'
    SavedBrewery:
      type: object
      required: [breweryId]
      properties:
        breweryId:
          type: string
          format: uuid
