paths:
  /stamp-reviews:
    post:
      operationId: requestStampReview
      summary: >-
        Asks an admin for a stamp that a check-in could not earn. Idempotent by id. While a review of
        the same brewery is pending, that review is returned.
      x-rate-limit: 30
      tags: [stampReviews, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewStampReview' }
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StampReview' }
        default: { $ref: '#/components/responses/Error' }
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
                    items: { $ref: '#/components/schemas/StampReview' }
        default: { $ref: '#/components/responses/Error' }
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
                    items: { $ref: '#/components/schemas/QueuedStampReview' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/StampReviewDecision' }
      responses:
        '200':
          description: The decided review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StampReview' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - already_stamped
        - review_limit_reached
        - review_already_decided
    StampReviewStatus: { type: string, enum: [pending, approved, declined] }
    RecordedFix:
      type: object
      description: The position that the phone reported.
      required: [lat, lng, accuracyM]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000 }
        isLocationMocked: { type: boolean }
    NewStampReview:
      type: object
      required: [id, breweryId, capturedAt]
      properties:
        id: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        capturedAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time, description: From the same clock as capturedAt. }
        fix: { $ref: '#/components/schemas/RecordedFix' }
        message: { type: string, maxLength: 280 }
    StampReview:
      type: object
      required: [id, breweryId, capturedAt, message, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        capturedAt: { type: string, format: date-time }
        fix: { $ref: '#/components/schemas/RecordedFix' }
        message: { type: string }
        status: { $ref: '#/components/schemas/StampReviewStatus' }
        createdAt: { type: string, format: date-time }
    QueuedStampReview:
      type: object
      required: [id, review, user, brewery, hasStamp, approvedCount, declinedCount]
      properties:
        id: { type: string, format: uuid }
        review: { $ref: '#/components/schemas/StampReview' }
        user: { $ref: '#/components/schemas/User' }
        brewery: { $ref: '#/components/schemas/Brewery' }
        hasStamp: { type: boolean, description: The user has earned the stamp since asking. }
        approvedCount: { type: integer, description: The user's approved reviews. }
        declinedCount: { type: integer, description: The user's declined reviews. }
    StampReviewDecision:
      type: object
      required: [isApproved]
      properties:
        isApproved: { type: boolean }
