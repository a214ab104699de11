paths:
  /admin/breweries:
    get:
      operationId: listAdminBreweries
      summary: Every brewery by name, with archived ones and former members.
      x-roles: [admin]
      tags: [breweries]
      responses:
        '200':
          description: The breweries.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Brewery' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBrewery
      summary: The region and time zone default from the pin. A repeated id updates that brewery.
      x-roles: [admin]
      tags: [breweries, passport, adminSummary]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBrewery' }
      responses:
        '201':
          description: The brewery.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Brewery' }
        default: { $ref: '#/components/responses/Error' }
  /admin/breweries/{id}:
    patch:
      operationId: updateBrewery
      summary: A moved pin is kept by later imports. A default region or time zone follows the pin.
      x-roles: [admin]
      tags: [breweries, passport, trails, featuredTrails, deals, events, prizes, adminSummary]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BreweryChanges' }
      responses:
        '200':
          description: The brewery.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Brewery' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BreweryName: { type: string, minLength: 1, maxLength: 120 }
    BreweryAddress: { type: string, maxLength: 200 }
    BreweryCity: { type: string, minLength: 1, maxLength: 80 }
    BreweryZip: { type: string, maxLength: 5, pattern: '^([0-9]{5})?$', x-error-message: Enter a 5-digit ZIP code }
    BreweryDescription: { type: string, maxLength: 2000 }
    BreweryPhone: { type: string, maxLength: 40 }
    NewBrewery:
      type: object
      required: [name, city, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/BreweryName' }
        address: { $ref: '#/components/schemas/BreweryAddress' }
        city: { $ref: '#/components/schemas/BreweryCity' }
        zip: { $ref: '#/components/schemas/BreweryZip' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        description: { $ref: '#/components/schemas/BreweryDescription' }
        phone: { $ref: '#/components/schemas/BreweryPhone' }
        websiteUrl: { $ref: '#/components/schemas/WebUrl' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        isMember: { type: boolean }
        archived: { type: boolean }
    BreweryChanges:
      type: object
      description: An omitted field keeps its value.
      properties:
        name: { $ref: '#/components/schemas/BreweryName' }
        address: { $ref: '#/components/schemas/BreweryAddress' }
        city: { $ref: '#/components/schemas/BreweryCity' }
        zip: { $ref: '#/components/schemas/BreweryZip' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        description: { $ref: '#/components/schemas/BreweryDescription' }
        phone: { $ref: '#/components/schemas/BreweryPhone' }
        websiteUrl: { $ref: '#/components/schemas/WebUrl' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        isMember: { type: boolean }
        archived: { type: boolean }
