paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG or PNG of at most 10 MiB and 50 megapixels, upright and without metadata.
      x-rate-limit: 60
      # 10 MiB and room for the multipart framing.
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image. It is deleted after 24 hours unless something refers to it.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: The random ID is the only credential.
      security: []
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - name: size
          in: query
          description: full is at most 2048 px on its longer side, and small at most 480 px.
          schema: { type: string, enum: [full, small] }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - unsupported_image
        - image_too_large
        - media_unavailable
    MediaUrl:
      type: string
      description: A URL that POST /media returned to the caller. An empty string means none.
      maxLength: 500
