paths:
  /admin/users:
    get:
      operationId: searchUsers
      summary: Newest first. search matches any part of a display name or an email, in any case.
      x-roles: [admin]
      tags: [adminUsers]
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 254 } }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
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
                    items: { $ref: '#/components/schemas/User' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/UserRecord' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/LedgerPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PointsAdjustment' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UserRecord:
      type: object
      required: [user, isExcludedFromLeaderboard, stamps]
      properties:
        user: { $ref: '#/components/schemas/User' }
        isExcludedFromLeaderboard: { type: boolean }
        stamps:
          type: array
          items: { $ref: '#/components/schemas/Stamp' }
    UserChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        role: { $ref: '#/components/schemas/Role' }
        staffBreweryId: { type: string, format: uuid, nullable: true, description: Required for a new staff member and ignored for other roles. }
        isExcludedFromLeaderboard: { type: boolean }
        shouldResetDisplayName: { type: boolean }
        shouldResetAvatar: { type: boolean }
    PointsAdjustment:
      type: object
      required: [id, delta, note]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer, minimum: -100000, maximum: 100000 }
        note: { type: string, minLength: 1, maxLength: 200, description: The reason. The user sees it. }
