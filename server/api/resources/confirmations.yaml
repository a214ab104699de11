paths:
  /confirm/lookup:
    post:
      operationId: lookUpCode
      summary: Checks a code without consuming it. It is a POST so that codes stay out of URLs.
      x-roles: [staff]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeLookup' }
      responses:
        '200':
          description: A code that the caller can confirm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDetails' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CodeConfirmation' }
      responses:
        '200':
          description: What was confirmed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDetails' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/CounterEntryPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/CounterEntryPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - code_unknown
        - code_expired
        - code_already_used
        - code_cancelled
        - code_wrong_brewery
    ErrorBody:
      properties:
        usedAt: { type: string, format: date-time, description: With code_already_used. }
        codeBreweryId: { type: string, format: uuid, description: With code_wrong_brewery. }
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
        code: { $ref: '#/components/schemas/TypedCode' }
    CodeConfirmation:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
        id: { type: string, format: uuid }
    CodeDetails:
      type: object
      required: [kind, code, title, visitorName, serverTime]
      properties:
        kind: { $ref: '#/components/schemas/CodeKind' }
        code: { type: string }
        title: { type: string }
        visitorName: { type: string, description: The display name. }
        terms: { type: string }
        prizeVariant: { type: string }
        expiresAt: { type: string, format: date-time, description: A pickup code does not expire. }
        confirmedAt: { type: string, format: date-time }
        serverTime: { type: string, format: date-time }
    CounterEntry:
      type: object
      description: It omits the code, which only the visitor can present.
      required: [id, kind, title, visitorName, occurredAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CodeKind' }
        title: { type: string }
        prizeVariant: { type: string }
        visitorName: { type: string, description: Empty for a deleted account. }
        occurredAt: { type: string, format: date-time, description: When it was confirmed or ordered. }
    CounterEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CounterEntry' }
        nextCursor: { type: string }
