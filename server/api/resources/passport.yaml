paths:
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
              schema: { $ref: '#/components/schemas/Passport' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/LedgerPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Passport:
      type: object
      required: [stampCount, breweryCount, pointsBalance, stamps, badges]
      properties:
        stampCount: { type: integer }
        breweryCount: { type: integer, description: Active members plus the caller's stamps from former members. }
        pointsBalance: { type: integer }
        stamps:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/Stamp' }
        badges:
          type: array
          description: Active badges and earned archived ones, by threshold.
          items: { $ref: '#/components/schemas/Badge' }
    Stamp:
      type: object
      required: [breweryId, firstCheckInId, stampedAt, breweryName, city, region, timeZone, isFormerMember]
      properties:
        breweryId: { type: string, format: uuid }
        firstCheckInId: { type: string, format: uuid }
        stampedAt: { type: string, format: date-time }
        breweryName: { type: string }
        city: { type: string }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        isFormerMember: { type: boolean }
    Badge:
      type: object
      required: [id, name, description, threshold, archived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        threshold: { type: integer }
        iconUrl: { type: string }
        archived: { type: boolean }
        earnedAt: { type: string, format: date-time, description: Absent while locked. }
    LedgerPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LedgerEntry' }
        nextCursor: { type: string }
    LedgerReason:
      type: string
      enum: [stamp, badge, referral, redeem, refund, adjust]
    LedgerEntry:
      type: object
      required: [id, delta, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/LedgerReason' }
        subjectName: { type: string, description: 'The name of the brewery, badge or prize.' }
        note: { type: string, description: The admin's reason for an adjustment. }
        createdAt: { type: string, format: date-time }
