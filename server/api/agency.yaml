openapi: 3.0.3
info:
  title: Agency contract
  version: 1.0.0
  description: What the server needs from the agency. The operator implements it
    in front of the caseworker system. Any status that is not listed counts as
    an outage.
security:
  - bearerAuth: []
paths:
  /cases/lookup:
    post:
      operationId: lookupCases
      summary: Get the records of up to 500 cases
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumbers]
              properties:
                caseNumbers:
                  type: array
                  items: { type: string }
                  maxItems: 500
      responses:
        '200':
          description: The records. Unknown case numbers are omitted; closed cases are not.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/CaseRecord' }
  /cases/match:
    post:
      operationId: matchCase
      summary: Compare a date with the case holder's date of birth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, dateOfBirth]
              properties:
                caseNumber: { type: string }
                dateOfBirth: { type: string, format: date }
      responses:
        '204':
          description: They match.
        '404':
          description: The case is unknown or the date differs.
  /cases/paperless:
    post:
      operationId: setPaperless
      summary: Stop or restore paper mail for a case
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, enabled]
              properties:
                caseNumber: { type: string }
                enabled: { type: boolean }
      responses:
        '204':
          description: Stored.
        '404':
          description: The case is unknown.
  /identity/challenges:
    post:
      operationId: createIdentityChallenge
      summary:
        Match the holder, an adult member or a representative, and ask identity
        questions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, dateOfBirth, ssnLast4, language]
              properties:
                caseNumber: { type: string }
                dateOfBirth: { type: string, format: date }
                ssnLast4: { type: string }
                language:
                  type: string
                  enum: [en, es]
      responses:
        '200':
          description: The questions, in the requested language.
          content:
            application/json:
              schema:
                type: object
                required: [challengeId, questions]
                properties:
                  challengeId: { type: string }
                  questions:
                    type: array
                    items: { $ref: '#/components/schemas/Question' }
        '404':
          description: No person matches.
  /identity/verifications:
    post:
      operationId: verifyIdentity
      summary: Check the answers to a challenge
      description: >-
        Correct answers must not end the challenge. The server sends them again
        when the case lookup that follows has failed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, answers]
              properties:
                challengeId: { type: string }
                answers:
                  type: object
                  additionalProperties: { type: string }
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema:
                type: object
                required: [personId, firstName]
                properties:
                  personId: { type: string }
                  firstName: { type: string }
        '404':
          description: The challenge is unknown or an answer is wrong.
  /events:
    get:
      operationId: listEvents
      summary: Read the change feed
      parameters:
        - name: cursor
          in: query
          description:
            Without it, the response has no items and the cursor of the newest
            event.
          schema: { type: string }
        - name: limit
          in: query
          schema: { type: integer, maximum: 500 }
      responses:
        '200':
          description: The next page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, hasMore]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Event' }
                  nextCursor: { type: string }
                  hasMore: { type: boolean }
        '410':
          description: The cursor is no longer valid.
  /letters/{id}/pdf:
    get:
      operationId: getLetterPdf
      summary: Get the PDF of a letter
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        '404':
          description: The letter is unknown.
  /uploads:
    post:
      operationId: deliverUpload
      summary: Deliver the pages of a document
      description:
        'Idempotent by `submissionId`: a repeat records nothing and returns
        the current state.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                [
                  submissionId,
                  confirmationNo,
                  caseNumber,
                  submittedAt,
                  docType,
                  pages,
                ]
              properties:
                submissionId: { type: string }
                confirmationNo: { type: string }
                caseNumber: { type: string }
                submittedAt: { type: string, format: date-time }
                docType:
                  type: string
                  enum: [pay_stub, id, residency, medical, expense, other]
                requestId: { type: string }
                pages:
                  type: array
                  items: { type: string, format: binary }
      responses:
        '200':
          description: The state of the submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionState' }
  /reports:
    post:
      operationId: deliverReport
      summary: Deliver a change report
      description:
        'Idempotent by `submissionId`: a repeat records nothing and returns
        the current state.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                [
                  submissionId,
                  confirmationNo,
                  caseNumber,
                  submittedAt,
                  category,
                  payload,
                ]
              properties:
                submissionId: { type: string }
                confirmationNo: { type: string }
                caseNumber: { type: string }
                submittedAt: { type: string, format: date-time }
                category:
                  type: string
                  enum: [phone, address, household, housing, job]
                payload:
                  type: object
                  description: As in openapi.yaml.
      responses:
        '200':
          description: The state of the submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionState' }
  /submissions/lookup:
    post:
      operationId: lookupSubmissions
      summary: Get the state of up to 500 submissions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [submissionIds]
              properties:
                submissionIds:
                  type: array
                  items: { type: string }
                  maxItems: 500
      responses:
        '200':
          description: The states. Unknown ids are omitted.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/SubmissionState' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The value of AGENCY_TOKEN.
  schemas:
    CaseRecord:
      type: object
      description: The whole current state of a case. The server deletes a letter that the record omits. Letter ids are unique across cases.
      required:
        [
          caseNumber,
          version,
          program,
          status,
          period,
          renewalSubmitted,
          members,
          representativeIds,
          statusChanges,
          letters,
          requests,
          webUploads,
        ]
      properties:
        caseNumber: { type: string }
        version:
          type: integer
          description: Increases with every change to the record.
          format: int64
        program:
          type: string
          enum: [SNAP, MEDICAID, CHIP, TANF]
        status:
          type: string
          enum: [pending, active, denied, closed, renewal_due]
        benefitAmountCents: { type: integer }
        period:
          type: string
          enum: [monthly, none]
        certEndDate: { type: string, format: date }
        renewalDueDate:
          type: string
          description: Set when a timely renewal is due before certEndDate.
          format: date
        renewalSubmitted: { type: boolean }
        nextDepositDate: { type: string, format: date }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        representativeIds:
          type: array
          items: { type: string }
        statusChanges:
          type: array
          items: { $ref: '#/components/schemas/StatusChange' }
        letters:
          type: array
          items: { $ref: '#/components/schemas/Letter' }
        requests:
          type: array
          items: { $ref: '#/components/schemas/DocumentRequest' }
        webUploads:
          type: array
          items: { $ref: '#/components/schemas/WebUpload' }
        interview: { $ref: '#/components/schemas/Interview' }
    Member:
      type: object
      required:
        [personId, firstName, lastInitial, relationship, isAdult, onCase]
      properties:
        personId: { type: string }
        firstName: { type: string }
        lastInitial: { type: string }
        relationship:
          type: string
          description: To the case holder, who is `holder`.
        isAdult: { type: boolean }
        onCase: { type: boolean }
    StatusChange:
      type: object
      required: [status, changedAt]
      properties:
        status:
          type: string
          enum: [pending, active, denied, closed, renewal_due]
        changedAt: { type: string, format: date-time }
    Letter:
      type: object
      required: [id, title, sentAt]
      properties:
        id: { type: string, maxLength: 128, pattern: '^[A-Za-z0-9_-]+$' }
        title: { type: string }
        formNumber:
          type: string
          description: H1020, TF0001, H1830-R, H1830-I or another.
        requestId: { type: string }
        sentAt: { type: string, format: date-time }
    DocumentRequest:
      type: object
      description: An open request. The agency removes it once it is satisfied or withdrawn.
      required: [id, docType, dueDate]
      properties:
        id: { type: string }
        docType:
          type: string
          enum: [pay_stub, id, residency, medical, expense, other]
        dueDate: { type: string, format: date }
    WebUpload:
      type: object
      required: [id, docType, pageCount, createdAt]
      properties:
        id: { type: string }
        docType:
          type: string
          enum: [pay_stub, id, residency, medical, expense, other]
        pageCount: { type: integer }
        createdAt: { type: string, format: date-time }
    Interview:
      type: object
      required: [id, startsAt, phone]
      properties:
        id: { type: string }
        startsAt: { type: string, format: date-time }
        phone:
          type: string
          description: The number that the agency will call.
    Event:
      type: object
      description:
        Names what changed. The server then reads the current state, so
        order and repetition do not matter.
      required: [id, type]
      properties:
        id: { type: string }
        type:
          type: string
          enum: [case, letter, request, web_upload, submission]
        caseNumber: { type: string }
        submissionId: { type: string }
    SubmissionState:
      type: object
      required: [submissionId, status, updatedAt]
      properties:
        submissionId: { type: string }
        status:
          type: string
          enum: [pending, received, processed, rejected]
        reason:
          type: string
          enum: [case_not_found, rejected]
        updatedAt: { type: string, format: date-time }
    Question:
      type: object
      required: [id, text, choices]
      properties:
        id: { type: string }
        text: { type: string }
        choices:
          type: array
          items:
            type: object
            required: [id, text]
            properties:
              id: { type: string }
              text: { type: string }
