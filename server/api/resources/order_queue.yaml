paths:
  /admin/orders:
    get:
      operationId: listAdminOrders
      x-roles: [admin]
      summary: The orders with one status. Open ones are oldest first, and closed ones newest first.
      tags: [adminOrders]
      parameters:
        - { name: status, in: query, description: pending when omitted., schema: { $ref: '#/components/schemas/OrderStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOrderList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/flagged-orders:
    get:
      operationId: listFlaggedOrders
      x-roles: [admin]
      summary: Every open order that has a flag, oldest first.
      tags: [adminOrders]
      responses:
        '200':
          description: The orders.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOrderList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/orders/{id}/ship:
    post:
      operationId: shipOrder
      x-roles: [admin]
      summary: Marks a pending order shipped and notifies its owner. A repeat only sets a given trackingNumber.
      tags: [adminOrders, adminSummary, orders]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Shipment' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrizeOrder' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Shipment:
      type: object
      properties:
        trackingNumber: { type: string, maxLength: 60, description: An empty string means none. }
    ActivityFlag: { type: string, enum: [mockedLocation, impossibleTravel, deletedReferrals] }
    AdminOrder:
      type: object
      required: [order, flags]
      properties:
        order: { $ref: '#/components/schemas/PrizeOrder' }
        ownerName: { type: string, description: Absent when the account was deleted. }
        flags:
          type: array
          description: Suspicious activity of the owner. Empty for a closed order.
          items: { $ref: '#/components/schemas/ActivityFlag' }
    AdminOrderList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AdminOrder' }
        nextCursor: { type: string }
