paths:
  /events:
    get:
      operationId: listEvents
      x-offline: true
      summary: The events that have not ended, by start time. A former member's events are left out.
      tags: [events, breweries]
      responses:
        '200':
          description: Every upcoming event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/events:
    get:
      operationId: listAdminEvents
      summary: Every event, archived ones included. Upcoming events come first.
      tags: [events]
      x-roles: [admin]
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: The users who saved the host brewery are notified once.
      tags: [events, adminSummary]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /admin/events/{id}:
    put:
      operationId: updateEvent
      summary: Replaces every field, except that an omitted photoUrl keeps the photo.
      tags: [events, adminSummary]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: setEventArchived
      summary: Archives or restores.
      tags: [events, adminSummary]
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
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EventKind:
      type: string
      enum: [festival, brewery]
    EventInput:
      type: object
      description: region and timeZone default to those of the position.
      required: [title, kind, venue, lat, lng, startsAt, endsAt]
      properties:
        id: { type: string, format: uuid, description: Makes a retried creation idempotent. An update ignores it. }
        title: { type: string, minLength: 1, maxLength: 100 }
        description: { type: string, maxLength: 2000 }
        kind: { $ref: '#/components/schemas/EventKind' }
        breweryId: { type: string, format: uuid }
        venue: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        ticketUrl: { $ref: '#/components/schemas/WebUrl' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
    Event:
      type: object
      required: [id, title, description, kind, venue, lat, lng, region, timeZone, startsAt, endsAt, archived]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        kind: { $ref: '#/components/schemas/EventKind' }
        breweryId: { type: string, format: uuid }
        venue: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        ticketUrl: { type: string }
        photoUrl: { type: string }
        archived: { type: boolean }
    EventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Event' }
