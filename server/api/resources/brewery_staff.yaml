paths:
  /admin/breweries/{id}/staff-code:
    get:
      operationId: getStaffCode
      x-roles: [admin]
      tags: [staffCodes, adminUsers]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffCode' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: replaceStaffCode
      summary: Issues a code. The previous one stops working, and current staff keep their role.
      x-roles: [admin]
      tags: [staffCodes]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffCode' }
        default: { $ref: '#/components/responses/Error' }
  /staff/join:
    post:
      operationId: joinStaff
      summary: Makes the caller staff of the code's brewery. An admin is refused, and wrong codes are rate limited.
      tags: [me, confirmations]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffJoinRequest' }
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /staff/brewery:
    patch:
      operationId: updateStaffBrewery
      summary: Edits the caller's own brewery.
      x-roles: [staff]
      tags: [breweries]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffBreweryChanges' }
      responses:
        '200':
          description: The brewery.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Brewery' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - unknown_staff_code
        - already_admin
    StaffCode:
      type: object
      required: [staffCount]
      properties:
        code: { type: string, description: Absent until an admin issues one. }
        staffCount: { type: integer }
    StaffJoinRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 40 }
    StaffBreweryChanges:
      type: object
      description: An omitted field keeps its value.
      additionalProperties: false
      properties:
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        description: { $ref: '#/components/schemas/BreweryDescription' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
