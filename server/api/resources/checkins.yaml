paths:
  /checkins:
    post:
      operationId: createCheckIn
      summary: Idempotent by id. A replay returns the first outcome with the current balance.
      tags: [checkIns, passport, me, ledger, leaderboard]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCheckIn' }
      responses:
        '201':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInOutcome' }
        default: { $ref: '#/components/responses/Error' }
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
                    items: { $ref: '#/components/schemas/CheckIn' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CheckInPhoto' }
      responses:
        '200':
          description: The check-in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckIn' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCheckIn
      summary: Hides the check-in and deletes its photo and note. The stamp and points stay.
      tags: [checkIns]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - distance_exceeded
        - already_checked_in
        - low_accuracy
        - check_in_expired
        - brewery_unavailable
    ErrorBody:
      properties:
        distanceM: { type: integer, description: With distance_exceeded. }
        nextCheckInAt: { type: string, format: date-time, description: With already_checked_in. }
    CheckInNote: { type: string, maxLength: 280 }
    NewCheckIn:
      type: object
      required: [id, breweryId, lat, lng, accuracyM, capturedAt]
      properties:
        id: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0 }
        capturedAt: { type: string, format: date-time }
        sentAt:
          type: string
          format: date-time
          description: From the same clock as capturedAt, so that the clock's error cancels out.
        note: { $ref: '#/components/schemas/CheckInNote' }
        isLocationMocked: { type: boolean }
    CheckIn:
      type: object
      required: [id, userId, breweryId, isNewStamp, pointsAwarded, capturedAt, createdAt, deleted]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double }
        photoUrl: { type: string }
        note: { type: string }
        isNewStamp: { type: boolean }
        pointsAwarded: { type: integer, description: The stamp's points without any badge's. }
        capturedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        deleted: { type: boolean }
    CheckInOutcome:
      type: object
      required: [checkIn, unlockedBadges, pointsBalance, stampCount]
      properties:
        checkIn: { $ref: '#/components/schemas/CheckIn' }
        unlockedBadges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
        pointsBalance: { type: integer }
        stampCount: { type: integer }
    CheckInPhoto:
      type: object
      required: [photoUrl]
      properties:
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
