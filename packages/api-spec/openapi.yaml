openapi: 3.1.0
info:
  title: Fukuro API
  version: 1.0.0
paths:
  /account:
    put:
      operationId: updateAccount
      description: Set or withdraw the push token. Setting it clears it from any other
        account.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateAccountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteAccount
      description: Delete the account and all of its records.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /accounts:
    post:
      operationId: createAccount
      description: Create an anonymous account.
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAccountRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/email/request:
    post:
      operationId: requestEmailCode
      description: Email a one-time code. Known and unknown addresses get the same
        response.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/email/verify:
    post:
      operationId: verifyEmail
      description: Link the address to the caller's account, in place of any previous
        address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/restore:
    post:
      operationId: restoreAccount
      description: Return the credentials of the account that the address is linked
        to.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /exports:
    post:
      operationId: createExport
      description: Create a signed link that downloads a dataset as CSV for the next
        10 minutes.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Check that the server reaches its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /sync:
    post:
      operationId: syncChanges
      description: Upload the device's changes, and download the next page of the
        account's.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: A description for developers, in English.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The messages for each invalid field.
      required:
      - code
      - detail
    Change:
      oneOf:
      - $ref: '#/components/schemas/PreferencesChange'
      - $ref: '#/components/schemas/ProfileChange'
      - $ref: '#/components/schemas/MaterialChange'
      - $ref: '#/components/schemas/StudySessionChange'
      - $ref: '#/components/schemas/ReviewTaskChange'
      - $ref: '#/components/schemas/ScoreRecordChange'
      - $ref: '#/components/schemas/CoinEntryChange'
      - $ref: '#/components/schemas/OwnedItemChange'
      discriminator:
        propertyName: entity
        mapping:
          preferences: '#/components/schemas/PreferencesChange'
          profile: '#/components/schemas/ProfileChange'
          material: '#/components/schemas/MaterialChange'
          studySession: '#/components/schemas/StudySessionChange'
          reviewTask: '#/components/schemas/ReviewTaskChange'
          scoreRecord: '#/components/schemas/ScoreRecordChange'
          coinEntry: '#/components/schemas/CoinEntryChange'
          ownedItem: '#/components/schemas/OwnedItemChange'
    CoinEntryChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/CoinEntryChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          description: '`<reason>:<refId>`'
          maxLength: 80
          pattern: ^[0-9a-zA-Z:-]+$
        data:
          $ref: '#/components/schemas/CoinEntryData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    CoinEntryChangeEntity:
      enum:
      - coinEntry
      type: string
    CoinEntryData:
      type: object
      properties:
        amount:
          type: integer
        reason:
          $ref: '#/components/schemas/CoinReason'
        refId:
          type: string
          maxLength: 64
          pattern: ^[0-9a-zA-Z:-]+$
        earnedOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - earnedOn
      - reason
      - refId
    CoinReason:
      enum:
      - session
      - review
      - purchase
      type: string
    CreateAccountRequest:
      type: object
      properties:
        timeZone:
          type: string
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
      - timeZone
    Credentials:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        token:
          type: string
      required:
      - token
      - userId
    Dataset:
      enum:
      - sessions
      - scores
      type: string
    ErrorCode:
      enum:
      - invalid_request
      - invalid_code
      - unauthorized
      - account_deleted
      - not_found
      - account_not_found
      - method_not_allowed
      - not_acceptable
      - cursor_invalid
      - email_in_use
      - length_required
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - server_error
      - database_unavailable
      - mail_unavailable
      type: string
    ExamTarget:
      type: object
      properties:
        testType:
          $ref: '#/components/schemas/TestType'
        scoreScale:
          description: Set for TOEFL iBT, and null otherwise.
          oneOf:
          - $ref: '#/components/schemas/ScoreScale'
          - $ref: '#/components/schemas/Null'
        customName:
          type:
          - string
          - 'null'
          description: Set for `other`, and null otherwise.
          maxLength: 40
          minLength: 1
        examDate:
          type: string
          format: date
        targetScore:
          type: number
          format: double
          exclusiveMaximum: 100000
          exclusiveMinimum: -100000
      required:
      - customName
      - examDate
      - scoreScale
      - targetScore
      - testType
    ExportLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    ExportRequest:
      type: object
      properties:
        dataset:
          $ref: '#/components/schemas/Dataset'
      required:
      - dataset
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Language:
      enum:
      - en
      - ja
      type: string
    MaterialChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/MaterialChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 36
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
        data:
          $ref: '#/components/schemas/MaterialData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    MaterialChangeEntity:
      enum:
      - material
      type: string
    MaterialData:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
          minLength: 1
        type:
          $ref: '#/components/schemas/MaterialType'
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - archived
      - createdAt
      - name
      - type
    MaterialType:
      enum:
      - textbook
      - app
      - video
      - school
      - other
      type: string
    'Null':
      type: 'null'
    Operation:
      enum:
      - upsert
      - delete
      type: string
    OwnedItemChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/OwnedItemChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 64
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        data:
          $ref: '#/components/schemas/OwnedItemData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    OwnedItemChangeEntity:
      enum:
      - ownedItem
      type: string
    OwnedItemData:
      type: object
      properties:
        acquiredAt:
          type: string
          format: date-time
      required:
      - acquiredAt
    PreferencesChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/PreferencesChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 2
          pattern: ^me$
        data:
          $ref: '#/components/schemas/PreferencesData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    PreferencesChangeEntity:
      enum:
      - preferences
      type: string
    PreferencesData:
      type: object
      properties:
        timeZone:
          type: string
        reminderTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        pushEnabled:
          type: boolean
        emailEnabled:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
      required:
      - emailEnabled
      - language
      - pushEnabled
      - reminderTime
      - timeZone
    ProfileChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/ProfileChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 2
          pattern: ^me$
        data:
          $ref: '#/components/schemas/ProfileData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    ProfileChangeEntity:
      enum:
      - profile
      type: string
    ProfileData:
      type: object
      properties:
        equippedAvatarId:
          type:
          - string
          - 'null'
          maxLength: 64
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        equippedTitleId:
          type:
          - string
          - 'null'
          maxLength: 64
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        dailyGoalMinutes:
          type: integer
          maximum: 600
          minimum: 5
        examTarget:
          oneOf:
          - $ref: '#/components/schemas/ExamTarget'
          - type: 'null'
      required:
      - dailyGoalMinutes
      - equippedAvatarId
      - equippedTitleId
      - examTarget
    RedeemCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Rejection:
      type: object
      properties:
        entity:
          type: string
          description: As it was sent, so it can be an unknown name.
        id:
          type: string
        code:
          $ref: '#/components/schemas/RejectionCode'
      required:
      - code
      - entity
      - id
    RejectionCode:
      enum:
      - invalid
      - parent_not_found
      - daily_cap
      - insufficient_balance
      type: string
    ReviewStatus:
      enum:
      - pending
      - done
      - skipped
      type: string
    ReviewTaskChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/ReviewTaskChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          description: '`<sessionId>:<stage>`'
          maxLength: 80
          pattern: ^[0-9a-zA-Z:-]+$
        data:
          $ref: '#/components/schemas/ReviewTaskData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    ReviewTaskChangeEntity:
      enum:
      - reviewTask
      type: string
    ReviewTaskData:
      type: object
      properties:
        sessionId:
          type: string
          maxLength: 36
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
        stage:
          type: integer
          maximum: 5
          minimum: 1
        dueDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/ReviewStatus'
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - completedAt
      - dueDate
      - sessionId
      - stage
      - status
    ScoreRecordChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/ScoreRecordChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 36
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
        data:
          $ref: '#/components/schemas/ScoreRecordData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    ScoreRecordChangeEntity:
      enum:
      - scoreRecord
      type: string
    ScoreRecordData:
      type: object
      properties:
        testType:
          $ref: '#/components/schemas/TestType'
        scoreScale:
          description: Set for TOEFL iBT, and null otherwise.
          oneOf:
          - $ref: '#/components/schemas/ScoreScale'
          - $ref: '#/components/schemas/Null'
        customName:
          type:
          - string
          - 'null'
          description: Set for `other`, and null otherwise.
          maxLength: 40
          minLength: 1
        score:
          type: number
          format: double
          exclusiveMaximum: 100000
          exclusiveMinimum: -100000
        takenOn:
          type: string
          format: date
        note:
          type: string
          maxLength: 200
      required:
      - customName
      - note
      - score
      - scoreScale
      - takenOn
      - testType
    ScoreScale:
      enum:
      - points
      - band
      type: string
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    StudySessionChange:
      type: object
      properties:
        entity:
          $ref: '#/components/schemas/StudySessionChangeEntity'
        op:
          $ref: '#/components/schemas/Operation'
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          maxLength: 36
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
        data:
          $ref: '#/components/schemas/StudySessionData'
      required:
      - data
      - entity
      - id
      - op
      - updatedAt
    StudySessionChangeEntity:
      enum:
      - studySession
      type: string
    StudySessionData:
      type: object
      properties:
        materialId:
          type: string
          maxLength: 36
          pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
        studyDate:
          type: string
          format: date
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        note:
          type: string
          maxLength: 500
        scheduleReviews:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - materialId
      - minutes
      - note
      - scheduleReviews
      - studyDate
    SyncRequest:
      type: object
      properties:
        since:
          type:
          - string
          - 'null'
          description: The last `cursor`, or null at first.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
          maxItems: 500
      required:
      - changes
      - since
    SyncResponse:
      type: object
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        email:
          type:
          - string
          - 'null'
          description: The verified address, if any.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - changes
      - cursor
      - email
      - hasMore
      - rejections
    TestType:
      enum:
      - TOEIC L&R
      - TOEIC S&W
      - EIKEN
      - IELTS
      - TOEFL iBT
      - other
      type: string
    UpdateAccountRequest:
      type: object
      properties:
        pushToken:
          type:
          - string
          - 'null'
          maxLength: 1024
          pattern: ^[!-~]+$
      required:
      - pushToken
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
