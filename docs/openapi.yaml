openapi: 3.1.0
info:
  title: Zwickel server API
  version: "1"
servers:
  - url: /api
security:
  - bearer: []
paths:
  /health:
    get:
      summary: Identify the server
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [serverId, name, apiVersion, time]
                properties:
                  serverId: { type: string, format: uuid }
                  name: { type: string }
                  apiVersion: { const: 1 }
                  time: { type: string, format: date-time }
        default: { $ref: "#/components/responses/Error" }
  /sessions:
    post:
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username: { type: string }
                password: { type: string }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, username, expiresAt, permissions]
                properties:
                  token: { type: string }
                  username: { type: string }
                  expiresAt: { type: string, format: date-time }
                  permissions:
                    type: array
                    items:
                      {
                        enum:
                          [
                            logReadings,
                            recordHaccp,
                            adjustStock,
                            seeOrders,
                            manageControlPoints,
                            manageUsers,
                          ],
                      }
        default: { $ref: "#/components/responses/Error" }
  /sessions/current:
    delete:
      summary: Sign out, also from web sessions made with this token
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /web-tickets:
    post:
      summary: Create a URL that signs a web view in, once and within 60 seconds
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [path]
              properties:
                path: { type: string }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /attention:
    get:
      summary: List what is due, most urgent first
      parameters:
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/AttentionItem" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /tanks:
    get:
      summary: List tanks in round order
      parameters:
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Tank" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /batches:
    get:
      summary: List batches, latest brew date first
      parameters:
        - name: status
          in: query
          schema:
            {
              enum:
                [planned, brewing, fermenting, conditioning, packaged, closed],
            }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Batch" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /batches/{id}:
    get:
      summary: Get a batch
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Batch" }
        default: { $ref: "#/components/responses/Error" }
  /batches/{id}/readings:
    get:
      summary: List a batch's readings, newest first
      parameters:
        - { $ref: "#/components/parameters/id" }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Reading" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /batches/{id}/curve:
    get:
      summary: Get a batch's gravity curve, oldest first, thinned to about 250 readings
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [points]
                properties:
                  points:
                    type: array
                    items: { $ref: "#/components/schemas/CurvePoint" }
        default: { $ref: "#/components/responses/Error" }
  /readings:
    post:
      summary: Log a reading. A repeat returns 200, or 409 if its content differs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, batchId, tankId, takenAt]
              properties:
                id: { type: string, pattern: "^[\\w-]{1,64}$" }
                batchId: { type: string, format: uuid }
                tankId: { type: string, format: uuid }
                takenAt: { type: string, format: date-time }
                gravitySG:
                  { type: [number, "null"], minimum: 0.99, maximum: 1.2 }
                temperatureC:
                  { type: [number, "null"], minimum: -5, maximum: 100 }
                pH: { type: [number, "null"], minimum: 2, maximum: 8 }
                note: { type: string, maxLength: 500 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Reading" }
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Reading" }
        default: { $ref: "#/components/responses/Error" }
  /lookup:
    get:
      summary: Find the best match for `code`, and all matches for `code` and `also`
      parameters:
        - name: code
          in: query
          required: true
          schema: { type: string }
        - name: also
          in: query
          schema:
            type: array
            items: { type: string }
            maxItems: 99
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [code, kind, refId, record, matches]
                properties:
                  code: { type: string }
                  kind: { enum: [lot, keg, item, none] }
                  refId: { type: [string, "null"], format: uuid }
                  record:
                    oneOf:
                      - { $ref: "#/components/schemas/Lot" }
                      - { $ref: "#/components/schemas/Keg" }
                      - { $ref: "#/components/schemas/Item" }
                      - { type: "null" }
                  matches:
                    type: array
                    items: { $ref: "#/components/schemas/Match" }
        default: { $ref: "#/components/responses/Error" }
  /lots:
    get:
      summary: List lots, newest first, or one item's by best-before date
      parameters:
        - name: q
          in: query
          schema: { type: string }
        - name: itemId
          in: query
          schema: { type: string, format: uuid }
        - name: batchId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Lot" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /lots/{id}:
    get:
      summary: Get a lot
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Lot" }
        default: { $ref: "#/components/responses/Error" }
  /kegs:
    get:
      summary: List kegs by code
      parameters:
        - name: lotId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Keg" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /kegs/{id}:
    get:
      summary: Get a keg
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Keg" }
        default: { $ref: "#/components/responses/Error" }
  /items:
    get:
      summary: List stock items by name
      parameters:
        - name: q
          in: query
          schema: { type: string }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Item" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /items/{id}:
    get:
      summary: Get a stock item
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Item" }
        default: { $ref: "#/components/responses/Error" }
  /stock-adjustments:
    post:
      summary: Adjust stock
      parameters:
        - { $ref: "#/components/parameters/idempotencyKey" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [itemId, delta, reason]
              properties:
                itemId: { type: string, format: uuid }
                lotId: { type: [string, "null"], format: uuid }
                delta: { type: number }
                reason: { type: string, maxLength: 200 }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [itemId, lotId, delta, reason, onHand]
                properties:
                  itemId: { type: string, format: uuid }
                  lotId: { type: [string, "null"], format: uuid }
                  delta: { type: number }
                  reason: { type: string }
                  onHand: { type: number }
        default: { $ref: "#/components/responses/Error" }
  /orders:
    get:
      summary: List orders, unfinished ones first
      parameters:
        - name: status
          in: query
          schema: { enum: [open, picked, delivered, cancelled] }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/Order" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /orders/{id}:
    get:
      summary: Get an order
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Order" }
        default: { $ref: "#/components/responses/Error" }
  /haccp/points:
    get:
      summary: List control points by name
      parameters:
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/HaccpPoint" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
  /haccp/points/{id}:
    get:
      summary: Get a control point
      parameters:
        - { $ref: "#/components/parameters/id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HaccpPoint" }
        default: { $ref: "#/components/responses/Error" }
  /haccp/records:
    get:
      summary: List checks, newest first
      parameters:
        - name: pointId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: "#/components/parameters/cursor" }
        - { $ref: "#/components/parameters/limit" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/components/schemas/HaccpRecord" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "#/components/responses/Error" }
    post:
      summary: Record a check
      parameters:
        - { $ref: "#/components/parameters/idempotencyKey" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pointId, value]
              properties:
                pointId: { type: string, format: uuid }
                value: { type: number }
                correctiveAction: { type: [string, "null"] }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HaccpRecord" }
        default: { $ref: "#/components/responses/Error" }
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  parameters:
    id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    cursor:
      name: cursor
      in: query
      schema: { type: string }
    limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
    idempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns the first response and writes nothing.
      schema: { type: string, maxLength: 200 }
  responses:
    Error:
      description: An error with a user-facing message.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [code, message]
            properties:
              code: { type: string }
              message: { type: string }
              fields:
                type: object
                additionalProperties: { type: string }
  schemas:
    Tank:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          capacityL,
          roundPosition,
          currentBatchId,
          currentBatch,
          lastReading,
          lastValues,
          readingDueAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        capacityL: { type: number }
        roundPosition: { type: number }
        currentBatchId: { type: [string, "null"], format: uuid }
        currentBatch:
          oneOf:
            - { $ref: "#/components/schemas/Batch" }
            - { type: "null" }
        lastReading:
          oneOf:
            - { $ref: "#/components/schemas/Reading" }
            - { type: "null" }
        lastValues:
          description: The latest value of each measure, from whichever reading has it.
          type: object
          additionalProperties: false
          required: [gravitySG, temperatureC, pH]
          properties:
            gravitySG: { type: [number, "null"] }
            temperatureC: { type: [number, "null"] }
            pH: { type: [number, "null"] }
        readingDueAt: { type: [string, "null"], format: date-time }
    Batch:
      type: object
      additionalProperties: false
      required: [id, code, recipeName, tankId, tankName, status, brewDate]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        recipeName: { type: string }
        tankId: { type: [string, "null"], format: uuid }
        tankName: { type: [string, "null"] }
        status:
          {
            enum:
              [planned, brewing, fermenting, conditioning, packaged, closed],
          }
        brewDate: { type: string, format: date }
    Reading:
      type: object
      additionalProperties: false
      required:
        [id, batchId, tankId, takenAt, gravitySG, temperatureC, pH, note, by]
      properties:
        id: { type: string }
        batchId: { type: string, format: uuid }
        tankId: { type: string, format: uuid }
        takenAt: { type: string, format: date-time }
        gravitySG: { type: [number, "null"] }
        temperatureC: { type: [number, "null"] }
        pH: { type: [number, "null"] }
        note: { type: string }
        by: { type: string }
    CurvePoint:
      type: object
      additionalProperties: false
      required: [id, takenAt, gravitySG, temperatureC, pH]
      properties:
        id: { type: string }
        takenAt: { type: string, format: date-time }
        gravitySG: { type: number }
        temperatureC: { type: [number, "null"] }
        pH: { type: [number, "null"] }
    Item:
      type: object
      additionalProperties: false
      required: [id, name, sku, barcode, onHand, unit, minLevel]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        barcode: { type: [string, "null"] }
        onHand: { type: number }
        unit: { type: string }
        minLevel: { type: number }
    Lot:
      type: object
      additionalProperties: false
      required:
        [
          id,
          code,
          itemId,
          item,
          batchId,
          batchCode,
          quantity,
          bestBefore,
          location,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        itemId: { type: string, format: uuid }
        item: { $ref: "#/components/schemas/Item" }
        batchId: { type: [string, "null"], format: uuid }
        batchCode: { type: [string, "null"] }
        quantity: { type: number }
        bestBefore: { type: [string, "null"], format: date }
        location: { type: string }
    Keg:
      type: object
      additionalProperties: false
      required: [id, code, sizeL, state, lotId, lot]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        sizeL: { type: number }
        state: { enum: [empty, filled, at_customer, cleaning] }
        lotId: { type: [string, "null"], format: uuid }
        lot:
          oneOf:
            - { $ref: "#/components/schemas/Lot" }
            - { type: "null" }
    Order:
      type: object
      additionalProperties: false
      required: [id, customerLabel, status, dueDate, lines]
      properties:
        id: { type: string, format: uuid }
        customerLabel: { type: string }
        status: { enum: [open, picked, delivered, cancelled] }
        dueDate: { type: string, format: date }
        lines:
          type: array
          items: { $ref: "#/components/schemas/OrderLine" }
    OrderLine:
      type: object
      additionalProperties: false
      required: [itemId, qty, name, unit]
      properties:
        itemId: { type: string, format: uuid }
        qty: { type: number }
        name: { type: string }
        unit: { type: string }
    HaccpPoint:
      type: object
      additionalProperties: false
      required:
        [id, name, minValue, maxValue, unit, frequency, dueAt, lastRecord]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        minValue: { type: [number, "null"] }
        maxValue: { type: [number, "null"] }
        unit: { type: string }
        frequency: { type: string }
        dueAt: { type: [string, "null"], format: date-time }
        lastRecord:
          oneOf:
            - { $ref: "#/components/schemas/HaccpRecord" }
            - { type: "null" }
    HaccpRecord:
      type: object
      additionalProperties: false
      required:
        [
          id,
          pointId,
          pointName,
          recordedAt,
          value,
          minValue,
          maxValue,
          unit,
          passed,
          correctiveAction,
          by,
        ]
      properties:
        id: { type: string, format: uuid }
        pointId: { type: string, format: uuid }
        pointName: { type: string }
        recordedAt: { type: string, format: date-time }
        value: { type: number }
        minValue: { type: [number, "null"] }
        maxValue: { type: [number, "null"] }
        unit: { type: string }
        passed: { type: boolean }
        correctiveAction: { type: [string, "null"] }
        by: { type: string }
    AttentionItem:
      type: object
      additionalProperties: false
      required: [kind, refId, title, detail, dueAt]
      properties:
        kind: { enum: [reading_due, haccp_due, low_stock, order_due] }
        refId:
          {
            type: string,
            format: uuid,
            description: "A tank, control point, item or order.",
          }
        title: { type: string }
        detail: { type: string }
        dueAt: { type: string, format: date-time }
    Match:
      type: object
      additionalProperties: false
      required: [code, kind, refId, record]
      properties:
        code: { type: string }
        kind: { enum: [lot, keg, item] }
        refId: { type: string, format: uuid }
        record:
          oneOf:
            - { $ref: "#/components/schemas/Lot" }
            - { $ref: "#/components/schemas/Keg" }
            - { $ref: "#/components/schemas/Item" }
