openapi: 3.1.0
info:
  title: Trapline API
  version: 1.0.0
  description: |
    One record is a bare object and a list is `{items, nextCursor}`. A role that is not
    in an operation's `x-roles` gets 403, and a record outside the caller's scope gets 404.

    The client creates the UUID of each job, photo, ticket, invoice and inspection.
    Creation answers 201. The same author and body again answer 200 with the stored
    record. The same id with another author or body answers 409 `id_conflict`.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answer 200 while the database answers
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: '#/components/responses/Error'}

  /auth/login:
    post:
      operationId: signIn
      summary: Create a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [username, password]
              properties:
                username: {$ref: '#/components/schemas/Name'}
                password: {$ref: '#/components/schemas/Name'}
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema:
                type: object
                required: [token, user]
                properties:
                  token: {type: string}
                  user: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      x-roles: [driver, assistant, operator, inspector]
      summary: Revoke the caller's session token
      responses:
        '204': {description: The token is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /auth/me:
    get:
      operationId: getCurrentUser
      x-roles: [driver, assistant, operator, inspector]
      summary: Get the caller's user record
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}

  /requests:
    get:
      operationId: listRequests
      x-roles: [driver, assistant, inspector]
      summary: List service requests, latest `scheduledAt` first
      description: A crew sees its driver's requests. An inspector sees all.
      parameters:
        - name: status
          in: query
          allowReserved: true
          explode: false
          schema:
            type: array
            items: {$ref: '#/components/schemas/RequestStatus'}
        - $ref: '#/components/parameters/ActiveSince'
        - $ref: '#/components/parameters/EntityId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/ServiceRequest'}
                  nextCursor: {type: [string, 'null']}
        default: {$ref: '#/components/responses/Error'}
  /requests/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getRequest
      x-roles: [driver, assistant, inspector]
      summary: Get a service request
      responses:
        '200': {$ref: '#/components/responses/ServiceRequest'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: startRequest
      x-roles: [driver, assistant]
      summary: Start a request
      description: A request that has already been started is returned unchanged. A cancelled one answers 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: {type: string, enum: [in_progress]}
                startedAt: {$ref: '#/components/schemas/Timestamp'}
      responses:
        '200': {$ref: '#/components/responses/ServiceRequest'}
        default: {$ref: '#/components/responses/Error'}
  /requests/{id}/service-record:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getServiceRecord
      x-roles: [driver, assistant, inspector]
      summary: Get the service record of a request
      responses:
        '200': {$ref: '#/components/responses/Document'}
        default: {$ref: '#/components/responses/Error'}

  /trap-jobs:
    get:
      operationId: listTankerLoad
      x-roles: [driver, assistant]
      summary: List the cleaned jobs on the crew's tanker that are on no ticket
      description: Includes the jobs of earlier shifts. The list is empty for a crew with no tanker.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of jobs, latest `cleanedAt` first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/TrapJob'}
                  nextCursor: {type: [string, 'null']}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTrapJob
      x-roles: [driver, assistant]
      summary: Record a cleaned or skipped trap
      description: The server keeps a copy of a well-formed job that it refuses.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewTrapJob'}
      responses:
        '200': {$ref: '#/components/responses/TrapJob'}
        '201': {$ref: '#/components/responses/TrapJob'}
        default: {$ref: '#/components/responses/Error'}
  /trap-jobs/{id}/correct:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: correctTrapJob
      x-roles: [driver, assistant]
      summary: Correct the volume of a job that is on no ticket
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [volumeL, reason]
              properties:
                volumeL: {$ref: '#/components/schemas/Litres'}
                reason: {$ref: '#/components/schemas/Text'}
      responses:
        '200': {$ref: '#/components/responses/TrapJob'}
        default: {$ref: '#/components/responses/Error'}

  /photos:
    post:
      operationId: uploadPhoto
      x-roles: [driver, assistant, inspector]
      summary: Upload a photo that the caller's job or inspection declared
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, file]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                file: {type: string, format: binary}
      responses:
        '200': {$ref: '#/components/responses/Photo'}
        '201': {$ref: '#/components/responses/Photo'}
        default: {$ref: '#/components/responses/Error'}
  /photos/{id}/{size}:
    get:
      operationId: getPhotoFile
      summary: Get a photo file by a signed URL from a `Photo`
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: path
          required: true
          schema: {type: string, enum: [full, thumbnail]}
        - {name: expires, in: query, required: true, schema: {type: integer}}
        - {name: signature, in: query, required: true, schema: {type: string}}
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}

  /plants:
    get:
      operationId: listPlants
      x-roles: [driver, assistant]
      summary: List the plants that take discharges
      responses:
        '200':
          description: All plants, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/NamedReference'}
                  nextCursor: {type: 'null'}
        default: {$ref: '#/components/responses/Error'}

  /tickets:
    get:
      operationId: listTickets
      x-roles: [driver, assistant, operator]
      summary: List discharge tickets, oldest first
      description: |
        A crew sees its driver's tickets and those of its current tanker. An operator
        sees the tickets of their plant. `plate`, `number` and `nfcTagId` ignore case,
        accents, separators and digit script.
      parameters:
        - name: plate
          in: query
          allowReserved: true
          schema: {$ref: '#/components/schemas/Name'}
        - name: number
          in: query
          allowReserved: true
          schema: {$ref: '#/components/schemas/Name'}
        - name: nfcTagId
          in: query
          allowReserved: true
          schema: {$ref: '#/components/schemas/Name'}
        - {name: tankerId, in: query, schema: {$ref: '#/components/schemas/Id'}}
        - name: status
          in: query
          allowReserved: true
          explode: false
          schema:
            type: array
            items: {$ref: '#/components/schemas/TicketStatus'}
        - {name: isBilled, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/ActiveSince'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of tickets.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Ticket'}
                  nextCursor: {type: [string, 'null']}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTicket
      x-roles: [driver, assistant]
      summary: Submit jobs on the crew's tanker for discharge
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, jobIds, plantId]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                jobIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  uniqueItems: true
                  items: {$ref: '#/components/schemas/Id'}
                plantId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        '201': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTicket
      x-roles: [driver, assistant, operator]
      summary: Get a ticket with its jobs
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: approveTicket
      x-roles: [operator]
      summary: Approve a pending ticket
      requestBody: {$ref: '#/components/requestBodies/Measurement'}
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rejectTicket
      x-roles: [operator]
      summary: Reject a pending or approved ticket and release its jobs
      requestBody: {$ref: '#/components/requestBodies/Reason'}
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/discharge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: dischargeTicket
      x-roles: [operator]
      summary: Mark an approved ticket as discharged
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/correct:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: correctTicket
      x-roles: [operator]
      summary: Correct the measurement of an approved or discharged ticket that has no issued invoice
      requestBody: {$ref: '#/components/requestBodies/Measurement'}
      responses:
        '200': {$ref: '#/components/responses/TicketDetail'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/charge:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTicketCharge
      x-roles: [operator]
      summary: Calculate the charge of an approved or discharged ticket
      responses:
        '200':
          description: The charge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Charge'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/manifest:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTicketManifest
      x-roles: [driver, assistant, operator]
      summary: Get the waste manifest of a ticket
      responses:
        '200': {$ref: '#/components/responses/Document'}
        default: {$ref: '#/components/responses/Error'}

  /tariffs:
    get:
      operationId: listTariffs
      x-roles: [operator]
      summary: List the tariff in force for each grade
      parameters:
        - name: at
          in: query
          allowReserved: true
          description: Defaults to the current time.
          schema: {$ref: '#/components/schemas/Timestamp'}
      responses:
        '200':
          description: At most one tariff per grade.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Tariff'}
                  nextCursor: {type: 'null'}
        default: {$ref: '#/components/responses/Error'}

  /invoices:
    get:
      operationId: listInvoices
      x-roles: [operator]
      summary: List the plant's invoices of one day, latest first
      parameters:
        - name: date
          in: query
          description: A day in `TIME_ZONE`. Defaults to the current day.
          schema: {$ref: '#/components/schemas/CalendarDate'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of invoices, with the totals of the whole day.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvoicePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: issueInvoice
      x-roles: [operator]
      summary: Issue the invoice of an approved or discharged ticket
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, ticketId]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                ticketId: {$ref: '#/components/schemas/Id'}
                expectedAmount: {$ref: '#/components/schemas/Money'}
      responses:
        '200': {$ref: '#/components/responses/Invoice'}
        '201': {$ref: '#/components/responses/Invoice'}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInvoice
      x-roles: [operator]
      summary: Get an invoice
      responses:
        '200': {$ref: '#/components/responses/Invoice'}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{id}/void:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: voidInvoice
      x-roles: [operator]
      summary: Void an issued invoice
      requestBody: {$ref: '#/components/requestBodies/Reason'}
      responses:
        '200': {$ref: '#/components/responses/Invoice'}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{id}/document:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInvoiceDocument
      x-roles: [operator]
      summary: Get an invoice as a PDF
      responses:
        '200': {$ref: '#/components/responses/Document'}
        default: {$ref: '#/components/responses/Error'}

  /push-messages:
    get:
      operationId: pollPushMessages
      x-roles: [driver, assistant]
      summary: Wait for status changes of the crew's tickets
      description: |
        Without `cursor` the call returns at once, with no items and the current cursor.
        With one it returns when a later message exists, or with no items after 25 seconds.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The messages after `cursor`, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/PushMessage'}
                  nextCursor: {type: string}
        default: {$ref: '#/components/responses/Error'}

  /entities:
    get:
      operationId: listEntities
      x-roles: [inspector]
      summary: List entities for the offline cache
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/SyncLimit'
      responses:
        '200':
          description: One page of entities, by id.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/SyncPage'
                  - type: object
                    required: [items]
                    properties:
                      items:
                        type: array
                        items: {$ref: '#/components/schemas/Entity'}
        default: {$ref: '#/components/responses/Error'}
  /traps:
    get:
      operationId: listTraps
      x-roles: [inspector]
      summary: List traps for the offline cache
      parameters:
        - $ref: '#/components/parameters/UpdatedSince'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/SyncLimit'
      responses:
        '200':
          description: One page of traps, by id.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/SyncPage'
                  - type: object
                    required: [items]
                    properties:
                      items:
                        type: array
                        items: {$ref: '#/components/schemas/Trap'}
        default: {$ref: '#/components/responses/Error'}

  /inspections:
    get:
      operationId: listInspections
      x-roles: [inspector]
      summary: List inspections, latest `inspectedAt` first
      parameters:
        - $ref: '#/components/parameters/EntityId'
        - {
            name: inspectorId,
            in: query,
            schema: {$ref: '#/components/schemas/Id'},
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of inspections.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Inspection'}
                  nextCursor: {type: [string, 'null']}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInspection
      x-roles: [inspector]
      summary: Submit an inspection report
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewInspection'}
      responses:
        '200': {$ref: '#/components/responses/Inspection'}
        '201': {$ref: '#/components/responses/Inspection'}
        default: {$ref: '#/components/responses/Error'}
  /inspections/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInspection
      x-roles: [inspector]
      summary: Get an inspection
      responses:
        '200': {$ref: '#/components/responses/Inspection'}
        default: {$ref: '#/components/responses/Error'}
  /inspections/{id}/report:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInspectionReport
      x-roles: [inspector]
      summary: Get an inspection report as a PDF
      responses:
        '200': {$ref: '#/components/responses/Document'}
        default: {$ref: '#/components/responses/Error'}

  /admin/imports/{resource}:
    post:
      operationId: importRows
      summary: Create or update records by their key, all or nothing
      security:
        - apiKey: []
      parameters:
        - name: resource
          in: path
          required: true
          schema:
            type: string
            enum:
              [companies, tankers, users, entities, traps, tariffs, requests]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [rows]
              properties:
                rows:
                  type: array
                  description: One object per row, with the import's column names as keys.
                  items:
                    type: object
                    additionalProperties:
                      anyOf:
                        [
                          {type: string},
                          {type: number},
                          {type: boolean},
                          {type: 'null'},
                        ]
                dryRun: {type: boolean}
                skipInvalid: {type: boolean}
                dateOrder: {type: string, enum: [dmy, mdy]}
      responses:
        '200':
          description: The row counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default: {$ref: '#/components/responses/Error'}
  /admin/exports/{resource}:
    get:
      operationId: exportRows
      summary: Export records or a report as CSV
      security:
        - apiKey: []
      parameters:
        - name: resource
          in: path
          required: true
          schema:
            type: string
            enum:
              [
                invoices,
                tickets,
                jobs,
                inspections,
                audit-log,
                refused-jobs,
                due-traps,
                unbilled-tickets,
                undischarged-waste,
              ]
        - name: from
          in: query
          description: The first day, in `TIME_ZONE`.
          schema: {$ref: '#/components/schemas/CalendarDate'}
        - name: to
          in: query
          description: The last day, in `TIME_ZONE`.
          schema: {$ref: '#/components/schemas/CalendarDate'}
        - name: days
          in: query
          description: For `undischarged-waste`, the minimum age of a job.
          schema: {type: integer, minimum: 0, maximum: 3650}
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark.
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /admin/requests/{externalReference}/cancel:
    post:
      operationId: cancelRequest
      summary: Cancel a request that has no cleaned job
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/ExternalReference'
      responses:
        '200': {$ref: '#/components/responses/RequestAssignment'}
        default: {$ref: '#/components/responses/Error'}
  /admin/requests/{externalReference}/reassign:
    post:
      operationId: reassignRequest
      summary: Assign an open request, or a closed one that has a refused job, to another driver
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/ExternalReference'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [driverUsername]
              properties:
                driverUsername: {$ref: '#/components/schemas/Name'}
      responses:
        '200': {$ref: '#/components/responses/RequestAssignment'}
        default: {$ref: '#/components/responses/Error'}
  /admin/requests/{externalReference}/reopen:
    post:
      operationId: reopenRequest
      summary: Reopen a cancelled request
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/ExternalReference'
      responses:
        '200': {$ref: '#/components/responses/RequestAssignment'}
        default: {$ref: '#/components/responses/Error'}
  /admin/refused-jobs/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptRefusedJob
      summary: Store a refused cleaning on a new request of the crew that recorded it
      security:
        - apiKey: []
      responses:
        '200': {$ref: '#/components/responses/RequestAssignment'}
        default: {$ref: '#/components/responses/Error'}
  /admin/refused-jobs/{id}/dismiss:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: dismissRefusedJob
      summary: Remove a job from the refused-jobs report without storing it
      security:
        - apiKey: []
      requestBody: {$ref: '#/components/requestBodies/Reason'}
      responses:
        '204': {description: The job is dismissed.}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: The token from `POST /auth/login`.
    apiKey:
      type: apiKey
      in: header
      name: X-API-Key
      description: A key created by the back-office command line.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    ExternalReference:
      name: externalReference
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Name'}
    EntityId:
      name: entityId
      in: query
      schema: {$ref: '#/components/schemas/Id'}
    ActiveSince:
      name: activeSince
      in: query
      allowReserved: true
      description: Keeps the records that are open, or were closed at or after this time.
      schema: {$ref: '#/components/schemas/Timestamp'}
    UpdatedSince:
      name: updatedSince
      in: query
      allowReserved: true
      description: |
        The `nextUpdatedSince` of the previous sync. Keeps the records changed since then,
        inactive ones included. Without it, the list holds all active records.
      schema: {$ref: '#/components/schemas/Timestamp'}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous response.
      schema: {type: string, maxLength: 200}
    Limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 200, default: 100}
    SyncLimit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 2000, default: 1000}

  requestBodies:
    Measurement:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [measuredL, grade]
            description: '`note` is required when `measuredL` differs from `declaredL` by more than 10%.'
            properties:
              measuredL: {$ref: '#/components/schemas/Litres'}
              grade: {$ref: '#/components/schemas/Grade'}
              note: {$ref: '#/components/schemas/Text'}
    Reason:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [reason]
            properties:
              reason: {$ref: '#/components/schemas/Text'}

  responses:
    Error:
      description: |
        400 malformed, 401 no session, 403 wrong role, 404 absent or out of scope, 409 conflict
        of state, 413 too large, 422 broken business rule, 429 rate limit, 503 database unavailable.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Document:
      description: An A4 PDF.
      content:
        application/pdf:
          schema: {type: string, format: binary}
    ServiceRequest:
      description: The request.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ServiceRequest'}
    TrapJob:
      description: The job.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/TrapJob'}
    Photo:
      description: The photo.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Photo'}
    TicketDetail:
      description: The ticket.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/TicketDetail'}
    Invoice:
      description: The invoice.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Invoice'}
    Inspection:
      description: The inspection.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Inspection'}
    RequestAssignment:
      description: The request's status and driver.
      content:
        application/json:
          schema:
            type: object
            required: [id, externalReference, status, driverUsername]
            properties:
              id: {$ref: '#/components/schemas/Id'}
              externalReference: {type: string}
              status: {$ref: '#/components/schemas/RequestStatus'}
              driverUsername: {type: string}

  schemas:
    Id: {type: string, format: uuid, description: In lower case.}
    Name: {type: string, maxLength: 200}
    Text: {type: string, maxLength: 4000}
    Timestamp: {type: string, format: date-time}
    NullableTimestamp:
      anyOf: [{type: string, format: date-time}, {type: 'null'}]
    CalendarDate: {type: string, format: date}
    Litres:
      type: number
      maximum: 1000000
      description: Greater than 0, with at most one decimal.
    Money:
      type: string
      pattern: '^\d{1,16}\.\d{2}$'
      examples: ['150.00']
    CubicMetres:
      type: string
      pattern: '^\d+\.\d{4}$'
      examples: ['1.0005']
    Grade: {type: string, enum: [A, B, C]}
    RequestStatus:
      type: string
      enum: [assigned, in_progress, collected, discharged, cancelled]
    TicketStatus:
      type: string
      enum: [pending, approved, rejected, discharged]
    InspectionResult: {type: string, enum: [pass, warning, fail]}

    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message, details]
          properties:
            code:
              type: string
              description: A stable code from the catalogue in src/errors.js.
            message: {type: string}
            details: {type: object, additionalProperties: true}

    NamedReference:
      type: object
      required: [id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}

    Tanker:
      type: object
      required: [id, plate, capacityL]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        plate: {type: string}
        capacityL: {type: integer}

    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          username,
          name,
          role,
          companyId,
          linkedDriverId,
          tankerId,
          active,
          company,
          linkedDriver,
          tanker,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        username: {type: string}
        name: {type: string}
        role: {type: string, enum: [driver, assistant, operator, inspector]}
        companyId: {type: [string, 'null']}
        linkedDriverId: {type: [string, 'null']}
        tankerId:
          type: [string, 'null']
          description: For an assistant, the linked driver's tanker.
        active: {type: boolean}
        company:
          anyOf: [{$ref: '#/components/schemas/NamedReference'}, {type: 'null'}]
        linkedDriver:
          anyOf: [{$ref: '#/components/schemas/NamedReference'}, {type: 'null'}]
        tanker:
          anyOf: [{$ref: '#/components/schemas/Tanker'}, {type: 'null'}]

    EntitySummary:
      type: object
      required:
        [id, name, licenceNo, area, address, lat, lng, contactRole, phone]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        licenceNo: {type: string}
        area: {type: [string, 'null']}
        address: {type: [string, 'null']}
        lat: {type: [number, 'null']}
        lng: {type: [number, 'null']}
        contactRole: {type: [string, 'null']}
        phone: {type: [string, 'null']}

    Entity:
      allOf:
        - $ref: '#/components/schemas/EntitySummary'
        - type: object
          required: [active, latestInspection]
          properties:
            active: {type: boolean}
            latestInspection:
              type: [object, 'null']
              required: [id, inspectedAt, result, followUpDate]
              properties:
                id: {$ref: '#/components/schemas/Id'}
                inspectedAt: {$ref: '#/components/schemas/Timestamp'}
                result: {$ref: '#/components/schemas/InspectionResult'}
                followUpDate: {type: [string, 'null']}

    Trap:
      type: object
      required:
        [
          id,
          entityId,
          label,
          capacityL,
          nfcTagId,
          cleaningIntervalDays,
          lastCleanedAt,
          active,
          status,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        entityId: {$ref: '#/components/schemas/Id'}
        label: {type: string}
        capacityL: {type: integer}
        nfcTagId: {type: [string, 'null']}
        cleaningIntervalDays: {type: integer}
        lastCleanedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        active: {type: boolean}
        status:
          type: string
          enum: [ok, due, overdue]
          description: Derived at the time of the response. A client with a cache derives its own.

    SyncPage:
      type: object
      required: [nextCursor, totalCount, nextUpdatedSince]
      properties:
        nextCursor: {type: [string, 'null']}
        totalCount:
          type: integer
          description: The number of records on all pages.
        nextUpdatedSince:
          $ref: '#/components/schemas/Timestamp'
          description: |
            The first page's value is the `updatedSince` of the next sync. It precedes every
            transaction that was still open when the page was read.

    ServiceRequest:
      type: object
      required:
        [
          id,
          externalReference,
          entityId,
          driverId,
          companyId,
          status,
          scheduledAt,
          startedAt,
          collectedAt,
          trapIds,
          entity,
          traps,
          jobs,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        externalReference: {type: string}
        entityId: {$ref: '#/components/schemas/Id'}
        driverId: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        status: {$ref: '#/components/schemas/RequestStatus'}
        scheduledAt: {$ref: '#/components/schemas/Timestamp'}
        startedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        collectedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        trapIds:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        entity: {$ref: '#/components/schemas/EntitySummary'}
        traps:
          type: array
          description: By label.
          items: {$ref: '#/components/schemas/Trap'}
        jobs:
          type: array
          description: At most one per trap. A trap with no job is pending.
          items: {$ref: '#/components/schemas/TrapJob'}

    GpsPosition:
      type: object
      additionalProperties: false
      required: [lat, lng, accuracyM]
      properties:
        lat: {type: number, minimum: -90, maximum: 90}
        lng: {type: number, minimum: -180, maximum: 180}
        accuracyM: {type: number, minimum: 0}

    Photo:
      type: object
      required: [id, kind, url, thumbnailUrl]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind:
          type: [string, 'null']
          enum: [before, after, null]
          description: Null for an inspection photo.
        url:
          type: [string, 'null']
          description: A relative signed URL that expires. Null until the file is received.
        thumbnailUrl: {type: [string, 'null']}

    NewTrapJob:
      type: object
      additionalProperties: false
      description: |
        A cleaned job also needs `tankerId`, `volumeL`, `condition`, `ackName`, and `photos`
        with at least one of each kind. A skipped job also needs `skipReason`.
      required: [id, requestId, trapId, status, cleanedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        requestId: {$ref: '#/components/schemas/Id'}
        trapId: {$ref: '#/components/schemas/Id'}
        status: {type: string, enum: [cleaned, skipped]}
        cleanedAt: {$ref: '#/components/schemas/Timestamp'}
        tankerId: {$ref: '#/components/schemas/Id'}
        volumeL: {$ref: '#/components/schemas/Litres'}
        condition: {type: string, enum: [good, damaged, overflowing]}
        ackName: {$ref: '#/components/schemas/Name'}
        notes: {$ref: '#/components/schemas/Text'}
        skipReason: {$ref: '#/components/schemas/Text'}
        selectionMethod: {type: string, enum: [nfc, list]}
        gpsPosition: {$ref: '#/components/schemas/GpsPosition'}
        photos:
          type: array
          maxItems: 20
          items:
            type: object
            additionalProperties: false
            required: [id, kind]
            properties:
              id: {$ref: '#/components/schemas/Id'}
              kind: {type: string, enum: [before, after]}

    TrapJob:
      type: object
      required:
        [
          id,
          requestId,
          trapId,
          entityName,
          trapLabel,
          trapCapacityL,
          status,
          tankerId,
          ticketId,
          volumeL,
          originalVolumeL,
          correctionReason,
          condition,
          ackName,
          notes,
          skipReason,
          selectionMethod,
          gpsPosition,
          distanceM,
          rejectedTicketNumbers,
          photos,
          photoUrls,
          performedBy,
          performedByName,
          cleanedAt,
          receivedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        requestId: {$ref: '#/components/schemas/Id'}
        trapId: {$ref: '#/components/schemas/Id'}
        entityName: {type: string}
        trapLabel: {type: string}
        trapCapacityL: {type: integer}
        status: {type: string, enum: [cleaned, skipped]}
        tankerId: {type: [string, 'null']}
        ticketId: {type: [string, 'null']}
        volumeL: {type: [number, 'null']}
        originalVolumeL:
          type: [number, 'null']
          description: The volume before the first correction.
        correctionReason: {type: [string, 'null']}
        condition:
          type: [string, 'null']
          enum: [good, damaged, overflowing, null]
        ackName: {type: [string, 'null']}
        notes: {type: [string, 'null']}
        skipReason: {type: [string, 'null']}
        selectionMethod: {type: [string, 'null'], enum: [nfc, list, null]}
        gpsPosition:
          anyOf: [{$ref: '#/components/schemas/GpsPosition'}, {type: 'null'}]
        distanceM:
          type: [integer, 'null']
          description: Metres from `gpsPosition` to the entity.
        rejectedTicketNumbers:
          type: array
          description: The rejected tickets that held this job. Inside a ticket, only the earlier ones.
          items: {type: string}
        photos:
          type: array
          items: {$ref: '#/components/schemas/Photo'}
        photoUrls:
          type: array
          items: {type: string}
        performedBy: {$ref: '#/components/schemas/Id'}
        performedByName: {type: string}
        cleanedAt: {$ref: '#/components/schemas/Timestamp'}
        receivedAt: {$ref: '#/components/schemas/Timestamp'}

    Ticket:
      type: object
      required:
        [
          id,
          number,
          status,
          tankerId,
          driverId,
          companyId,
          plantId,
          jobIds,
          declaredL,
          measuredL,
          grade,
          isFlagged,
          approvalNote,
          rejectReason,
          operatorId,
          invoiceId,
          performedBy,
          createdAt,
          reviewedAt,
          dischargedAt,
          tanker,
          driver,
          company,
          plant,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        number: {type: string, pattern: '^\d+$'}
        status: {$ref: '#/components/schemas/TicketStatus'}
        tankerId: {$ref: '#/components/schemas/Id'}
        driverId: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        plantId: {$ref: '#/components/schemas/Id'}
        jobIds:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        declaredL: {type: number}
        measuredL: {type: [number, 'null']}
        grade: {type: [string, 'null'], enum: [A, B, C, null]}
        isFlagged: {type: boolean}
        approvalNote: {type: [string, 'null']}
        rejectReason: {type: [string, 'null']}
        operatorId: {type: [string, 'null']}
        invoiceId:
          type: [string, 'null']
          description: The issued invoice.
        performedBy: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        reviewedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        dischargedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        tanker: {$ref: '#/components/schemas/Tanker'}
        driver: {$ref: '#/components/schemas/NamedReference'}
        company: {$ref: '#/components/schemas/NamedReference'}
        plant: {$ref: '#/components/schemas/NamedReference'}

    TicketDetail:
      allOf:
        - $ref: '#/components/schemas/Ticket'
        - type: object
          required: [jobs]
          properties:
            jobs:
              type: array
              description: Latest `cleanedAt` first. Each `volumeL` is the volume that this ticket declared.
              items: {$ref: '#/components/schemas/TrapJob'}

    Tariff:
      type: object
      required: [id, grade, ratePerM3, currency, validFrom]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        grade: {$ref: '#/components/schemas/Grade'}
        ratePerM3: {$ref: '#/components/schemas/Money'}
        currency: {type: string}
        validFrom: {$ref: '#/components/schemas/CalendarDate'}

    Charge:
      type: object
      required: [ticketId, measuredL, volumeM3, amount, tariff]
      properties:
        ticketId: {$ref: '#/components/schemas/Id'}
        measuredL: {type: number}
        volumeM3: {$ref: '#/components/schemas/CubicMetres'}
        amount: {$ref: '#/components/schemas/Money'}
        tariff: {$ref: '#/components/schemas/Tariff'}

    Invoice:
      type: object
      required:
        [
          id,
          number,
          status,
          ticketId,
          ticketNumber,
          tankerPlate,
          companyId,
          companyName,
          plantId,
          tariffId,
          tariffValidFrom,
          grade,
          volumeM3,
          rate,
          amount,
          currency,
          issuedBy,
          issuedByName,
          issuedAt,
          voidReason,
          voidedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        number: {type: string, examples: [INV-000914]}
        status: {type: string, enum: [issued, void]}
        ticketId: {$ref: '#/components/schemas/Id'}
        ticketNumber: {type: string}
        tankerPlate: {type: string}
        companyId: {$ref: '#/components/schemas/Id'}
        companyName: {type: string}
        plantId: {$ref: '#/components/schemas/Id'}
        tariffId: {$ref: '#/components/schemas/Id'}
        tariffValidFrom: {$ref: '#/components/schemas/CalendarDate'}
        grade: {$ref: '#/components/schemas/Grade'}
        volumeM3: {$ref: '#/components/schemas/CubicMetres'}
        rate: {$ref: '#/components/schemas/Money'}
        amount: {$ref: '#/components/schemas/Money'}
        currency: {type: string}
        issuedBy: {$ref: '#/components/schemas/Id'}
        issuedByName: {type: string}
        issuedAt: {$ref: '#/components/schemas/Timestamp'}
        voidReason: {type: [string, 'null']}
        voidedAt: {$ref: '#/components/schemas/NullableTimestamp'}

    InvoicePage:
      type: object
      required: [items, nextCursor, date, currentDate, totals]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Invoice'}
        nextCursor: {type: [string, 'null']}
        date: {$ref: '#/components/schemas/CalendarDate'}
        currentDate: {$ref: '#/components/schemas/CalendarDate'}
        totals:
          type: array
          description: The sums of the day's issued invoices, one item per currency.
          items:
            type: object
            required: [currency, amount, volumeM3, invoiceCount]
            properties:
              currency: {type: string}
              amount: {$ref: '#/components/schemas/Money'}
              volumeM3: {$ref: '#/components/schemas/CubicMetres'}
              invoiceCount: {type: integer}

    PushMessage:
      type: object
      required: [type, ticketId, ticketNumber, rejectReason]
      properties:
        type:
          type: string
          enum:
            [
              ticket_created,
              ticket_approved,
              ticket_rejected,
              ticket_discharged,
            ]
        ticketId: {$ref: '#/components/schemas/Id'}
        ticketNumber: {type: string}
        rejectReason: {type: [string, 'null']}

    NewChecklistRow:
      type: object
      required: [trapId, accessible, lidOk, fillPct, odour, recordsKept]
      properties:
        trapId:
          description: Null for an entity with no registered trap.
          anyOf: [{$ref: '#/components/schemas/Id'}, {type: 'null'}]
        accessible: {type: boolean}
        lidOk: {type: boolean}
        fillPct: {type: integer, minimum: 0, maximum: 100}
        odour: {type: boolean}
        recordsKept: {type: boolean}

    ChecklistRow:
      allOf:
        - $ref: '#/components/schemas/NewChecklistRow'
        - type: object
          required: [trapLabel]
          properties:
            trapLabel: {type: [string, 'null']}

    NewInspection:
      type: object
      additionalProperties: false
      required: [id, entityId, inspectedAt, checklist, result]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        entityId: {$ref: '#/components/schemas/Id'}
        inspectedAt:
          $ref: '#/components/schemas/Timestamp'
          description: |
            The app sends the phone's UTC offset. `followUpDate` must not precede both the
            date at that offset and the date in `TIME_ZONE`.
        checklist:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/NewChecklistRow'}
        result: {$ref: '#/components/schemas/InspectionResult'}
        remarks: {$ref: '#/components/schemas/Text'}
        followUpDate: {$ref: '#/components/schemas/CalendarDate'}
        photos:
          type: array
          maxItems: 20
          items:
            type: object
            additionalProperties: false
            required: [id]
            properties:
              id: {$ref: '#/components/schemas/Id'}

    Inspection:
      type: object
      required:
        [
          id,
          entityId,
          entityName,
          inspectorId,
          inspectorName,
          checklist,
          result,
          remarks,
          followUpDate,
          photos,
          photoUrls,
          status,
          inspectedAt,
          submittedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        entityId: {$ref: '#/components/schemas/Id'}
        entityName: {type: string}
        inspectorId: {$ref: '#/components/schemas/Id'}
        inspectorName: {type: string}
        checklist:
          type: array
          items: {$ref: '#/components/schemas/ChecklistRow'}
        result: {$ref: '#/components/schemas/InspectionResult'}
        remarks: {type: [string, 'null']}
        followUpDate: {type: [string, 'null']}
        photos:
          type: array
          items: {$ref: '#/components/schemas/Photo'}
        photoUrls:
          type: array
          items: {type: string}
        status: {type: string, enum: [submitted]}
        inspectedAt: {$ref: '#/components/schemas/Timestamp'}
        submittedAt: {$ref: '#/components/schemas/Timestamp'}

    ImportResult:
      type: object
      required:
        [
          createdCount,
          updatedCount,
          unchangedCount,
          skippedCount,
          errors,
          warnings,
          ignoredColumns,
        ]
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        unchangedCount: {type: integer}
        skippedCount: {type: integer}
        errors:
          type: array
          description: The invalid rows that `skipInvalid` skipped.
          items: {$ref: '#/components/schemas/ImportRowMessage'}
        warnings:
          type: array
          description: Notes on valid rows, such as a stored value that was kept, a changed tariff, or a user who needs a password.
          items: {$ref: '#/components/schemas/ImportRowMessage'}
        ignoredColumns:
          type: array
          description: The keys in `rows` that name no column of the import.
          items: {type: string}

    ImportRowMessage:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: {type: integer}
        column: {type: [string, 'null']}
        value: {type: [string, 'null']}
        message: {type: string}
