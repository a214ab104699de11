paths:
  /me:
    patch:
      operationId: updateMe
      summary: Changes only the fields that are present.
      tags: [me, leaderboard, adminUsers]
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
    delete:
      operationId: deleteMe
      summary: Erases the caller's personal data, cancels their open orders and keeps anonymous totals.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Keeps the caller's session and revokes their others.
      x-rate-limit: 30
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/ReferralSummary' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200': { $ref: '#/components/responses/NewSession' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/PrivacyNotice' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - last_admin
        - wrong_reset_code
        - reset_code_expired
    ProfileChanges:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        avatarUrl: { $ref: '#/components/schemas/MediaUrl' }
        showOnLeaderboard: { type: boolean }
    CurrentPassword: { type: string, minLength: 1, maxLength: 1024 }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 32, description: 'In any case, with spaces or hyphens.' }
        password: { $ref: '#/components/schemas/NewPassword' }
    ReferralSummary:
      type: object
      required: [inviteUrl, joinedCount, stampedCount, pointsEarned, pointsPerReferral]
      properties:
        inviteUrl: { type: string }
        joinedCount: { type: integer, description: Accounts registered with the caller's code. }
        stampedCount: { type: integer, description: Those whose first stamp paid the caller. }
        pointsEarned: { type: integer }
        pointsPerReferral: { type: integer }
    PrivacyNotice:
      type: object
      required: [summary, sections]
      properties:
        summary: { type: string }
        sections:
          type: array
          items: { $ref: '#/components/schemas/PrivacySection' }
    PrivacySection:
      type: object
      required: [title, paragraphs]
      properties:
        title: { type: string }
        paragraphs:
          type: array
          items: { type: string }
