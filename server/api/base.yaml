openapi: 3.0.3
info:
  title: Brewery Check API
  version: 1.0.0
  description: |
    A list is `{items, nextCursor?}` and an error is `{code, message, fields?}`. A field without a
    value is omitted. Text limits count Unicode code points.

    Tags are the app's cache tags: a GET provides its tags, and any other method invalidates them.
    The app keeps a GET with `x-offline` loaded and stores its result for offline use.

    The server enforces these extensions:
    - `x-roles`: the roles that may call the operation. Default: every signed-in user.
    - `x-rate-limit`: requests per 10 minutes, per user or, signed out, per IP address.
    - `x-max-body-bytes`: the request body limit. Default: 65536.
    - `x-error-message`: the field error for a value that fails the schema.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Succeeds while the process runs.
      security: []
      responses:
        '204': { description: Running. }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: probeReachability
      summary: The app's connectivity probe.
      security: []
      responses:
        '204': { description: Reachable. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Succeeds while PostgreSQL answers.
      security: []
      responses:
        '204': { description: Ready. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ResourceId:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor. A page holds 50 items.
      schema: { type: string, maxLength: 400 }
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Fit to show to the user. }
        fields:
          type: object
          description: Messages by field name. Nested names are joined by dots.
          additionalProperties: { type: string }
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - invalid_access_token
        - forbidden
        - not_found
        - method_not_allowed
        - body_too_large
        - body_incomplete
        - rate_limited
        - service_unavailable
        - internal_error
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Region:
      type: string
      enum: [North Texas, Central Texas, Hill Country, Gulf Coast, East Texas, South Texas, West Texas, Panhandle]
    TimeZone:
      type: string
      description: The default is America/Denver west of `x-mountain-time-longitude`.
      enum: [America/Chicago, America/Denver]
      x-mountain-time-longitude: -104.92
    WebUrl:
      type: string
      description: An http or https URL. An empty string means none.
      maxLength: 500
      pattern: '^([hH][tT][tT][pP][sS]?://[^\s/?#]+\S*)?$'
      x-error-message: Enter a link that starts with https://
