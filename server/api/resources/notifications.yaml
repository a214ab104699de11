paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The caller's notifications, newest first.
      x-offline: true
      tags: [notifications]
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
                    items: { $ref: '#/components/schemas/Notification' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [createdUntil]
              properties:
                createdUntil: { type: string, format: date-time, description: The createdAt of the newest one seen. }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /me/push-settings:
    get:
      operationId: getPushSettings
      x-offline: true
      tags: [pushSettings]
      responses:
        '200':
          description: The kinds that are listed but not pushed.
          content:
            application/json:
              schema:
                type: object
                required: [mutedKinds]
                properties:
                  mutedKinds:
                    type: array
                    items: { $ref: '#/components/schemas/NotificationKind' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePushSetting
      tags: [pushSettings]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, isEnabled]
              properties:
                kind: { $ref: '#/components/schemas/NotificationKind' }
                isEnabled: { type: boolean }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Stores the installation's token with the caller's session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, minLength: 1, maxLength: 512 }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NotificationKind: { type: string, enum: [referral, order, support, deal, event, stampReview] }
    Notification:
      type: object
      required: [id, kind, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        subjectId:
          type: string
          format: uuid
          description: The order, the support request or the event. For deal and stampReview, the brewery.
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    LiveMessage:
      type: object
      description: >-
        A message on the websocket at /live. The client's first message is `{"accessToken": "…"}`,
        which the server answers with `ready` or with close code 4401.
      required: [type]
      properties:
        type: { type: string, enum: [ready, invalidate, notification] }
        tags:
          type: array
          description: With invalidate, the tags of the operations whose results changed.
          items: { type: string }
        notification: { $ref: '#/components/schemas/Notification' }
