paths:
  /support:
    post:
      operationId: createSupportRequest
      summary: Works signed in or out. Idempotent by id.
      security: [{}, { bearerAuth: [] }]
      x-rate-limit: 20
      tags: [support, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSupportRequest' }
      responses:
        '201': { $ref: '#/components/responses/SingleSupportRequest' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listSupportRequests
      summary: The requests that the caller sent while signed in, newest first.
      tags: [support]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/SupportRequestPage' }
        default: { $ref: '#/components/responses/Error' }
  /support/{id}:
    get:
      operationId: getSupportRequest
      summary: The caller's own request, or any request for an admin.
      tags: [support]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200': { $ref: '#/components/responses/SingleSupportRequest' }
        default: { $ref: '#/components/responses/Error' }
  /admin/support:
    get:
      operationId: listSupportInbox
      summary: Open requests oldest first, or closed requests newest first.
      x-roles: [admin]
      tags: [support]
      parameters:
        - { name: status, in: query, description: 'Default: open.', schema: { $ref: '#/components/schemas/SupportStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/SupportRequestPage' }
        default: { $ref: '#/components/responses/Error' }
  /admin/support/{id}:
    patch:
      operationId: setSupportStatus
      summary: Closes or reopens the request.
      x-roles: [admin]
      tags: [support, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportStatusChange' }
      responses:
        '200': { $ref: '#/components/responses/SingleSupportRequest' }
        default: { $ref: '#/components/responses/Error' }
  /admin/support/{id}/replies:
    post:
      operationId: createSupportReply
      summary: Mails the reply, and notifies a sender who was signed in. Idempotent by the body's id.
      x-roles: [admin]
      tags: [support, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSupportReply' }
      responses:
        '201': { $ref: '#/components/responses/SingleSupportRequest' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    SingleSupportRequest:
      description: The request with its replies.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SupportRequest' }
    SupportRequestPage:
      description: One page.
      content:
        application/json:
          schema:
            type: object
            required: [items]
            properties:
              items:
                type: array
                items: { $ref: '#/components/schemas/SupportRequest' }
              nextCursor: { type: string }
  schemas:
    SupportTopic: { type: string, enum: [login, points, prize, other] }
    SupportStatus: { type: string, enum: [open, closed] }
    SupportMessage: { type: string, minLength: 1, maxLength: 4000 }
    NewSupportRequest:
      type: object
      required: [topic, message, appVersion]
      description: email is required signed out. A signed-in request uses the account's email.
      properties:
        id: { type: string, format: uuid }
        email: { $ref: '#/components/schemas/Email' }
        topic: { $ref: '#/components/schemas/SupportTopic' }
        message: { $ref: '#/components/schemas/SupportMessage' }
        appVersion: { type: string, maxLength: 100 }
    NewSupportReply:
      type: object
      required: [message]
      properties:
        id: { type: string, format: uuid }
        message: { $ref: '#/components/schemas/SupportMessage' }
        closesRequest: { type: boolean }
    SupportStatusChange:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/SupportStatus' }
    SupportRequest:
      type: object
      required: [id, email, topic, message, appVersion, status, createdAt, replies]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent when sent signed out. }
        displayName: { type: string, description: Absent when sent signed out. }
        email: { type: string }
        topic: { $ref: '#/components/schemas/SupportTopic' }
        message: { type: string }
        appVersion: { type: string }
        status: { $ref: '#/components/schemas/SupportStatus' }
        createdAt: { type: string, format: date-time }
        replies:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/SupportReply' }
    SupportReply:
      type: object
      required: [id, message, createdAt]
      properties:
        id: { type: string, format: uuid }
        message: { type: string }
        createdAt: { type: string, format: date-time }
