paths:
  /admin/member-list/preview:
    post:
      operationId: previewMemberList
      summary: Reports what importing the file would do.
      x-roles: [admin]
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MemberListFile' }
      responses:
        '200': { $ref: '#/components/responses/MemberListReport' }
        default: { $ref: '#/components/responses/Error' }
  /admin/member-list/import:
    post:
      operationId: importMemberList
      summary: Applies the file in one transaction.
      x-roles: [admin]
      x-max-body-bytes: 10551296
      tags: [breweries, passport, deals, events, adminSummary]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MemberListFile' }
      responses:
        '200': { $ref: '#/components/responses/MemberListReport' }
        default: { $ref: '#/components/responses/Error' }
  /admin/exports/{report}:
    get:
      operationId: exportReport
      summary: The breweries, the orders to ship, or the visits per brewery.
      x-roles: [admin]
      parameters:
        - name: report
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ReportName' }
      responses:
        '200':
          description: UTF-8 with a byte-order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    MemberListReport:
      description: The outcome of every row.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ImportReport' }
  schemas:
    ErrorCode:
      enum:
        - unreadable_file
        - missing_header
    ReportName: { type: string, enum: [breweries, orders, visits] }
    MemberListFile:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'CSV or .xlsx, of at most 10 MiB and 20,000 rows.' }
    ImportReport:
      type: object
      required: [rows, missingMembers, ignoredColumns]
      properties:
        rows:
          type: array
          items: { $ref: '#/components/schemas/ImportRow' }
        missingMembers:
          type: array
          description: Active members without a row. They are left as they are.
          items: { $ref: '#/components/schemas/MissingMember' }
        ignoredColumns:
          type: array
          items: { type: string }
    MissingMember:
      type: object
      required: [id, name, city]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
    ImportRow:
      type: object
      required: [rowNumber, name, outcome, warnings, changes]
      properties:
        rowNumber: { type: integer }
        name: { type: string }
        outcome: { type: string, enum: [new, changed, unchanged, skipped] }
        skipReason: { type: string }
        similarName: { type: string, description: A brewery that the row probably duplicates. }
        warnings:
          type: array
          items: { type: string }
        changes:
          type: array
          items: { $ref: '#/components/schemas/ImportChange' }
        draft: { $ref: '#/components/schemas/ImportDraft' }
    ImportChange:
      type: object
      required: [column, oldValue, newValue]
      properties:
        column: { type: string }
        oldValue: { type: string }
        newValue: { type: string }
    ImportDraft:
      type: object
      description: The values of a row that was skipped for its coordinates.
      required: [name, address, city, zip, description, isMember]
      properties:
        name: { type: string }
        address: { type: string }
        city: { type: string }
        zip: { type: string }
        description: { type: string }
        isMember: { type: boolean }
        phone: { type: string }
        websiteUrl: { type: string }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
