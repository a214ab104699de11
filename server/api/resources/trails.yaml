paths:
  /trails:
    get:
      operationId: listTrails
      x-offline: true
      summary: The caller's trails, newest first.
      tags: [trails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrailList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTrail
      summary: A user has at most 30 trails. A repeated id updates the trail that it created.
      tags: [trails]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTrail' }
      responses:
        '201':
          description: The trail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trail' }
        default: { $ref: '#/components/responses/Error' }
  /trails/{id}:
    patch:
      operationId: updateTrail
      tags: [trails]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrailChanges' }
      responses:
        '200':
          description: The trail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrail
      tags: [trails]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /featured-trails:
    get:
      operationId: listFeaturedTrails
      x-offline: true
      summary: The published featured trails, newest first.
      tags: [featuredTrails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrailList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/featured-trails:
    get:
      operationId: listAdminFeaturedTrails
      x-roles: [admin]
      summary: Every featured trail, drafts included, newest first.
      tags: [featuredTrails, breweries]
      responses:
        '200':
          description: At most 30 trails.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrailList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFeaturedTrail
      x-roles: [admin]
      summary: Creates a draft, with the limits of createTrail.
      tags: [featuredTrails, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTrail' }
      responses:
        '201':
          description: The trail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trail' }
        default: { $ref: '#/components/responses/Error' }
  /admin/featured-trails/{id}:
    patch:
      operationId: updateFeaturedTrail
      x-roles: [admin]
      tags: [featuredTrails, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrailChanges' }
      responses:
        '200':
          description: The trail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFeaturedTrail
      x-roles: [admin]
      tags: [featuredTrails, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum: [trail_limit_reached, too_few_stops]
    TrailName: { type: string, minLength: 1, maxLength: 40 }
    TrailDescription: { type: string, maxLength: 280 }
    TrailBreweryIds:
      type: array
      description: Every stop, in order, each brewery once. A former member is accepted.
      maxItems: 50
      x-error-message: A trail holds up to 50 stops
      items: { type: string, format: uuid }
    NewTrail:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/TrailName' }
        description: { $ref: '#/components/schemas/TrailDescription' }
        breweryIds: { $ref: '#/components/schemas/TrailBreweryIds' }
    TrailChanges:
      type: object
      properties:
        name: { $ref: '#/components/schemas/TrailName' }
        description: { $ref: '#/components/schemas/TrailDescription' }
        breweryIds: { $ref: '#/components/schemas/TrailBreweryIds' }
        isPublished:
          type: boolean
          description: Only a featured trail with at least 2 stops can be published.
    Trail:
      type: object
      required: [id, name, description, isPublished, stops, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent for a featured trail. }
        name: { type: string }
        description: { type: string }
        isPublished: { type: boolean }
        stops:
          type: array
          description: In travel order.
          items: { $ref: '#/components/schemas/TrailStop' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    TrailStop:
      type: object
      description: Carries the brewery's name and position, since the directory omits former members.
      required: [breweryId, name, city, lat, lng, isFormerMember]
      properties:
        breweryId: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isFormerMember: { type: boolean }
    TrailList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Trail' }
