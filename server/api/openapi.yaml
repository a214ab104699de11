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
      tags: [me, leaderboard, adminUsers]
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
    delete:
      operationId: deleteMe
      summary: Erases the caller's personal data, cancels their open orders and keeps anonymous totals.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletion'
      responses:
        '204':
          description: Deleted.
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
  /me/password:
    put:
      operationId: changePassword
      summary: Keeps the caller's session and revokes their others.
      x-rate-limit: 30
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        '204':
          description: Changed.
        default:
          $ref: '#/components/responses/Error'
  /me/referrals:
    get:
      operationId: getReferrals
      x-offline: true
      tags: [referrals]
      responses:
        '200':
          description: The caller's invite link and its results.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferralSummary'
        default:
          $ref: '#/components/responses/Error'
  /auth/reset-request:
    post:
      operationId: requestPasswordReset
      summary: Mails a code that replaces any earlier one. An account gets at most five codes an hour.
      security: []
      x-rate-limit: 100
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        '204':
          description: The mail is queued.
        default:
          $ref: '#/components/responses/Error'
  /auth/reset-confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets the password, revokes every session and starts a new one.
      security: []
      x-rate-limit: 200
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmation'
      responses:
        '200':
          $ref: '#/components/responses/NewSession'
        default:
          $ref: '#/components/responses/Error'
  /privacy-notice:
    get:
      operationId: getPrivacyNotice
      summary: The text of the web page at /privacy.
      security: []
      responses:
        '200':
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivacyNotice'
        default:
          $ref: '#/components/responses/Error'
  /admin/badges:
    get:
      operationId: listAdminBadges
      summary: Every badge by threshold, with archived ones.
      x-roles: [admin]
      tags: [badges]
      responses:
        '200':
          description: The badges.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Badge'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createBadge
      summary: A repeated id updates that badge.
      x-roles: [admin]
      tags: [badges, passport, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBadge'
      responses:
        '201':
          description: The badge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badge'
        default:
          $ref: '#/components/responses/Error'
  /admin/badges/{id}:
    patch:
      operationId: updateBadge
      summary: Takes no badge and no points from a user who has earned it.
      x-roles: [admin]
      tags: [badges, passport, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgeChanges'
      responses:
        '200':
          description: The badge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badge'
        default:
          $ref: '#/components/responses/Error'
  /admin/breweries:
    get:
      operationId: listAdminBreweries
      summary: Every brewery by name, with archived ones and former members.
      x-roles: [admin]
      tags: [breweries]
      responses:
        '200':
          description: The breweries.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Brewery'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createBrewery
      summary: The region and time zone default from the pin. A repeated id updates that brewery.
      x-roles: [admin]
      tags: [breweries, passport, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBrewery'
      responses:
        '201':
          description: The brewery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brewery'
        default:
          $ref: '#/components/responses/Error'
  /admin/breweries/{id}:
    patch:
      operationId: updateBrewery
      summary: A moved pin is kept by later imports. A default region or time zone follows the pin.
      x-roles: [admin]
      tags: [breweries, passport, trails, featuredTrails, deals, events, prizes, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BreweryChanges'
      responses:
        '200':
          description: The brewery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brewery'
        default:
          $ref: '#/components/responses/Error'
  /admin/summary:
    get:
      operationId: getAdminSummary
      summary: The work that is waiting, and what visitors can see.
      x-roles: [admin]
      tags: [adminSummary, orders, support, events, deals, prizes, featuredTrails, breweries]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSummary'
        default:
          $ref: '#/components/responses/Error'
  /admin/visit-statistics:
    get:
      operationId: getVisitStatistics
      summary: Counts check-ins by capture time, with those that users deleted from their history.
      x-roles: [admin]
      tags: [checkIns, breweries]
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitStatistics'
        default:
          $ref: '#/components/responses/Error'
  /admin/users:
    get:
      operationId: searchUsers
      summary: Newest first. search matches any part of a display name or an email, in any case.
      x-roles: [admin]
      tags: [adminUsers]
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 254}}
        - {name: role, in: query, schema: {$ref: '#/components/schemas/Role'}}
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
                      $ref: '#/components/schemas/User'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Error'
  /admin/users/{id}:
    get:
      operationId: getUserRecord
      x-roles: [admin]
      tags: [adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The user with their stamps.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRecord'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateUser
      summary: Applies to the next request of that user. The last admin cannot be demoted.
      x-roles: [admin]
      tags: [adminUsers, me, leaderboard, adminOrders, support, stampReviews]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserChanges'
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  /admin/users/{id}/ledger:
    get:
      operationId: listUserLedgerEntries
      x-roles: [admin]
      tags: [adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerPage'
        default:
          $ref: '#/components/responses/Error'
  /admin/users/{id}/adjustments:
    post:
      operationId: adjustPoints
      summary: Idempotent by the body's id. It changes the balance and no rank.
      x-roles: [admin]
      tags: [adminUsers, me, passport, ledger]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointsAdjustment'
      responses:
        '200':
          description: The user.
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
  /admin/breweries/{id}/staff-code:
    get:
      operationId: getStaffCode
      x-roles: [admin]
      tags: [staffCodes, adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffCode'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: replaceStaffCode
      summary: Issues a code. The previous one stops working, and current staff keep their role.
      x-roles: [admin]
      tags: [staffCodes]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The new code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffCode'
        default:
          $ref: '#/components/responses/Error'
  /staff/join:
    post:
      operationId: joinStaff
      summary: Makes the caller staff of the code's brewery. An admin is refused, and wrong codes are rate limited.
      tags: [me, confirmations]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffJoinRequest'
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  /staff/brewery:
    patch:
      operationId: updateStaffBrewery
      summary: Edits the caller's own brewery.
      x-roles: [staff]
      tags: [breweries]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffBreweryChanges'
      responses:
        '200':
          description: The brewery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brewery'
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
  /confirm/lookup:
    post:
      operationId: lookUpCode
      summary: Checks a code without consuming it. It is a POST so that codes stay out of URLs.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeLookup'
      responses:
        '200':
          description: A code that the caller can confirm.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDetails'
        default:
          $ref: '#/components/responses/Error'
  /confirm:
    post:
      operationId: confirmCode
      summary: Consumes a deal or pickup code of the caller's brewery. Idempotent by caller and id.
      tags: [confirmations]
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeConfirmation'
      responses:
        '200':
          description: What was confirmed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/confirmations:
    get:
      operationId: listTodaysConfirmations
      summary: Confirmed at the caller's brewery since its midnight, newest first.
      tags: [confirmations]
      x-roles: [staff]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CounterEntryPage'
        default:
          $ref: '#/components/responses/Error'
  /staff/pickups:
    get:
      operationId: listWaitingPickups
      summary: The orders that are ready for pickup at the caller's brewery, oldest first.
      tags: [confirmations, adminOrders]
      x-roles: [staff]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CounterEntryPage'
        default:
          $ref: '#/components/responses/Error'
  /deals:
    get:
      operationId: listDeals
      x-offline: true
      summary: The running deals of active members, ending soonest first.
      tags: [deals, dealUses, breweries]
      responses:
        '200':
          description: Every active deal.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/ActiveDeal'
        default:
          $ref: '#/components/responses/Error'
  /deals/{id}/use:
    post:
      operationId: issueDealCode
      summary: Returns the caller's live code for the deal, or issues one that lasts 10 minutes.
      tags: [dealUses]
      x-rate-limit: 100
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The live code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealUse'
        default:
          $ref: '#/components/responses/Error'
  /deal-uses/{id}:
    get:
      operationId: getDealUse
      summary: One of the caller's own codes.
      tags: [dealUses]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The code and its status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealUse'
        default:
          $ref: '#/components/responses/Error'
  /admin/deals:
    get:
      operationId: listAdminDeals
      summary: Every deal, archived ones included, ending latest first.
      tags: [deals]
      x-roles: [admin]
      responses:
        '200':
          description: The deals.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Deal'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createDeal
      summary: The users who saved the brewery are notified once, when the deal starts.
      tags: [deals, adminSummary]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealInput'
      responses:
        '201':
          description: The deal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
        default:
          $ref: '#/components/responses/Error'
  /admin/deals/{id}:
    put:
      operationId: updateDeal
      tags: [deals, adminSummary]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealInput'
      responses:
        '200':
          description: The deal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: setDealArchived
      summary: Archives or restores. A live code of an archived deal stays valid until it expires.
      tags: [deals, adminSummary]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArchivedState'
      responses:
        '200':
          description: The deal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
        default:
          $ref: '#/components/responses/Error'
  /events:
    get:
      operationId: listEvents
      x-offline: true
      summary: The events that have not ended, by start time. A former member's events are left out.
      tags: [events, breweries]
      responses:
        '200':
          description: Every upcoming event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventList'
        default:
          $ref: '#/components/responses/Error'
  /admin/events:
    get:
      operationId: listAdminEvents
      summary: Every event, archived ones included. Upcoming events come first.
      tags: [events]
      x-roles: [admin]
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEvent
      summary: The users who saved the host brewery are notified once.
      tags: [events, adminSummary]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInput'
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
  /admin/events/{id}:
    put:
      operationId: updateEvent
      summary: Replaces every field, except that an omitted photoUrl keeps the photo.
      tags: [events, adminSummary]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInput'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: setEventArchived
      summary: Archives or restores.
      tags: [events, adminSummary]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArchivedState'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: The top 100 by stamp, badge and referral points. A tie goes to the earlier score.
      tags: [leaderboard]
      parameters:
        - name: period
          in: query
          description: month, the default, is the current calendar month in Central time.
          schema: {$ref: '#/components/schemas/LeaderboardPeriod'}
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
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
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's notifications, newest first.
      x-offline: true
      tags: [notifications]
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
                      $ref: '#/components/schemas/Notification'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [createdUntil]
              properties:
                createdUntil:
                  type: string
                  format: date-time
                  description: The createdAt of the newest one seen.
      responses:
        '204':
          description: Marked.
        default:
          $ref: '#/components/responses/Error'
  /me/push-settings:
    get:
      operationId: getPushSettings
      x-offline: true
      tags: [pushSettings]
      responses:
        '200':
          description: The kinds that are listed but not pushed.
          content:
            application/json:
              schema:
                type: object
                required: [mutedKinds]
                properties:
                  mutedKinds:
                    type: array
                    items:
                      $ref: '#/components/schemas/NotificationKind'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePushSetting
      tags: [pushSettings]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, isEnabled]
              properties:
                kind:
                  $ref: '#/components/schemas/NotificationKind'
                isEnabled:
                  type: boolean
      responses:
        '204':
          description: Saved.
        default:
          $ref: '#/components/responses/Error'
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Stores the installation's token with the caller's session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token:
                  type: string
                  minLength: 1
                  maxLength: 512
      responses:
        '204':
          description: Stored.
        default:
          $ref: '#/components/responses/Error'
  /admin/orders:
    get:
      operationId: listAdminOrders
      x-roles: [admin]
      summary: The orders with one status. Open ones are oldest first, and closed ones newest first.
      tags: [adminOrders]
      parameters:
        - {name: status, in: query, description: pending when omitted., schema: {$ref: '#/components/schemas/OrderStatus'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOrderList'
        default:
          $ref: '#/components/responses/Error'
  /admin/flagged-orders:
    get:
      operationId: listFlaggedOrders
      x-roles: [admin]
      summary: Every open order that has a flag, oldest first.
      tags: [adminOrders]
      responses:
        '200':
          description: The orders.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOrderList'
        default:
          $ref: '#/components/responses/Error'
  /admin/orders/{id}/ship:
    post:
      operationId: shipOrder
      x-roles: [admin]
      summary: Marks a pending order shipped and notifies its owner. A repeat only sets a given trackingNumber.
      tags: [adminOrders, adminSummary, orders]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Shipment'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrizeOrder'
        default:
          $ref: '#/components/responses/Error'
  /prizes/{id}/redeem:
    post:
      operationId: redeemPrize
      summary: Idempotent by the body's id, which becomes the order's. A replay returns that order.
      x-rate-limit: 120
      tags: [orders, prizes, passport, me, ledger]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Redemption'
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrizeOrder'
        default:
          $ref: '#/components/responses/Error'
  /orders:
    get:
      operationId: listOrders
      x-offline: true
      summary: All the caller's open orders, newest first, then the 100 most recently closed.
      tags: [orders]
      responses:
        '200':
          description: The orders.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/PrizeOrder'
        default:
          $ref: '#/components/responses/Error'
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: For the owner or an admin. Refunds and restores the stock once; a repeat returns the order.
      tags: [orders, prizes, passport, me, ledger, adminOrders, adminSummary, adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrizeOrder'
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
  /ledger:
    get:
      operationId: listLedgerEntries
      summary: Every change to the caller's points, newest first.
      tags: [ledger]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerPage'
        default:
          $ref: '#/components/responses/Error'
  /prizes:
    get:
      operationId: listPrizes
      x-offline: true
      summary: Active prizes, cheapest first, without those picked up at a former member.
      tags: [prizes, breweries]
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrizeList'
        default:
          $ref: '#/components/responses/Error'
  /admin/prizes:
    get:
      operationId: listAdminPrizes
      x-roles: [admin]
      summary: Every prize, cheapest first.
      tags: [prizes, breweries]
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrizeList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPrize
      x-roles: [admin]
      tags: [prizes]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPrize'
      responses:
        '201':
          description: The prize.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prize'
        default:
          $ref: '#/components/responses/Error'
  /admin/prizes/{id}:
    patch:
      operationId: updatePrize
      x-roles: [admin]
      summary: Changes the given fields. Existing orders keep their title, cost and brewery.
      tags: [prizes]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrizeChanges'
      responses:
        '200':
          description: The prize.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prize'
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
  /admin/member-list/preview:
    post:
      operationId: previewMemberList
      summary: Reports what importing the file would do.
      x-roles: [admin]
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MemberListFile'
      responses:
        '200':
          $ref: '#/components/responses/MemberListReport'
        default:
          $ref: '#/components/responses/Error'
  /admin/member-list/import:
    post:
      operationId: importMemberList
      summary: Applies the file in one transaction.
      x-roles: [admin]
      x-max-body-bytes: 10551296
      tags: [breweries, passport, deals, events, adminSummary]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MemberListFile'
      responses:
        '200':
          $ref: '#/components/responses/MemberListReport'
        default:
          $ref: '#/components/responses/Error'
  /admin/exports/{report}:
    get:
      operationId: exportReport
      summary: The breweries, the orders to ship, or the visits per brewery.
      x-roles: [admin]
      parameters:
        - name: report
          in: path
          required: true
          schema: {$ref: '#/components/schemas/ReportName'}
      responses:
        '200':
          description: UTF-8 with a byte-order mark.
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'
  /stamp-reviews:
    post:
      operationId: requestStampReview
      summary: >-
        Asks an admin for a stamp that a check-in could not earn. Idempotent by id. While a review of the same brewery is pending, that review is returned.
      x-rate-limit: 30
      tags: [stampReviews, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStampReview'
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StampReview'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listStampReviews
      x-offline: true
      summary: The caller's pending reviews of stamps that they still lack, newest first.
      tags: [stampReviews, passport]
      responses:
        '200':
          description: The reviews.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/StampReview'
        default:
          $ref: '#/components/responses/Error'
  /admin/stamp-reviews:
    get:
      operationId: listStampReviewQueue
      summary: The pending reviews, oldest first.
      x-roles: [admin]
      tags: [stampReviews, breweries]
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
                      $ref: '#/components/schemas/QueuedStampReview'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Error'
  /admin/stamp-reviews/{id}/decision:
    post:
      operationId: decideStampReview
      summary: Approval grants the stamp, its badges and the referral once. Repeating a decision changes nothing.
      x-roles: [admin]
      tags: [stampReviews, adminSummary, adminUsers, checkIns, leaderboard]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StampReviewDecision'
      responses:
        '200':
          description: The decided review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StampReview'
        default:
          $ref: '#/components/responses/Error'
  /support:
    post:
      operationId: createSupportRequest
      summary: Works signed in or out. Idempotent by id.
      security: [{}, {bearerAuth: []}]
      x-rate-limit: 20
      tags: [support, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupportRequest'
      responses:
        '201':
          $ref: '#/components/responses/SingleSupportRequest'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listSupportRequests
      summary: The requests that the caller sent while signed in, newest first.
      tags: [support]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          $ref: '#/components/responses/SupportRequestPage'
        default:
          $ref: '#/components/responses/Error'
  /support/{id}:
    get:
      operationId: getSupportRequest
      summary: The caller's own request, or any request for an admin.
      tags: [support]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          $ref: '#/components/responses/SingleSupportRequest'
        default:
          $ref: '#/components/responses/Error'
  /admin/support:
    get:
      operationId: listSupportInbox
      summary: Open requests oldest first, or closed requests newest first.
      x-roles: [admin]
      tags: [support]
      parameters:
        - {name: status, in: query, description: 'Default: open.', schema: {$ref: '#/components/schemas/SupportStatus'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          $ref: '#/components/responses/SupportRequestPage'
        default:
          $ref: '#/components/responses/Error'
  /admin/support/{id}:
    patch:
      operationId: setSupportStatus
      summary: Closes or reopens the request.
      x-roles: [admin]
      tags: [support, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportStatusChange'
      responses:
        '200':
          $ref: '#/components/responses/SingleSupportRequest'
        default:
          $ref: '#/components/responses/Error'
  /admin/support/{id}/replies:
    post:
      operationId: createSupportReply
      summary: Mails the reply, and notifies a sender who was signed in. Idempotent by the body's id.
      x-roles: [admin]
      tags: [support, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupportReply'
      responses:
        '201':
          $ref: '#/components/responses/SingleSupportRequest'
        default:
          $ref: '#/components/responses/Error'
  /trails:
    get:
      operationId: listTrails
      x-offline: true
      summary: The caller's trails, newest first.
      tags: [trails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrailList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTrail
      summary: A user has at most 30 trails. A repeated id updates the trail that it created.
      tags: [trails]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTrail'
      responses:
        '201':
          description: The trail.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trail'
        default:
          $ref: '#/components/responses/Error'
  /trails/{id}:
    patch:
      operationId: updateTrail
      tags: [trails]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrailChanges'
      responses:
        '200':
          description: The trail.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trail'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTrail
      tags: [trails]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /featured-trails:
    get:
      operationId: listFeaturedTrails
      x-offline: true
      summary: The published featured trails, newest first.
      tags: [featuredTrails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrailList'
        default:
          $ref: '#/components/responses/Error'
  /admin/featured-trails:
    get:
      operationId: listAdminFeaturedTrails
      x-roles: [admin]
      summary: Every featured trail, drafts included, newest first.
      tags: [featuredTrails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrailList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createFeaturedTrail
      x-roles: [admin]
      summary: Creates a draft, with the limits of createTrail.
      tags: [featuredTrails, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTrail'
      responses:
        '201':
          description: The trail.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trail'
        default:
          $ref: '#/components/responses/Error'
  /admin/featured-trails/{id}:
    patch:
      operationId: updateFeaturedTrail
      x-roles: [admin]
      tags: [featuredTrails, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrailChanges'
      responses:
        '200':
          description: The trail.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trail'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteFeaturedTrail
      x-roles: [admin]
      tags: [featuredTrails, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204':
          description: Deleted.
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
    MemberListReport:
      description: The outcome of every row.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ImportReport'
    SingleSupportRequest:
      description: The request with its replies.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/SupportRequest'
    SupportRequestPage:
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
                  $ref: '#/components/schemas/SupportRequest'
              nextCursor:
                type: string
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
        usedAt:
          type: string
          format: date-time
          description: With code_already_used.
        codeBreweryId:
          type: string
          format: uuid
          description: With code_wrong_brewery.
        currentStock:
          type: integer
          description: With stock_changed.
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
        - wrong_reset_code
        - reset_code_expired
        - wrong_password
        - unknown_email
        - email_taken
        - invalid_refresh_token
        - unknown_staff_code
        - already_admin
        - distance_exceeded
        - already_checked_in
        - low_accuracy
        - check_in_expired
        - brewery_unavailable
        - code_unknown
        - code_expired
        - code_already_used
        - code_cancelled
        - code_wrong_brewery
        - deal_unavailable
        - deal_limit_reached
        - unsupported_image
        - image_too_large
        - media_unavailable
        - insufficient_points
        - out_of_stock
        - prize_unavailable
        - cost_changed
        - order_closed
        - stock_changed
        - unreadable_file
        - missing_header
        - already_stamped
        - review_limit_reached
        - review_already_decided
        - trail_limit_reached
        - too_few_stops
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
      description: The default is America/Denver west of `x-mountain-time-longitude`.
      enum: [America/Chicago, America/Denver]
      x-mountain-time-longitude: -104.92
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
    CurrentPassword:
      type: string
      minLength: 1
      maxLength: 1024
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password:
          $ref: '#/components/schemas/CurrentPassword'
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          $ref: '#/components/schemas/CurrentPassword'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          minLength: 1
          maxLength: 32
          description: 'In any case, with spaces or hyphens.'
        password:
          $ref: '#/components/schemas/NewPassword'
    ReferralSummary:
      type: object
      required: [inviteUrl, joinedCount, stampedCount, pointsEarned, pointsPerReferral]
      properties:
        inviteUrl:
          type: string
        joinedCount:
          type: integer
          description: Accounts registered with the caller's code.
        stampedCount:
          type: integer
          description: Those whose first stamp paid the caller.
        pointsEarned:
          type: integer
        pointsPerReferral:
          type: integer
    PrivacyNotice:
      type: object
      required: [summary, sections]
      properties:
        summary:
          type: string
        sections:
          type: array
          items:
            $ref: '#/components/schemas/PrivacySection'
    PrivacySection:
      type: object
      required: [title, paragraphs]
      properties:
        title:
          type: string
        paragraphs:
          type: array
          items:
            type: string
    BadgeName:
      type: string
      minLength: 1
      maxLength: 40
    BadgeDescription:
      type: string
      maxLength: 280
    BadgeThreshold:
      type: integer
      minimum: 1
      maximum: 9999
    NewBadge:
      type: object
      required: [name, threshold]
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/BadgeName'
        description:
          $ref: '#/components/schemas/BadgeDescription'
        threshold:
          $ref: '#/components/schemas/BadgeThreshold'
        iconUrl:
          $ref: '#/components/schemas/MediaUrl'
        archived:
          type: boolean
    BadgeChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        name:
          $ref: '#/components/schemas/BadgeName'
        description:
          $ref: '#/components/schemas/BadgeDescription'
        threshold:
          $ref: '#/components/schemas/BadgeThreshold'
        iconUrl:
          $ref: '#/components/schemas/MediaUrl'
        archived:
          type: boolean
    BreweryName:
      type: string
      minLength: 1
      maxLength: 120
    BreweryAddress:
      type: string
      maxLength: 200
    BreweryCity:
      type: string
      minLength: 1
      maxLength: 80
    BreweryZip:
      type: string
      maxLength: 5
      pattern: '^([0-9]{5})?$'
      x-error-message: Enter a 5-digit ZIP code
    BreweryDescription:
      type: string
      maxLength: 2000
    BreweryPhone:
      type: string
      maxLength: 40
    NewBrewery:
      type: object
      required: [name, city, lat, lng]
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/BreweryName'
        address:
          $ref: '#/components/schemas/BreweryAddress'
        city:
          $ref: '#/components/schemas/BreweryCity'
        zip:
          $ref: '#/components/schemas/BreweryZip'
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
          $ref: '#/components/schemas/BreweryDescription'
        phone:
          $ref: '#/components/schemas/BreweryPhone'
        websiteUrl:
          $ref: '#/components/schemas/WebUrl'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
        isMember:
          type: boolean
        archived:
          type: boolean
    BreweryChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        name:
          $ref: '#/components/schemas/BreweryName'
        address:
          $ref: '#/components/schemas/BreweryAddress'
        city:
          $ref: '#/components/schemas/BreweryCity'
        zip:
          $ref: '#/components/schemas/BreweryZip'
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
          $ref: '#/components/schemas/BreweryDescription'
        phone:
          $ref: '#/components/schemas/BreweryPhone'
        websiteUrl:
          $ref: '#/components/schemas/WebUrl'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
        isMember:
          type: boolean
        archived:
          type: boolean
    AdminSummary:
      type: object
      required: [pendingOrderCount, openRequestCount, pendingReviewCount, breweryCount, eventCount, dealCount, prizeCount, badgeCount, featuredTrailCount]
      properties:
        pendingOrderCount:
          type: integer
        openRequestCount:
          type: integer
        pendingReviewCount:
          type: integer
        breweryCount:
          type: integer
          description: Active members.
        eventCount:
          type: integer
          description: Neither archived nor ended.
        dealCount:
          type: integer
          description: Neither archived nor ended.
        prizeCount:
          type: integer
        badgeCount:
          type: integer
        featuredTrailCount:
          type: integer
          description: Published.
    VisitStatistics:
      type: object
      required: [weeks, rankingDayCount, mostVisited, leastVisited]
      properties:
        weeks:
          type: array
          description: Oldest first, ending with the current week. A week starts on Monday in Central time.
          items:
            $ref: '#/components/schemas/WeeklyCheckInCount'
        rankingDayCount:
          type: integer
          description: The past days that mostVisited and leastVisited cover.
        mostVisited:
          type: array
          items:
            $ref: '#/components/schemas/BreweryCheckInCount'
        leastVisited:
          type: array
          items:
            $ref: '#/components/schemas/BreweryCheckInCount'
    WeeklyCheckInCount:
      type: object
      required: [startsAt, checkInCount]
      properties:
        startsAt:
          type: string
          format: date-time
        checkInCount:
          type: integer
    BreweryCheckInCount:
      type: object
      required: [id, name, city, checkInCount]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        checkInCount:
          type: integer
    UserRecord:
      type: object
      required: [user, isExcludedFromLeaderboard, stamps]
      properties:
        user:
          $ref: '#/components/schemas/User'
        isExcludedFromLeaderboard:
          type: boolean
        stamps:
          type: array
          items:
            $ref: '#/components/schemas/Stamp'
    UserChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        role:
          $ref: '#/components/schemas/Role'
        staffBreweryId:
          type: string
          format: uuid
          nullable: true
          description: Required for a new staff member and ignored for other roles.
        isExcludedFromLeaderboard:
          type: boolean
        shouldResetDisplayName:
          type: boolean
        shouldResetAvatar:
          type: boolean
    PointsAdjustment:
      type: object
      required: [id, delta, note]
      properties:
        id:
          type: string
          format: uuid
        delta:
          type: integer
          minimum: -100000
          maximum: 100000
        note:
          type: string
          minLength: 1
          maxLength: 200
          description: The reason. The user sees it.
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
    StaffCode:
      type: object
      required: [staffCount]
      properties:
        code:
          type: string
          description: Absent until an admin issues one.
        staffCount:
          type: integer
    StaffJoinRequest:
      type: object
      required: [code]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
    StaffBreweryChanges:
      type: object
      description: An omitted field keeps its value.
      additionalProperties: false
      properties:
        hours:
          $ref: '#/components/schemas/WeeklyHours'
        description:
          $ref: '#/components/schemas/BreweryDescription'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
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
    TypedCode:
      type: string
      description: In any case, with or without spaces and hyphens.
      minLength: 1
      maxLength: 40
    CodeKind:
      type: string
      enum: [deal, prize]
    CodeLookup:
      type: object
      required: [code]
      properties:
        code:
          $ref: '#/components/schemas/TypedCode'
    CodeConfirmation:
      type: object
      required: [code]
      properties:
        code:
          $ref: '#/components/schemas/TypedCode'
        id:
          type: string
          format: uuid
    CodeDetails:
      type: object
      required: [kind, code, title, visitorName, serverTime]
      properties:
        kind:
          $ref: '#/components/schemas/CodeKind'
        code:
          type: string
        title:
          type: string
        visitorName:
          type: string
          description: The display name.
        terms:
          type: string
        prizeVariant:
          type: string
        expiresAt:
          type: string
          format: date-time
          description: A pickup code does not expire.
        confirmedAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
    CounterEntry:
      type: object
      description: It omits the code, which only the visitor can present.
      required: [id, kind, title, visitorName, occurredAt]
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/CodeKind'
        title:
          type: string
        prizeVariant:
          type: string
        visitorName:
          type: string
          description: Empty for a deleted account.
        occurredAt:
          type: string
          format: date-time
          description: When it was confirmed or ordered.
    CounterEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CounterEntry'
        nextCursor:
          type: string
    ArchivedState:
      type: object
      required: [archived]
      additionalProperties: false
      properties:
        archived:
          type: boolean
    DealInput:
      type: object
      required: [breweryId, title, startsAt, endsAt, perUserLimit]
      properties:
        id:
          type: string
          format: uuid
          description: Makes a retried creation idempotent. An update ignores it.
        breweryId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        terms:
          type: string
          maxLength: 500
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        perUserLimit:
          type: integer
          minimum: 1
          maximum: 1000
    Deal:
      type: object
      required: [id, breweryId, breweryName, title, terms, startsAt, endsAt, timeZone, perUserLimit, archived, confirmedUseCount]
      properties:
        id:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        breweryName:
          type: string
        title:
          type: string
        terms:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        perUserLimit:
          type: integer
        archived:
          type: boolean
        confirmedUseCount:
          type: integer
          description: By all users.
    ActiveDeal:
      type: object
      required: [id, breweryId, title, terms, startsAt, endsAt, perUserLimit, usesLeft]
      properties:
        id:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        title:
          type: string
        terms:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        perUserLimit:
          type: integer
        usesLeft:
          type: integer
          description: perUserLimit minus the caller's confirmed uses. liveUse holds one of them.
        liveUse:
          $ref: '#/components/schemas/DealUse'
    DealUse:
      type: object
      required: [id, dealId, userId, code, issuedAt, expiresAt, status, serverTime]
      properties:
        id:
          type: string
          format: uuid
        dealId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        code:
          type: string
        issuedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        status:
          type: string
          enum: [issued, confirmed, expired]
        confirmedAt:
          type: string
          format: date-time
        confirmedBy:
          type: string
          format: uuid
        serverTime:
          type: string
          format: date-time
          description: The time of this response. The countdown starts from it.
    EventKind:
      type: string
      enum: [festival, brewery]
    EventInput:
      type: object
      description: region and timeZone default to those of the position.
      required: [title, kind, venue, lat, lng, startsAt, endsAt]
      properties:
        id:
          type: string
          format: uuid
          description: Makes a retried creation idempotent. An update ignores it.
        title:
          type: string
          minLength: 1
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        kind:
          $ref: '#/components/schemas/EventKind'
        breweryId:
          type: string
          format: uuid
        venue:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        ticketUrl:
          $ref: '#/components/schemas/WebUrl'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
    Event:
      type: object
      required: [id, title, description, kind, venue, lat, lng, region, timeZone, startsAt, endsAt, archived]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        kind:
          $ref: '#/components/schemas/EventKind'
        breweryId:
          type: string
          format: uuid
        venue:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        ticketUrl:
          type: string
        photoUrl:
          type: string
        archived:
          type: boolean
    EventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Event'
    LeaderboardPeriod:
      type: string
      enum: [month, all]
    Leaderboard:
      type: object
      required: [items, currentUser]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        currentUser:
          $ref: '#/components/schemas/OwnRank'
    LeaderboardEntry:
      type: object
      required: [rank, displayName, points, isCurrentUser]
      properties:
        rank:
          type: integer
        displayName:
          type: string
        avatarUrl:
          type: string
        points:
          type: integer
        isCurrentUser:
          type: boolean
    OwnRank:
      type: object
      required: [points, isHidden]
      properties:
        rank:
          type: integer
          description: Absent when the caller is hidden or has no points in the period.
        points:
          type: integer
        isHidden:
          type: boolean
          description: By the caller's setting or an admin's exclusion.
    MediaUrl:
      type: string
      description: A URL that POST /media returned to the caller. An empty string means none.
      maxLength: 500
    NotificationKind:
      type: string
      enum: [referral, order, support, deal, event, stampReview]
    Notification:
      type: object
      required: [id, kind, title, body, createdAt]
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        title:
          type: string
        body:
          type: string
        subjectId:
          type: string
          format: uuid
          description: The order, the support request or the event. For deal and stampReview, the brewery.
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
    LiveMessage:
      type: object
      description: >-
        A message on the websocket at /live. The client's first message is `{"accessToken": "…"}`, which the server answers with `ready` or with close code 4401.
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, invalidate, notification]
        tags:
          type: array
          description: With invalidate, the tags of the operations whose results changed.
          items:
            type: string
        notification:
          $ref: '#/components/schemas/Notification'
    Shipment:
      type: object
      properties:
        trackingNumber:
          type: string
          maxLength: 60
          description: An empty string means none.
    ActivityFlag:
      type: string
      enum: [mockedLocation, impossibleTravel, deletedReferrals]
    AdminOrder:
      type: object
      required: [order, flags]
      properties:
        order:
          $ref: '#/components/schemas/PrizeOrder'
        ownerName:
          type: string
          description: Absent when the account was deleted.
        flags:
          type: array
          description: Suspicious activity of the owner. Empty for a closed order.
          items:
            $ref: '#/components/schemas/ActivityFlag'
    AdminOrderList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AdminOrder'
        nextCursor:
          type: string
    OrderStatus:
      type: string
      enum: [pending, shipped, pickupReady, collected, cancelled]
    ShippingAddress:
      type: object
      required: [line1, city, state, zip]
      properties:
        line1:
          type: string
          minLength: 1
          maxLength: 100
        line2:
          type: string
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 80
        state:
          type: string
          description: A US state or territory, by name or postal code in any case. Stored as the code.
          minLength: 1
          maxLength: 40
        zip:
          type: string
          description: A ZIP or ZIP+4. Stored as 78701 or 78701-1234.
          maxLength: 16
          pattern: '^\s*[0-9]{5}([- ]?[0-9]{4}|-)?\s*$'
          x-error-message: Enter a ZIP code like 78701
    Redemption:
      type: object
      required: [id]
      properties:
        id:
          type: string
          format: uuid
        shippingName:
          type: string
          maxLength: 80
          description: Required with shippingAddress for a shipped prize.
        shippingAddress:
          $ref: '#/components/schemas/ShippingAddress'
        prizeVariant:
          $ref: '#/components/schemas/PrizeVariant'
        expectedCostPoints:
          type: integer
          minimum: 1
          maximum: 1000000
          description: The cost that the user confirmed. Another current cost is refused with cost_changed.
    PrizeOrder:
      type: object
      required: [id, userId, prizeId, prizeTitle, costPoints, status, createdAt]
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        prizeId:
          type: string
          format: uuid
        prizeTitle:
          type: string
        prizePhotoUrl:
          type: string
        prizeVariant:
          type: string
        costPoints:
          type: integer
          description: The price paid.
        status:
          $ref: '#/components/schemas/OrderStatus'
        shippingName:
          type: string
        shippingAddress:
          $ref: '#/components/schemas/ShippingAddress'
        trackingNumber:
          type: string
        pickupBrewery:
          $ref: '#/components/schemas/PickupBrewery'
        code:
          type: string
          description: The pickup code.
        createdAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          description: 'When it was shipped, collected or cancelled.'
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
    LedgerPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        nextCursor:
          type: string
    LedgerReason:
      type: string
      enum: [stamp, badge, referral, redeem, refund, adjust]
    LedgerEntry:
      type: object
      required: [id, delta, reason, createdAt]
      properties:
        id:
          type: string
          format: uuid
        delta:
          type: integer
        reason:
          $ref: '#/components/schemas/LedgerReason'
        subjectName:
          type: string
          description: 'The name of the brewery, badge or prize.'
        note:
          type: string
          description: The admin's reason for an adjustment.
        createdAt:
          type: string
          format: date-time
    Fulfilment:
      type: string
      enum: [ship, pickup]
    PrizeTitle:
      type: string
      minLength: 1
      maxLength: 80
    PrizeDescription:
      type: string
      maxLength: 500
    PrizeCost:
      type: integer
      minimum: 1
      maximum: 1000000
    PrizeStock:
      type: integer
      minimum: 0
      maximum: 1000000
    PrizeVariant:
      type: string
      maxLength: 30
    PrizeVariants:
      type: array
      description: Choices such as shirt sizes. They share the prize's stock.
      maxItems: 20
      x-error-message: List at most 20 options
      items:
        $ref: '#/components/schemas/PrizeVariant'
    PickupBrewery:
      type: object
      required: [id, name, address, city, lat, lng, isFormerMember]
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
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        isFormerMember:
          type: boolean
    Prize:
      type: object
      required: [id, title, description, costPoints, stock, fulfilment, variants, active]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        costPoints:
          type: integer
        stock:
          type: integer
        fulfilment:
          $ref: '#/components/schemas/Fulfilment'
        pickupBreweryId:
          type: string
          format: uuid
        pickupBrewery:
          $ref: '#/components/schemas/PickupBrewery'
        variants:
          type: array
          items:
            type: string
        photoUrl:
          type: string
        active:
          type: boolean
          description: False when archived.
    PrizeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Prize'
    NewPrize:
      type: object
      required: [title, costPoints, stock, fulfilment]
      properties:
        id:
          type: string
          format: uuid
          description: Makes a retry update the prize that the first attempt created.
        title:
          $ref: '#/components/schemas/PrizeTitle'
        description:
          $ref: '#/components/schemas/PrizeDescription'
        costPoints:
          $ref: '#/components/schemas/PrizeCost'
        stock:
          $ref: '#/components/schemas/PrizeStock'
        fulfilment:
          $ref: '#/components/schemas/Fulfilment'
        pickupBreweryId:
          type: string
          format: uuid
          description: Required for pickup and ignored for ship.
        variants:
          $ref: '#/components/schemas/PrizeVariants'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
        active:
          type: boolean
          description: True when omitted.
    PrizeChanges:
      type: object
      properties:
        title:
          $ref: '#/components/schemas/PrizeTitle'
        description:
          $ref: '#/components/schemas/PrizeDescription'
        costPoints:
          $ref: '#/components/schemas/PrizeCost'
        stock:
          $ref: '#/components/schemas/PrizeStock'
        expectedStock:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: |
            The stock that the caller last read. Required with stock. When the two are equal, the
            current stock stays. Otherwise a different current stock is refused with stock_changed.
        fulfilment:
          $ref: '#/components/schemas/Fulfilment'
        pickupBreweryId:
          type: string
          format: uuid
        variants:
          $ref: '#/components/schemas/PrizeVariants'
        photoUrl:
          $ref: '#/components/schemas/MediaUrl'
        active:
          type: boolean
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
    ReportName:
      type: string
      enum: [breweries, orders, visits]
    MemberListFile:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: 'CSV or .xlsx, of at most 10 MiB and 20,000 rows.'
    ImportReport:
      type: object
      required: [rows, missingMembers, ignoredColumns]
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        missingMembers:
          type: array
          description: Active members without a row. They are left as they are.
          items:
            $ref: '#/components/schemas/MissingMember'
        ignoredColumns:
          type: array
          items:
            type: string
    MissingMember:
      type: object
      required: [id, name, city]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
    ImportRow:
      type: object
      required: [rowNumber, name, outcome, warnings, changes]
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        outcome:
          type: string
          enum: [new, changed, unchanged, skipped]
        skipReason:
          type: string
        similarName:
          type: string
          description: A brewery that the row probably duplicates.
        warnings:
          type: array
          items:
            type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
        draft:
          $ref: '#/components/schemas/ImportDraft'
    ImportChange:
      type: object
      required: [column, oldValue, newValue]
      properties:
        column:
          type: string
        oldValue:
          type: string
        newValue:
          type: string
    ImportDraft:
      type: object
      description: The values of a row that was skipped for its coordinates.
      required: [name, address, city, zip, description, isMember]
      properties:
        name:
          type: string
        address:
          type: string
        city:
          type: string
        zip:
          type: string
        description:
          type: string
        isMember:
          type: boolean
        phone:
          type: string
        websiteUrl:
          type: string
        region:
          $ref: '#/components/schemas/Region'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        hours:
          $ref: '#/components/schemas/WeeklyHours'
    StampReviewStatus:
      type: string
      enum: [pending, approved, declined]
    RecordedFix:
      type: object
      description: The position that the phone reported.
      required: [lat, lng, accuracyM]
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        accuracyM:
          type: number
          format: double
          minimum: 0
          maximum: 40000000
        isLocationMocked:
          type: boolean
    NewStampReview:
      type: object
      required: [id, breweryId, capturedAt]
      properties:
        id:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        capturedAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: From the same clock as capturedAt.
        fix:
          $ref: '#/components/schemas/RecordedFix'
        message:
          type: string
          maxLength: 280
    StampReview:
      type: object
      required: [id, breweryId, capturedAt, message, status, createdAt]
      properties:
        id:
          type: string
          format: uuid
        breweryId:
          type: string
          format: uuid
        capturedAt:
          type: string
          format: date-time
        fix:
          $ref: '#/components/schemas/RecordedFix'
        message:
          type: string
        status:
          $ref: '#/components/schemas/StampReviewStatus'
        createdAt:
          type: string
          format: date-time
    QueuedStampReview:
      type: object
      required: [id, review, user, brewery, hasStamp, approvedCount, declinedCount]
      properties:
        id:
          type: string
          format: uuid
        review:
          $ref: '#/components/schemas/StampReview'
        user:
          $ref: '#/components/schemas/User'
        brewery:
          $ref: '#/components/schemas/Brewery'
        hasStamp:
          type: boolean
          description: The user has earned the stamp since asking.
        approvedCount:
          type: integer
          description: The user's approved reviews.
        declinedCount:
          type: integer
          description: The user's declined reviews.
    StampReviewDecision:
      type: object
      required: [isApproved]
      properties:
        isApproved:
          type: boolean
    SupportTopic:
      type: string
      enum: [login, points, prize, other]
    SupportStatus:
      type: string
      enum: [open, closed]
    SupportMessage:
      type: string
      minLength: 1
      maxLength: 4000
    NewSupportRequest:
      type: object
      required: [topic, message, appVersion]
      description: email is required signed out. A signed-in request uses the account's email.
      properties:
        id:
          type: string
          format: uuid
        email:
          $ref: '#/components/schemas/Email'
        topic:
          $ref: '#/components/schemas/SupportTopic'
        message:
          $ref: '#/components/schemas/SupportMessage'
        appVersion:
          type: string
          maxLength: 100
    NewSupportReply:
      type: object
      required: [message]
      properties:
        id:
          type: string
          format: uuid
        message:
          $ref: '#/components/schemas/SupportMessage'
        closesRequest:
          type: boolean
    SupportStatusChange:
      type: object
      required: [status]
      properties:
        status:
          $ref: '#/components/schemas/SupportStatus'
    SupportRequest:
      type: object
      required: [id, email, topic, message, appVersion, status, createdAt, replies]
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Absent when sent signed out.
        displayName:
          type: string
          description: Absent when sent signed out.
        email:
          type: string
        topic:
          $ref: '#/components/schemas/SupportTopic'
        message:
          type: string
        appVersion:
          type: string
        status:
          $ref: '#/components/schemas/SupportStatus'
        createdAt:
          type: string
          format: date-time
        replies:
          type: array
          description: Oldest first.
          items:
            $ref: '#/components/schemas/SupportReply'
    SupportReply:
      type: object
      required: [id, message, createdAt]
      properties:
        id:
          type: string
          format: uuid
        message:
          type: string
        createdAt:
          type: string
          format: date-time
    TrailName:
      type: string
      minLength: 1
      maxLength: 40
    TrailDescription:
      type: string
      maxLength: 280
    TrailBreweryIds:
      type: array
      description: Every stop, in order, each brewery once. A former member is accepted.
      maxItems: 50
      x-error-message: A trail holds up to 50 stops
      items:
        type: string
        format: uuid
    NewTrail:
      type: object
      required: [name]
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/TrailName'
        description:
          $ref: '#/components/schemas/TrailDescription'
        breweryIds:
          $ref: '#/components/schemas/TrailBreweryIds'
    TrailChanges:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/TrailName'
        description:
          $ref: '#/components/schemas/TrailDescription'
        breweryIds:
          $ref: '#/components/schemas/TrailBreweryIds'
        isPublished:
          type: boolean
          description: Only a featured trail with at least 2 stops can be published.
    Trail:
      type: object
      required: [id, name, description, isPublished, stops, createdAt, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Absent for a featured trail.
        name:
          type: string
        description:
          type: string
        isPublished:
          type: boolean
        stops:
          type: array
          description: In travel order.
          items:
            $ref: '#/components/schemas/TrailStop'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    TrailStop:
      type: object
      description: Carries the brewery's name and position, since the directory omits former members.
      required: [breweryId, name, city, lat, lng, isFormerMember]
      properties:
        breweryId:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        isFormerMember:
          type: boolean
    TrailList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Trail'
