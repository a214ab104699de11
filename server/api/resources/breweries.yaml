paths:
  /breweries:
    get:
      operationId: listBreweries
      x-offline: true
      summary: Every active member. Honours If-None-Match.
      tags: [breweries]
      responses:
        '200':
          description: The directory.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreweryDirectory' }
        '304': { description: The directory still has the ETag in If-None-Match. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BreweryDirectory:
      type: object
      required: [items, checkInRules, etag]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Brewery' }
        checkInRules: { $ref: '#/components/schemas/CheckInRules' }
        etag: { type: string, description: The value of the ETag header. }
    CheckInRules:
      type: object
      required: [maxDistanceM, maxAccuracyM, maxQueueHours, intervalHours, stampPoints, badgePoints, referralPoints]
      properties:
        maxDistanceM: { type: integer }
        maxAccuracyM: { type: integer }
        maxQueueHours: { type: integer }
        intervalHours: { type: integer }
        stampPoints: { type: integer }
        badgePoints: { type: integer }
        referralPoints: { type: integer }
    Brewery:
      type: object
      required: [id, name, address, city, zip, lat, lng, region, timeZone, description, isMember, archived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        zip: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        description: { type: string }
        phone: { type: string }
        websiteUrl: { type: string }
        photoUrl: { type: string }
        isMember: { type: boolean }
        archived: { type: boolean }
    WeeklyHours:
      type: object
      description: >-
        In the brewery's time zone. A day without ranges is closed. Hours that are absent, or an
        object without days, are unknown.
      additionalProperties: false
      properties:
        mon: { $ref: '#/components/schemas/DailyHours' }
        tue: { $ref: '#/components/schemas/DailyHours' }
        wed: { $ref: '#/components/schemas/DailyHours' }
        thu: { $ref: '#/components/schemas/DailyHours' }
        fri: { $ref: '#/components/schemas/DailyHours' }
        sat: { $ref: '#/components/schemas/DailyHours' }
        sun: { $ref: '#/components/schemas/DailyHours' }
    DailyHours:
      type: array
      maxItems: 4
      items: { $ref: '#/components/schemas/HoursRange' }
    HoursRange:
      type: object
      description: A close at or before the open is on the next day.
      required: [open, close]
      properties:
        open: { $ref: '#/components/schemas/TimeOfDay' }
        close: { $ref: '#/components/schemas/TimeOfDay' }
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      x-error-message: Enter a time from 00:00 to 23:59
