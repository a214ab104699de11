paths:
  /admin/summary:
    get:
      operationId: getAdminSummary
      summary: The work that is waiting, and what visitors can see.
      x-roles: [admin]
      tags: [adminSummary, orders, support, events, deals, prizes, featuredTrails, breweries]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSummary' }
        default: { $ref: '#/components/responses/Error' }
  /admin/visit-statistics:
    get:
      operationId: getVisitStatistics
      summary: Counts check-ins by capture time, with those that users deleted from their history.
      x-roles: [admin]
      tags: [checkIns, breweries]
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitStatistics' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AdminSummary:
      type: object
      required:
        [pendingOrderCount, openRequestCount, pendingReviewCount, breweryCount, eventCount, dealCount, prizeCount, badgeCount, featuredTrailCount]
      properties:
        pendingOrderCount: { type: integer }
        openRequestCount: { type: integer }
        pendingReviewCount: { type: integer }
        breweryCount: { type: integer, description: Active members. }
        eventCount: { type: integer, description: Neither archived nor ended. }
        dealCount: { type: integer, description: Neither archived nor ended. }
        prizeCount: { type: integer }
        badgeCount: { type: integer }
        featuredTrailCount: { type: integer, description: Published. }
    VisitStatistics:
      type: object
      required: [weeks, rankingDayCount, mostVisited, leastVisited]
      properties:
        weeks:
          type: array
          description: Oldest first, ending with the current week. A week starts on Monday in Central time.
          items: { $ref: '#/components/schemas/WeeklyCheckInCount' }
        rankingDayCount: { type: integer, description: The past days that mostVisited and leastVisited cover. }
        mostVisited:
          type: array
          items: { $ref: '#/components/schemas/BreweryCheckInCount' }
        leastVisited:
          type: array
          items: { $ref: '#/components/schemas/BreweryCheckInCount' }
    WeeklyCheckInCount:
      type: object
      required: [startsAt, checkInCount]
      properties:
        startsAt: { type: string, format: date-time }
        checkInCount: { type: integer }
    BreweryCheckInCount:
      type: object
      required: [id, name, city, checkInCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        checkInCount: { type: integer }
