paths:
  /me:
    patch:
      operationId: updateMe
      summary: Changes only the fields that are present.
      tags: [me, leaderboard]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileChanges' }
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - last_admin
    ProfileChanges:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        avatarUrl: { $ref: '#/components/schemas/MediaUrl' }
        showOnLeaderboard: { type: boolean }
