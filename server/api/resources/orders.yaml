paths:
  /prizes/{id}/redeem:
    post:
      operationId: redeemPrize
      summary: Idempotent by the body's id, which becomes the order's. A replay returns that order.
      x-rate-limit: 120
      tags: [orders, prizes, passport, me, ledger]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Redemption' }
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrizeOrder' }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    get:
      operationId: listOrders
      x-offline: true
      summary: All the caller's open orders, newest first, then the 100 most recently closed.
      tags: [orders]
      responses:
        '200':
          description: The orders.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/PrizeOrder' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: For the owner or an admin. Refunds and restores the stock once; a repeat returns the order.
      tags: [orders, prizes, passport, me, ledger, adminOrders, adminSummary, adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrizeOrder' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - insufficient_points
        - out_of_stock
        - prize_unavailable
        - cost_changed
        - order_closed
    OrderStatus: { type: string, enum: [pending, shipped, pickupReady, collected, cancelled] }
    ShippingAddress:
      type: object
      required: [line1, city, state, zip]
      properties:
        line1: { type: string, minLength: 1, maxLength: 100 }
        line2: { type: string, maxLength: 100 }
        city: { type: string, minLength: 1, maxLength: 80 }
        state:
          type: string
          description: A US state or territory, by name or postal code in any case. Stored as the code.
          minLength: 1
          maxLength: 40
        zip:
          type: string
          description: A ZIP or ZIP+4. Stored as 78701 or 78701-1234.
          maxLength: 16
          pattern: '^\s*[0-9]{5}([- ]?[0-9]{4}|-)?\s*$'
          x-error-message: Enter a ZIP code like 78701
    Redemption:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        shippingName: { type: string, maxLength: 80, description: Required with shippingAddress for a shipped prize. }
        shippingAddress: { $ref: '#/components/schemas/ShippingAddress' }
        prizeVariant: { $ref: '#/components/schemas/PrizeVariant' }
        expectedCostPoints:
          type: integer
          minimum: 1
          maximum: 1000000
          description: The cost that the user confirmed. Another current cost is refused with cost_changed.
    PrizeOrder:
      type: object
      required: [id, userId, prizeId, prizeTitle, costPoints, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        prizeId: { type: string, format: uuid }
        prizeTitle: { type: string }
        prizePhotoUrl: { type: string }
        prizeVariant: { type: string }
        costPoints: { type: integer, description: The price paid. }
        status: { $ref: '#/components/schemas/OrderStatus' }
        shippingName: { type: string }
        shippingAddress: { $ref: '#/components/schemas/ShippingAddress' }
        trackingNumber: { type: string }
        pickupBrewery: { $ref: '#/components/schemas/PickupBrewery' }
        code: { type: string, description: The pickup code. }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time, description: 'When it was shipped, collected or cancelled.' }
