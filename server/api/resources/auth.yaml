paths:
  /auth/register:
    post:
      operationId: register
      security: []
      x-rate-limit: 300
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '201': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      security: []
      x-rate-limit: 600
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The presented token works until its successor is presented.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionReference' }
      responses:
        '200':
          description: New tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the refresh token's session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionReference' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      x-offline: true
      tags: [me]
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    NewSession:
      description: A new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
  schemas:
    ErrorCode:
      enum:
        - wrong_password
        - unknown_email
        - email_taken
        - invalid_refresh_token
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
    Role: { type: string, enum: [visitor, staff, admin] }
    Registration:
      type: object
      required: [email, password, displayName, birthYearConfirmed]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        birthYearConfirmed: { type: boolean, description: Must be true. }
        referralCode: { type: string, maxLength: 32 }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 1024 }
    SessionReference:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [id, authSub, email, displayName, birthYearConfirmed, showOnLeaderboard, role, referralCode, pointsBalance, pointsLifetime, createdAt]
      properties:
        id: { type: string, format: uuid }
        authSub: { type: string, description: The access token's subject. }
        email: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        birthYearConfirmed: { type: boolean }
        showOnLeaderboard: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        staffBreweryId: { type: string, format: uuid }
        referralCode: { type: string }
        referredBy: { type: string, format: uuid }
        pointsBalance: { type: integer }
        pointsLifetime: { type: integer }
        createdAt: { type: string, format: date-time }
