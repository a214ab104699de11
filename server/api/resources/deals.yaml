paths:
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
                    items: { $ref: '#/components/schemas/ActiveDeal' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/DealUse' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/DealUse' }
        default: { $ref: '#/components/responses/Error' }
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
                    items: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDeal
      summary: The users who saved the brewery are notified once, when the deal starts.
      tags: [deals, adminSummary]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DealInput' }
      responses:
        '201':
          description: The deal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/DealInput' }
      responses:
        '200':
          description: The deal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ArchivedState' }
      responses:
        '200':
          description: The deal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deal' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - deal_unavailable
        - deal_limit_reached
    ArchivedState:
      type: object
      required: [archived]
      additionalProperties: false
      properties:
        archived: { type: boolean }
    DealInput:
      type: object
      required: [breweryId, title, startsAt, endsAt, perUserLimit]
      properties:
        id: { type: string, format: uuid, description: Makes a retried creation idempotent. An update ignores it. }
        breweryId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 80 }
        terms: { type: string, maxLength: 500 }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        perUserLimit: { type: integer, minimum: 1, maximum: 1000 }
    Deal:
      type: object
      required: [id, breweryId, breweryName, title, terms, startsAt, endsAt, timeZone, perUserLimit, archived, confirmedUseCount]
      properties:
        id: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        breweryName: { type: string }
        title: { type: string }
        terms: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        perUserLimit: { type: integer }
        archived: { type: boolean }
        confirmedUseCount: { type: integer, description: By all users. }
    ActiveDeal:
      type: object
      required: [id, breweryId, title, terms, startsAt, endsAt, perUserLimit, usesLeft]
      properties:
        id: { type: string, format: uuid }
        breweryId: { type: string, format: uuid }
        title: { type: string }
        terms: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        perUserLimit: { type: integer }
        usesLeft: { type: integer, description: perUserLimit minus the caller's confirmed uses. liveUse holds one of them. }
        liveUse: { $ref: '#/components/schemas/DealUse' }
    DealUse:
      type: object
      required: [id, dealId, userId, code, issuedAt, expiresAt, status, serverTime]
      properties:
        id: { type: string, format: uuid }
        dealId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        code: { type: string }
        issuedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        status: { type: string, enum: [issued, confirmed, expired] }
        confirmedAt: { type: string, format: date-time }
        confirmedBy: { type: string, format: uuid }
        serverTime: { type: string, format: date-time, description: The time of this response. The countdown starts from it. }
