paths:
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
                    items: { $ref: '#/components/schemas/Badge' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBadge
      summary: A repeated id updates that badge.
      x-roles: [admin]
      tags: [badges, passport, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBadge' }
      responses:
        '201':
          description: The badge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badge' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/BadgeChanges' }
      responses:
        '200':
          description: The badge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badge' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BadgeName: { type: string, minLength: 1, maxLength: 40 }
    BadgeDescription: { type: string, maxLength: 280 }
    BadgeThreshold: { type: integer, minimum: 1, maximum: 9999 }
    NewBadge:
      type: object
      required: [name, threshold]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/BadgeName' }
        description: { $ref: '#/components/schemas/BadgeDescription' }
        threshold: { $ref: '#/components/schemas/BadgeThreshold' }
        iconUrl: { $ref: '#/components/schemas/MediaUrl' }
        archived: { type: boolean }
    BadgeChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        name: { $ref: '#/components/schemas/BadgeName' }
        description: { $ref: '#/components/schemas/BadgeDescription' }
        threshold: { $ref: '#/components/schemas/BadgeThreshold' }
        iconUrl: { $ref: '#/components/schemas/MediaUrl' }
        archived: { type: boolean }
