openapi: 3.0.3
info:
  title: Bluebonnet Benefits API
  version: 1.0.0
  description: Dates are YYYY-MM-DD, times RFC 3339, money integer cents and
    phones E.164. Lists are newest first, 50 per page. JSON reads support ETag
    and gzip.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/register/code:
    post:
      operationId: sendRegistrationCode
      summary: Send a registration code by SMS
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { type: string, maxLength: 320 }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }
  /auth/register:
    post:
      operationId: register
      summary: Create a limited account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password, email, phone, code]
              properties:
                username: { type: string, maxLength: 320 }
                password: { type: string, maxLength: 320 }
                email: { type: string, maxLength: 320 }
                phone: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 320 }
                smsOptIn: { type: boolean }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: login
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username: { type: string, maxLength: 320 }
                password: { type: string, maxLength: 320 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/device:
    post:
      operationId: loginWithDevice
      summary: Sign in with a device credential
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceCredential' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/keepalive:
    post:
      operationId: keepSessionAlive
      summary: Record activity on the session
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the session and remove its push token
      parameters:
        - name: keepPushToken
          in: query
          description: Set at the idle timeout, so that alerts still reach the device.
          schema: { type: boolean }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /auth/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke other sessions and device credentials
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string, maxLength: 320 }
                newPassword: { type: string, maxLength: 320 }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /auth/recover/username:
    post:
      operationId: recoverUsername
      summary: Send the user names that match an email or a phone
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email: { type: string, maxLength: 320 }
                phone: { type: string, maxLength: 320 }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }
  /auth/recover/password:
    post:
      operationId: sendPasswordResetCode
      summary: Send a password reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username]
              properties:
                username: { type: string, maxLength: 320 }
                channel:
                  type: string
                  enum: [sms, email]
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }
  /auth/recover/password/confirm:
    post:
      operationId: resetPassword
      summary: Set a new password with a reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, code, newPassword]
              properties:
                username: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 320 }
                newPassword: { type: string, maxLength: 320 }
                dateOfBirth:
                  type: string
                  maxLength: 320
                  description: Required for a full account, after a correct code.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getUser
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      summary: Change language or paperless delivery
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                paperless: { type: boolean }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/delete:
    post:
      operationId: deleteAccount
      summary: Delete the account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, maxLength: 320 }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /me/phones/code:
    post:
      operationId: sendPhoneCode
      summary: Send a code to a new mobile number
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [number, password]
              properties:
                number: { type: string, maxLength: 320 }
                password: { type: string, maxLength: 320 }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }
  /me/phones:
    post:
      operationId: addPhone
      summary: Add a phone number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/phones/{id}:
    put:
      operationId: updatePhone
      summary: Change a phone number
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/phones/{id}/delete:
    post:
      operationId: deletePhone
      summary: Delete a phone number
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, maxLength: 320 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/email/code:
    post:
      operationId: sendEmailCode
      summary: Send a code to the current or a new email
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
                password:
                  type: string
                  maxLength: 320
                  description: Required when `email` differs from the account's.
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }
  /me/email:
    put:
      operationId: confirmEmail
      summary: Verify or change the email with its code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 320 }
                password:
                  type: string
                  maxLength: 320
                  description: Required when `email` differs from the account's.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/device-credentials:
    post:
      operationId: createDeviceCredential
      summary: Create a credential for device unlock
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceCredential' }
        default: { $ref: '#/components/responses/Failure' }
  /me/device-credentials/{id}:
    delete:
      operationId: deleteDeviceCredential
      summary: Revoke a device credential
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Store the push token of this device until sign-out
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, maxLength: 4096, minLength: 1 }
                platform: { type: string, maxLength: 32, minLength: 1 }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unregisterPushToken
      summary: Remove the push token that this session stored
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /upgrade/questions:
    post:
      operationId: startUpgrade
      summary: Match identity details and get the identity questions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, dateOfBirth, ssnLast4]
              properties:
                caseNumber: { type: string, maxLength: 320 }
                dateOfBirth: { type: string, maxLength: 320 }
                ssnLast4: { type: string, maxLength: 320 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdentityChallenge' }
        default: { $ref: '#/components/responses/Failure' }
  /upgrade:
    post:
      operationId: completeUpgrade
      summary: Answer the identity questions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [challengeId, answers]
              properties:
                challengeId: { $ref: '#/components/schemas/Uuid' }
                answers:
                  type: object
                  maxProperties: 20
                  additionalProperties: { type: string, maxLength: 128 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /cases/link:
    post:
      operationId: linkCase
      summary: Link a case
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, dateOfBirth, role]
              properties:
                caseNumber: { type: string, maxLength: 320 }
                dateOfBirth:
                  type: string
                  maxLength: 320
                  description: The case holder's, for either role.
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Case' }
        default: { $ref: '#/components/responses/Failure' }
  /cases:
    get:
      operationId: listCases
      summary: List the linked cases
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseList' }
        default: { $ref: '#/components/responses/Failure' }
  /cases/{caseNumber}:
    get:
      operationId: getCase
      summary: Get a linked case
      parameters:
        - { $ref: '#/components/parameters/CaseNumber' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Case' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlinkCase
      summary: Unlink a case
      parameters:
        - { $ref: '#/components/parameters/CaseNumber' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /cases/{caseNumber}/history:
    get:
      operationId: getCaseHistory
      summary: List status changes, letters, uploads and reports of a verified case
      parameters:
        - { $ref: '#/components/parameters/CaseNumber' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaseHistory' }
        default: { $ref: '#/components/responses/Failure' }
  /tasks:
    get:
      operationId: listTasks
      summary: List requested documents, interviews and renewals, earliest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskList' }
        default: { $ref: '#/components/responses/Failure' }
  /uploads:
    post:
      operationId: createUpload
      summary: Send 1 to 10 JPEG pages
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [caseNumber, docType, pages]
              properties:
                caseNumber: { type: string }
                docType: { $ref: '#/components/schemas/DocType' }
                requestId: { type: string }
                savedAt: { type: string, format: date-time }
                pages:
                  type: array
                  items: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listUploads
      summary: List uploads
      parameters:
        - { $ref: '#/components/parameters/CaseFilter' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadList' }
        default: { $ref: '#/components/responses/Failure' }
  /uploads/{id}:
    get:
      operationId: getUpload
      summary: Get an upload
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }
  /uploads/{id}/pages/{pageNumber}:
    get:
      operationId: getUploadPage
      summary: Get a page that the user sent
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - name: pageNumber
          in: path
          required: true
          description: Starts at 1.
          schema: { type: integer }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /uploads/{id}/receipt:
    get:
      operationId: getUploadReceipt
      summary: Get the sender's receipt
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /uploads/{id}/resend:
    post:
      operationId: resendUpload
      summary: Resend a failed upload from the stored pages
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber]
              properties:
                caseNumber: { type: string, maxLength: 320 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: createReport
      summary: Submit a change report
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber, category, payload]
              properties:
                caseNumber: { type: string, maxLength: 320 }
                category: { $ref: '#/components/schemas/ReportCategory' }
                payload:
                  type: object
                  description:
                    'The payload schema of the category: PhonePayload, AddressPayload,
                    HouseholdPayload, HousingPayload or JobPayload.'
                  additionalProperties: true
                  x-go-type: json.RawMessage
                savedAt:
                  type: string
                  description:
                    When the user completed it. Dates are validated against that day,
                    up to 30 days back.
                  format: date-time
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeReport' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listReports
      summary: List change reports
      parameters:
        - { $ref: '#/components/parameters/CaseFilter' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeReportList' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}:
    get:
      operationId: getReport
      summary: Get a change report
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeReport' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/receipt:
    get:
      operationId: getReportReceipt
      summary: Get the sender's receipt
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/resend:
    post:
      operationId: resendReport
      summary: Resend a failed change report
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [caseNumber]
              properties:
                caseNumber: { type: string, maxLength: 320 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeReport' }
        default: { $ref: '#/components/responses/Failure' }
  /letters:
    get:
      operationId: listLetters
      summary: List the letters of verified cases
      parameters:
        - { $ref: '#/components/parameters/CaseFilter' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LetterList' }
        default: { $ref: '#/components/responses/Failure' }
  /letters/{id}:
    get:
      operationId: getLetter
      summary: Get a letter
      parameters:
        - { $ref: '#/components/parameters/LetterId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Letter' }
        default: { $ref: '#/components/responses/Failure' }
  /letters/{id}/pdf:
    get:
      operationId: getLetterPdf
      summary: Stream the PDF of a letter
      parameters:
        - { $ref: '#/components/parameters/LetterId' }
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /letters/{id}/read:
    post:
      operationId: markLetterRead
      summary: Mark a letter read for this user
      parameters:
        - { $ref: '#/components/parameters/LetterId' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /alerts:
    get:
      operationId: listAlerts
      summary: List alerts
      parameters:
        - name: unread
          in: query
          description: Lists unread alerts only.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertList' }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      summary: Mark an alert read
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /alerts/read:
    post:
      operationId: markAllAlertsRead
      summary: Mark alerts read up to and including the newest that the user saw
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [throughId]
              properties:
                throughId: { $ref: '#/components/schemas/Uuid' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /alert-preferences:
    get:
      operationId: listAlertPreferences
      summary: List the preferences of every alert type
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPreferenceList' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateAlertPreference
      summary: Set the preferences of one alert type
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertPreference' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPreferenceList' }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      summary: 'Open the WebSocket; send `{"token": "..."}` first, then receive
        LiveEvent messages'
      security: []
      responses:
        '101':
          description: Switching protocols
        default: { $ref: '#/components/responses/Failure' }
  /offices:
    get:
      operationId: searchOffices
      summary: List the offices nearest to a ZIP code or a coordinate
      security: []
      parameters:
        - name: zip
          in: query
          schema: { type: string, maxLength: 32 }
        - name: lat
          in: query
          schema: { type: string, maxLength: 32 }
        - name: lng
          in: query
          schema: { type: string, maxLength: 32 }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/OfficeKind' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    LetterId:
      name: id
      in: path
      required: true
      schema: { type: string, maxLength: 128 }
    CaseNumber:
      name: caseNumber
      in: path
      required: true
      schema: { type: string, pattern: '^[0-9]{9}$' }
    CaseFilter:
      name: caseNumber
      in: query
      schema: { type: string, pattern: '^[0-9]{9}$' }
    Cursor:
      name: cursor
      in: query
      description: '`nextCursor` of the previous page.'
      schema: { type: string, maxLength: 256 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description:
        Scoped to the user. A repeat returns the original response, or 409
        if the content differs.
      schema: { type: string, maxLength: 128, minLength: 1 }
  responses:
    Failure:
      description: 400 malformed; 401 no valid session or wrong credentials; 403
        upgrade_required; 404 absent or another user's; 409 conflict; 413 too
        large; 422 invalid field; 423 locked; 429 rate limited; 503 a dependency
        is unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Date:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import:
        { path: bluebonnetbenefits.org/server/internal/calendar }
    Uuid: { type: string, format: uuid }
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code: { type: string }
        message:
          type: string
          description: Technical English. The app translates `code` instead.
        fields:
          type: object
          description: Maps a field name to an error code.
          additionalProperties: { type: string }
        lockedUntil:
          type: string
          description: Set on a 423, and on the failed attempt that starts the lock.
          format: date-time
        retryAt:
          type: string
          description: Set on a 429.
          format: date-time
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Language:
      type: string
      enum: [en, es]
    AccessLevel:
      type: string
      enum: [limited, full]
    PhoneType:
      type: string
      enum: [mobile, home, work]
    PhoneNumber:
      type: object
      required: [id, number, type, isPrimary, smsOptIn, verified]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        number: { type: string }
        type: { $ref: '#/components/schemas/PhoneType' }
        isPrimary: { type: boolean }
        smsOptIn: { type: boolean }
        verified: { type: boolean }
    User:
      type: object
      required:
        [
          id,
          username,
          email,
          emailVerified,
          accessLevel,
          paperless,
          language,
          phones,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        username: { type: string }
        firstName:
          type: string
          description: From the agency, after the upgrade.
        email: { type: string }
        emailVerified: { type: boolean }
        accessLevel: { $ref: '#/components/schemas/AccessLevel' }
        paperless: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        phones:
          type: array
          items: { $ref: '#/components/schemas/PhoneNumber' }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PhoneInput:
      type: object
      required: [number, type, password]
      properties:
        number: { type: string, maxLength: 320 }
        type: { $ref: '#/components/schemas/PhoneType' }
        isPrimary: { type: boolean }
        smsOptIn: { type: boolean }
        password: { type: string, maxLength: 320 }
        code:
          type: string
          maxLength: 320
          description: Required for a mobile number that the account has not verified.
    DeviceCredential:
      type: object
      required: [id, secret]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        secret: { type: string, maxLength: 128 }
    IdentityChoice:
      type: object
      required: [id, text]
      properties:
        id: { type: string }
        text: { type: string }
    IdentityQuestion:
      type: object
      required: [id, text, choices]
      properties:
        id: { type: string }
        text: { type: string }
        choices:
          type: array
          items: { $ref: '#/components/schemas/IdentityChoice' }
    IdentityChallenge:
      type: object
      required: [challengeId, questions]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/IdentityQuestion' }
    Role:
      type: string
      enum: [self, representative]
    Program:
      type: string
      enum: [SNAP, MEDICAID, CHIP, TANF]
    CaseStatus:
      type: string
      enum: [pending, active, denied, closed, renewal_due]
    RenewalStatus:
      type: string
      enum: [not_due, due, submitted, overdue]
    Period:
      type: string
      enum: [monthly, none]
    Member:
      type: object
      required: [id, firstName, lastInitial, relationship, onCase, isUser]
      properties:
        id: { type: string }
        firstName: { type: string }
        lastInitial: { type: string }
        relationship:
          type: string
          description: To the case holder, who is `holder`.
        onCase: { type: boolean }
        isUser: { type: boolean }
    Case:
      type: object
      description: An unverified link has only `caseNumber`, `role` and `verified`.
      required: [caseNumber, role, verified]
      properties:
        caseNumber: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        verified: { type: boolean }
        program: { $ref: '#/components/schemas/Program' }
        status: { $ref: '#/components/schemas/CaseStatus' }
        benefitAmountCents: { type: integer }
        period: { $ref: '#/components/schemas/Period' }
        certEndDate: { $ref: '#/components/schemas/Date' }
        renewalStatus: { $ref: '#/components/schemas/RenewalStatus' }
        renewalDueDate: { $ref: '#/components/schemas/Date' }
        nextDepositDate: { $ref: '#/components/schemas/Date' }
        holderName: { type: string }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        syncedAt: { type: string, format: date-time }
        stale: { type: boolean }
    CaseList:
      type: object
      required: [items, nextCursor, stale]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Case' }
        nextCursor: { type: string, nullable: true }
        stale:
          type: boolean
          description: True when the agency could not confirm that the data is current.
        syncedAt:
          type: string
          description: When the agency last confirmed the data.
          format: date-time
    HistoryEntryType:
      type: string
      enum: [status_change, letter, upload, report]
    HistoryEntry:
      type: object
      required: [id, type, occurredAt]
      properties:
        id:
          type: string
          description: The id of the letter, upload, report or status change.
        type: { $ref: '#/components/schemas/HistoryEntryType' }
        occurredAt: { type: string, format: date-time }
        caseStatus: { $ref: '#/components/schemas/CaseStatus' }
        title: { type: string }
        docType: { $ref: '#/components/schemas/DocType' }
        uploadStatus: { $ref: '#/components/schemas/UploadStatus' }
        category: { $ref: '#/components/schemas/ReportCategory' }
        reportStatus: { $ref: '#/components/schemas/ReportStatus' }
    CaseHistory:
      type: object
      required: [items, nextCursor, uploadCount, reportCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HistoryEntry' }
        nextCursor: { type: string, nullable: true }
        uploadCount: { type: integer }
        reportCount: { type: integer }
    TaskType:
      type: string
      enum: [document, interview, renewal]
    TaskState:
      type: string
      enum: [open, sent, received]
    Task:
      type: object
      required:
        [id, type, caseNumber, dueDate, state, program, role, holderName]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/TaskType' }
        caseNumber: { type: string }
        dueDate: { $ref: '#/components/schemas/Date' }
        state: { $ref: '#/components/schemas/TaskState' }
        program: { $ref: '#/components/schemas/Program' }
        role: { $ref: '#/components/schemas/Role' }
        holderName: { type: string }
        requestId: { type: string }
        docType: { $ref: '#/components/schemas/DocType' }
        uploadId: { $ref: '#/components/schemas/Uuid' }
        interviewAt: { type: string, format: date-time }
        interviewPhone:
          type: string
          description: The number that the agency will call.
    TaskList:
      type: object
      required: [items, nextCursor, stale]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Task' }
        nextCursor: { type: string, nullable: true }
        stale:
          type: boolean
          description: True when the agency could not confirm that the data is current.
        syncedAt:
          type: string
          description: When the agency last confirmed the data.
          format: date-time
    DocType:
      type: string
      enum: [pay_stub, id, residency, medical, expense, other]
    UploadChannel:
      type: string
      enum: [app, web]
    UploadStatus:
      type: string
      enum: [sent, received, failed]
    Upload:
      type: object
      description: '`confirmationNo`, `blobKeys` and `failureCode` go only to the sender.'
      required:
        [
          id,
          caseNumber,
          docType,
          pageCount,
          channel,
          status,
          isSender,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        caseNumber: { type: string }
        docType: { $ref: '#/components/schemas/DocType' }
        pageCount: { type: integer }
        channel: { $ref: '#/components/schemas/UploadChannel' }
        status: { $ref: '#/components/schemas/UploadStatus' }
        isSender: { type: boolean }
        confirmationNo: { type: string }
        blobKeys:
          type: array
          items: { type: string }
        requestId: { type: string }
        failureCode: { $ref: '#/components/schemas/FailureCode' }
        savedAt:
          type: string
          description: When the phone queued it.
          format: date-time
        createdAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
    UploadList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Upload' }
        nextCursor: { type: string, nullable: true }
    FailureCode:
      type: string
      enum: [case_not_found, rejected]
    ReportCategory:
      type: string
      enum: [phone, address, household, housing, job]
    ReportStatus:
      type: string
      enum: [submitted, received, processed, failed]
    PhonePayload:
      type: object
      required: [number]
      properties:
        number: { type: string }
        type: { $ref: '#/components/schemas/PhoneType' }
    Address:
      type: object
      required: [street, city, state, zip]
      properties:
        street: { type: string }
        unit: { type: string }
        city: { type: string }
        state: { type: string }
        zip: { type: string }
    AddressPayload:
      type: object
      required: [home, mailingSameAsHome]
      properties:
        home: { $ref: '#/components/schemas/Address' }
        mailingSameAsHome: { type: boolean }
        mailing: { $ref: '#/components/schemas/Address' }
    HouseholdPayload:
      type: object
      required:
        [action, firstName, lastName, dateOfBirth, relationship, moveDate]
      properties:
        action:
          type: string
          enum: [add, remove]
        firstName: { type: string }
        lastName: { type: string }
        dateOfBirth: { $ref: '#/components/schemas/Date' }
        relationship:
          type: string
          enum:
            [
              spouse,
              child,
              stepchild,
              parent,
              sibling,
              grandchild,
              grandparent,
              other_relative,
              unrelated,
            ]
        moveDate: { $ref: '#/components/schemas/Date' }
    HousingPayload:
      type: object
      required: [costType, amountCents, utilities]
      properties:
        costType:
          type: string
          enum: [rent, mortgage]
        amountCents: { type: integer, minimum: 0 }
        utilities:
          type: array
          items:
            type: string
            enum: [electricity, gas, water, trash, phone]
    JobPayload:
      type: object
      required:
        [
          action,
          employer,
          effectiveDate,
          hoursPerWeek,
          payAmountCents,
          payFrequency,
        ]
      properties:
        action:
          type: string
          enum: [start, end]
        employer: { type: string }
        effectiveDate: { $ref: '#/components/schemas/Date' }
        hoursPerWeek:
          type: number
          format: double
          minimum: 0
          maximum: 168
        payAmountCents: { type: integer, minimum: 0 }
        payFrequency:
          type: string
          enum: [daily, weekly, biweekly, semimonthly, monthly, other]
    ChangeReport:
      type: object
      description: '`payload`, `confirmationNo` and `failureCode` go only to the sender.'
      required: [id, caseNumber, category, status, isSender, submittedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        caseNumber: { type: string }
        category: { $ref: '#/components/schemas/ReportCategory' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        isSender: { type: boolean }
        payload:
          type: object
          description:
            'The payload schema of the category: PhonePayload, AddressPayload,
            HouseholdPayload, HousingPayload or JobPayload.'
          additionalProperties: true
          x-go-type: json.RawMessage
        confirmationNo: { type: string }
        failureCode: { $ref: '#/components/schemas/FailureCode' }
        savedAt:
          type: string
          description: When the phone queued it.
          format: date-time
        submittedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        processedAt: { type: string, format: date-time }
    ChangeReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ChangeReport' }
        nextCursor: { type: string, nullable: true }
    NoticeType:
      type: string
      enum: [information_request, case_action, renewal, interview, other]
    Letter:
      type: object
      required: [id, caseNumber, program, title, noticeType, sentAt, read]
      properties:
        id: { type: string }
        caseNumber: { type: string }
        program: { $ref: '#/components/schemas/Program' }
        title:
          type: string
          description: The agency's title, or for a standard notice and a user whose language is es, a Spanish one.
        noticeType: { $ref: '#/components/schemas/NoticeType' }
        requestId:
          type: string
          description: The document request that the letter announces.
        sentAt: { $ref: '#/components/schemas/Date' }
        read: { type: boolean }
    LetterList:
      type: object
      required: [items, nextCursor, stale]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Letter' }
        nextCursor: { type: string, nullable: true }
        stale:
          type: boolean
          description: True when the agency could not confirm that the data is current.
        syncedAt:
          type: string
          description: When the agency last confirmed the data.
          format: date-time
    AlertType:
      type: string
      enum:
        [
          renewal,
          document_needed,
          status_change,
          new_letter,
          upload_received,
          submission_failed,
          interview,
        ]
    Alert:
      type: object
      description: "`title` and `body` are rendered in the user's current language."
      required: [id, type, title, body, read, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/AlertType' }
        caseNumber: { type: string }
        title: { type: string }
        body: { type: string }
        letterId: { type: string }
        uploadId: { $ref: '#/components/schemas/Uuid' }
        reportId: { $ref: '#/components/schemas/Uuid' }
        requestId: { type: string }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    AlertList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    AlertPreference:
      type: object
      required: [type, push, sms, email]
      properties:
        type: { $ref: '#/components/schemas/AlertType' }
        push: { type: boolean }
        sms: { type: boolean }
        email: { type: boolean }
    AlertPreferenceList:
      type: object
      required: [items, paperless]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AlertPreference' }
        paperless:
          type: boolean
          description: The paperless state after the change.
    LiveEvent:
      type: object
      description: A WebSocket message. It holds ids only.
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, alert, refresh]
        id: { type: string }
    OfficeKind:
      type: string
      enum: [agency, partner]
    Office:
      type: object
      required:
        [id, name, kind, address, lat, lng, zip, hours, phone, distanceMiles]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: '#/components/schemas/OfficeKind' }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        zip: { type: string }
        hours: { type: string }
        spanishHours:
          type: string
          description: Absent unless the directory has the hours in Spanish.
        phone: { type: string }
        distanceMiles: { type: number, format: double }
    SearchOrigin:
      type: object
      required: [lat, lng, approximate]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        zip: { type: string }
        city: { type: string }
        state: { type: string }
        approximate:
          type: boolean
          description: True when the origin is the center of a three-digit ZIP prefix.
    OfficeList:
      type: object
      required: [items, nextCursor, origin]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Office' }
        nextCursor: { type: string, nullable: true }
        origin: { $ref: '#/components/schemas/SearchOrigin' }
