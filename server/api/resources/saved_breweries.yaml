paths:
  /saved-breweries:
    get:
      operationId: listSavedBreweries
      x-offline: true
      summary: The active members that the caller saved.
      tags: [savedBreweries]
      responses:
        '200':
          description: The saved breweries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedBreweryList' }
        default: { $ref: '#/components/responses/Error' }
  /saved-breweries/{id}:
    put:
      operationId: addSavedBrewery
      summary: Saves the active member with this ID. Repeating the call changes nothing.
      tags: [savedBreweries]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeSavedBrewery
      summary: Succeeds whether or not the brewery with this ID was saved.
      tags: [savedBreweries]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: No longer saved. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SavedBreweryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SavedBrewery' }
    SavedBrewery:
      type: object
      required: [breweryId]
      properties:
        breweryId: { type: string, format: uuid }
