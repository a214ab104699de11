paths:
  /prizes:
    get:
      operationId: listPrizes
      x-offline: true
      summary: Active prizes, cheapest first, without those picked up at a former member.
      tags: [prizes, breweries]
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrizeList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/prizes:
    get:
      operationId: listAdminPrizes
      x-roles: [admin]
      summary: Every prize, cheapest first.
      tags: [prizes, breweries]
      responses:
        '200':
          description: The prizes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrizeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPrize
      x-roles: [admin]
      tags: [prizes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPrize' }
      responses:
        '201':
          description: The prize.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Prize' }
        default: { $ref: '#/components/responses/Error' }
  /admin/prizes/{id}:
    patch:
      operationId: updatePrize
      x-roles: [admin]
      summary: Changes the given fields. Existing orders keep their title, cost and brewery.
      tags: [prizes]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrizeChanges' }
      responses:
        '200':
          description: The prize.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Prize' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - stock_changed
    ErrorBody:
      properties:
        currentStock: { type: integer, description: With stock_changed. }
    Fulfilment: { type: string, enum: [ship, pickup] }
    PrizeTitle: { type: string, minLength: 1, maxLength: 80 }
    PrizeDescription: { type: string, maxLength: 500 }
    PrizeCost: { type: integer, minimum: 1, maximum: 1000000 }
    PrizeStock: { type: integer, minimum: 0, maximum: 1000000 }
    PrizeVariant: { type: string, maxLength: 30 }
    PrizeVariants:
      type: array
      description: Choices such as shirt sizes. They share the prize's stock.
      maxItems: 20
      x-error-message: List at most 20 options
      items: { $ref: '#/components/schemas/PrizeVariant' }
    PickupBrewery:
      type: object
      required: [id, name, address, city, lat, lng, isFormerMember]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isFormerMember: { type: boolean }
    Prize:
      type: object
      required: [id, title, description, costPoints, stock, fulfilment, variants, active]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        costPoints: { type: integer }
        stock: { type: integer }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        pickupBreweryId: { type: string, format: uuid }
        pickupBrewery: { $ref: '#/components/schemas/PickupBrewery' }
        variants:
          type: array
          items: { type: string }
        photoUrl: { type: string }
        active: { type: boolean, description: False when archived. }
    PrizeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Prize' }
    NewPrize:
      type: object
      required: [title, costPoints, stock, fulfilment]
      properties:
        id: { type: string, format: uuid, description: Makes a retry update the prize that the first attempt created. }
        title: { $ref: '#/components/schemas/PrizeTitle' }
        description: { $ref: '#/components/schemas/PrizeDescription' }
        costPoints: { $ref: '#/components/schemas/PrizeCost' }
        stock: { $ref: '#/components/schemas/PrizeStock' }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        pickupBreweryId: { type: string, format: uuid, description: Required for pickup and ignored for ship. }
        variants: { $ref: '#/components/schemas/PrizeVariants' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        active: { type: boolean, description: True when omitted. }
    PrizeChanges:
      type: object
      properties:
        title: { $ref: '#/components/schemas/PrizeTitle' }
        description: { $ref: '#/components/schemas/PrizeDescription' }
        costPoints: { $ref: '#/components/schemas/PrizeCost' }
        stock: { $ref: '#/components/schemas/PrizeStock' }
        expectedStock:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: |
            The stock that the caller last read. Required with stock. When the two are equal, the
            current stock stays. Otherwise a different current stock is refused with stock_changed.
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        pickupBreweryId: { type: string, format: uuid }
        variants: { $ref: '#/components/schemas/PrizeVariants' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        active: { type: boolean }
