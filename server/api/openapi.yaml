openapi: 3.0.3
info:
  title: Dogear API
  version: 1.0.0
  description: |
    Every failure is an `Error` with a stable `code`. An item of another user is a 404.
    A 429 response has a `Retry-After` header in seconds.
security:
  - bearerAuth: []

paths:
  /auth/guest:
    post:
      operationId: signInAsGuest
      summary: Returns the guest account of a device, never an account with an identity.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Device' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/email:
    post:
      operationId: sendSignInLink
      summary: Emails a single-use link that expires in 15 minutes. The response is the same for any address.
      # A guest sends its token, since /auth/verify refuses a guest any link that it did not request.
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInLinkRequest' } } }
      responses:
        '204': { description: The email was sent. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verify:
    post:
      operationId: signInWithEmail
      summary: Consumes the token of an email link. A guest's bearer token moves that guest's data to the account.
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailSignInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/apple:
    post:
      operationId: signInWithApple
      summary: Verifies an Apple identity token. A guest's bearer token moves that guest's data to the account.
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentitySignInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Verifies a Google ID token. A guest's bearer token moves that guest's data to the account.
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentitySignInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Returns a token with a later expiry for the same session, and records the device's time zone.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revokes every token of the session.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the user with the current entitlement.
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteCurrentUser
      summary: Revokes all tokens and deletes the account with its content.
      responses:
        '204': { description: The deletion is recorded and a retried job completes it. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /usage:
    get:
      operationId: getUsage
      summary: Returns today's minutes and the caption trial's seconds.
      responses:
        '200': { $ref: '#/components/responses/UsageResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /usage/charge:
    post:
      operationId: chargeMinutes
      summary: Charges minutes once for each itemId and attempt. 402 `minutes_exhausted` past the daily limit.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChargeRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/UsageResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /usage/refund:
    post:
      operationId: refundMinutes
      summary: Closes an attempt and returns its minutes to the day charged. 409 `charge_final` once it was used.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefundRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/UsageResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /usage/captions:
    post:
      operationId: reportCaptionSeconds
      summary: Records the cumulative seconds of one caption run. 402 `caption_trial_exhausted` at the limit.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaptionReport' } } }
      responses:
        '200': { $ref: '#/components/responses/UsageResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/preview:
    post:
      operationId: previewLink
      summary: Resolves a link and creates nothing. 422 `link_unavailable` or `media_too_long`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkPreviewRequest' } } }
      responses:
        '200':
          description: The media that the link resolves to.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkPreview' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/link:
    post:
      operationId: createLinkItem
      summary: Creates a link item and queues its fetch. Repeating it fetches again after a failure or audio expiry.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkItemRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/ItemResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    get:
      operationId: getItem
      summary: Returns an item's status.
      responses:
        '200': { $ref: '#/components/responses/ItemResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteItem
      summary: Deletes an item with its transcript, generated text and stored media.
      responses:
        '204': { description: The item is deleted. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}/audio:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    get:
      operationId: getItemAudio
      summary: Returns a link item's audio as AAC in MP4. Supports Range.
      responses:
        '200':
          description: The file.
          content: { audio/mp4: { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { audio/mp4: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    get:
      operationId: getItemThumbnail
      summary: Returns a link item's thumbnail.
      responses:
        '200':
          description: The image.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}/transcript:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    get:
      operationId: getTranscript
      summary: Returns the stored transcript, which for a new link item is its subtitles. Makes the charge final.
      responses:
        '200':
          description: The transcript.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transcript' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: putTranscript
      summary: Stores a transcript, creating a file or photo item if needed. Makes the charge final.
      description: A link's subtitles are version 1. A version below the stored one gives 409 `transcript_outdated`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Transcript' } } }
      responses:
        '200': { $ref: '#/components/responses/ItemResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /items/{id}/summary:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    post:
      operationId: createSummary
      summary: Summarizes the transcript. 503 `translation_unavailable` when no engine can write in `lang`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SummaryRequest' } } }
      responses:
        '200':
          description: The summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/Summary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}/quiz:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    post:
      operationId: createQuiz
      summary: Writes a new quiz. 422 `transcript_too_short` when the transcript supports fewer than `count` questions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuizRequest' } } }
      responses:
        '200':
          description: The quiz.
          content: { application/json: { schema: { $ref: '#/components/schemas/Quiz' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /items/{id}/chat:
    parameters: [{ $ref: '#/components/parameters/ItemId' }]
    post:
      operationId: answerQuestion
      summary: Answers from the transcript. 422 `question_language_mismatch` when no engine can read the question.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChatRequest' } } }
      responses:
        '200':
          description: The answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatAnswer' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /translate:
    post:
      operationId: translateChunks
      summary: Translates caption chunks. 402 `caption_trial_exhausted` for a free user whose trial is over.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TranslationRequest' } } }
      responses:
        '200':
          description: One translation for each chunk, in order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Translation' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /billing/receipt:
    post:
      operationId: submitReceipt
      summary: Verifies a store receipt and moves its subscription to this user. 422 `receipt_invalid`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
      responses:
        '200': { $ref: '#/components/responses/UserResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /billing/apple-notifications:
    post:
      operationId: receiveAppleNotification
      summary: Receives App Store Server Notifications V2, authenticated by the payload's signature.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppleNotification' } } }
      responses:
        '200': { description: The notification is applied. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /models:
    get:
      operationId: listModels
      summary: Lists the downloadable transcription models.
      responses:
        '200':
          description: The models that the server stores.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModelList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /models/{quality}:
    get:
      operationId: getModelFile
      summary: Returns a model file. Supports Range.
      parameters:
        - { name: quality, in: path, required: true, schema: { $ref: '#/components/schemas/DownloadableQuality' } }
      responses:
        '200':
          description: The file.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        '206':
          description: The requested range.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /events:
    get:
      operationId: streamEvents
      summary: Upgrades to a WebSocket that sends an `Item` as JSON whenever one of the user's items changes.
      description: The client can offer the subprotocols `bearer` and its token instead of the Authorization header.
      responses:
        '101': { description: The WebSocket is open. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /healthz:
    get:
      operationId: checkLiveness
      summary: Succeeds while the process serves requests.
      security: []
      responses:
        '204': { description: The process is running. }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Succeeds while PostgreSQL, Redis and S3 respond.
      security: []
      responses:
        '204': { description: All dependencies respond. }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ItemId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    ErrorResponse:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    SessionResponse:
      description: A bearer token and its user.
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    UserResponse:
      description: The user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    UsageResponse:
      description: The usage after the call.
      content: { application/json: { schema: { $ref: '#/components/schemas/Usage' } } }
    ItemResponse:
      description: The item.
      content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical description. The app shows its own text for the code. }
        reason: { $ref: '#/components/schemas/LinkFailureReason' }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - timeout
        - invalid_email
        - sign_in_link_expired
        - identity_token_invalid
        - minutes_exhausted
        - charge_required
        - charge_final
        - charge_refunded
        - caption_trial_exhausted
        - link_unavailable
        - media_too_long
        - transcript_outdated
        - transcript_too_short
        - translation_unavailable
        - question_language_mismatch
        - generation_failed
        - receipt_invalid
    LinkFailureReason:
      type: string
      description: The cause of `link_unavailable`.
      enum:
        - invalid_url
        - blocked_address
        - unreachable
        - not_found
        - private
        - sign_in_required
        - live_stream
        - no_media
        - no_audio
        - too_large
        - timeout

    Language:
      type: string
      description: A language that summaries, quizzes and captions can be written in.
      enum:
        [en, es, de, fr, it, pt, nl, pl, tr, ru, uk, ar, hi, bn, id, ms, vi, th, ja, ko, zh, sv, da, 'no', fi, el]
    SpokenLanguage:
      type: string
      description: ISO 639 code of the speech, which can be outside `Language`.
      pattern: '^[a-z]{2,3}$'
    TimeZone: { type: string, description: IANA time zone name., minLength: 1, maxLength: 64 }

    Device:
      type: object
      required: [deviceId, timeZone]
      properties:
        deviceId: { type: string, minLength: 8, maxLength: 128 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    SignInLinkRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        uiLang: { type: string, description: Language of the email., enum: [en, de, es] }
    EmailSignInRequest:
      type: object
      required: [token, deviceId, timeZone]
      properties:
        token: { type: string, minLength: 1, maxLength: 256 }
        deviceId: { type: string, minLength: 8, maxLength: 128 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    IdentitySignInRequest:
      type: object
      required: [identityToken, nonce, deviceId, timeZone]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          type: string
          description: The random value whose lowercase hexadecimal SHA-256 is the token's `nonce` claim.
          minLength: 16
          maxLength: 256
        authorizationCode:
          type: string
          description: Apple only. Exchanged for the token that account deletion revokes.
          maxLength: 1024
        deviceId: { type: string, minLength: 8, maxLength: 128 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    RefreshRequest:
      type: object
      required: [timeZone]
      properties:
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, isGuest, plan, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isGuest: { type: boolean }
        plan: { type: string, enum: [free, pro] }
        proExpiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    Usage:
      type: object
      required: [minutesUsed, minutesLimit, resetsAt, captionTrialSecondsUsed, captionTrialSecondsLimit]
      properties:
        minutesUsed: { type: integer }
        minutesLimit: { type: integer, description: The free plan's daily limit. It does not apply to Pro. }
        resetsAt: { type: string, format: date-time }
        captionTrialSecondsUsed: { type: integer }
        captionTrialSecondsLimit: { type: integer }
    ChargeRequest:
      type: object
      required: [itemId, minutes]
      properties:
        itemId: { type: string, format: uuid }
        minutes: { type: integer, minimum: 1, maximum: 240 }
        attempt: { type: integer, description: Defaults to 1., minimum: 1, maximum: 10000 }
    RefundRequest:
      type: object
      required: [itemId]
      properties:
        itemId: { type: string, format: uuid }
        attempt: { type: integer, description: Defaults to 1., minimum: 1, maximum: 10000 }
    CaptionReport:
      type: object
      required: [runId, seconds]
      properties:
        runId: { type: string, format: uuid }
        seconds: { type: integer, minimum: 0, maximum: 604800 }

    LinkPreviewRequest:
      type: object
      required: [url]
      properties:
        url: { type: string, minLength: 1, maxLength: 4096 }
    LinkPreview:
      type: object
      required: [url, title, durationSec]
      properties:
        url: { type: string, description: The URL to import. For a feed or playlist it names the previewed entry. }
        title: { type: string }
        durationSec: { type: integer }
        thumbnailDataUrl: { type: string, description: A JPEG as a data URL. }
    LinkItemRequest:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, minLength: 1, maxLength: 4096 }
        sourceLang: { $ref: '#/components/schemas/SpokenLanguage' }
    Item:
      type: object
      required:
        [id, title, durationSec, status, audioStatus, hasSubtitles, hasThumbnail, transcriptVersion, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        sourceUrl: { type: string }
        durationSec: { type: integer, description: 0 until a link is resolved. }
        sourceLang: { $ref: '#/components/schemas/SpokenLanguage' }
        status:
          type: string
          description: A link item is `transcribing` as soon as its subtitles or its audio can be downloaded.
          enum: [queued, fetching, transcribing, summarizing, ready, failed]
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        errorReason: { $ref: '#/components/schemas/LinkFailureReason' }
        audioStatus: { type: string, enum: [none, pending, available, failed, expired] }
        hasSubtitles: { type: boolean }
        hasThumbnail: { type: boolean }
        transcriptVersion: { type: integer, description: 0 while the server has no transcript. }
        createdAt: { type: string, format: date-time }
    Segment:
      type: object
      required: [startMs, endMs, text]
      properties:
        startMs: { type: integer, minimum: 0 }
        endMs: { type: integer, minimum: 0 }
        text: { type: string, maxLength: 5000 }
    Transcript:
      type: object
      required: [title, durationSec, sourceLang, segments]
      properties:
        title: { type: string, maxLength: 300 }
        durationSec: { type: integer, minimum: 1, maximum: 14400 }
        sourceLang: { $ref: '#/components/schemas/SpokenLanguage' }
        transcriptVersion: { type: integer, description: Defaults to 1., minimum: 1, maximum: 1000000 }
        segments: { type: array, minItems: 1, maxItems: 30000, items: { $ref: '#/components/schemas/Segment' } }

    Engine:
      type: string
      description: The `extractive` engine quotes sentences of the transcript. The `llm` engine writes its own.
      enum: [extractive, llm]
    SummaryRequest:
      type: object
      required: [lang]
      properties:
        lang:
          type: string
          description: A `Language`, or the item's own spoken language.
          pattern: '^[a-z]{2,3}$'
        regenerate: { type: boolean }
    Summary:
      type: object
      required: [lang, engine, overview, keyPoints, chapters]
      properties:
        lang: { type: string }
        engine: { $ref: '#/components/schemas/Engine' }
        overview: { type: string }
        keyPoints: { type: array, items: { $ref: '#/components/schemas/KeyPoint' } }
        chapters: { type: array, items: { $ref: '#/components/schemas/Chapter' } }
    KeyPoint:
      type: object
      required: [text, startMs]
      properties:
        text: { type: string }
        startMs: { type: integer }
    Chapter:
      type: object
      required: [title, startMs]
      properties:
        title: { type: string }
        startMs: { type: integer }
    QuizRequest:
      type: object
      required: [count, lang]
      properties:
        count: { type: integer, enum: [5, 10, 15] }
        lang:
          type: string
          description: A `Language`, or the item's own spoken language.
          pattern: '^[a-z]{2,3}$'
    Quiz:
      type: object
      required: [engine, questions]
      properties:
        engine: { $ref: '#/components/schemas/Engine' }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
    Question:
      type: object
      required: [prompt, options, correctIndex, sourceStartMs]
      properties:
        prompt: { type: string, description: 'A question, or a sentence with the blank `_____`.' }
        options: { type: array, minItems: 4, maxItems: 4, items: { type: string } }
        correctIndex: { type: integer, minimum: 0, maximum: 3 }
        sourceStartMs: { type: integer }
    ChatRequest:
      type: object
      required: [message]
      properties:
        message: { type: string, minLength: 1, maxLength: 2000 }
        history: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/ChatTurn' } }
    ChatTurn:
      type: object
      required: [role, text]
      properties:
        role: { type: string, enum: [user, assistant] }
        text: { type: string, maxLength: 8000 }
    ChatAnswer:
      type: object
      required: [engine, text, isCovered, citationsMs]
      properties:
        engine: { $ref: '#/components/schemas/Engine' }
        text: { type: string }
        isCovered: { type: boolean }
        citationsMs: { type: array, items: { type: integer } }
    TranslationRequest:
      type: object
      required: [chunks, targetLang]
      properties:
        chunks: { type: array, minItems: 1, maxItems: 10, items: { type: string, maxLength: 1000 } }
        targetLang: { $ref: '#/components/schemas/Language' }
    Translation:
      type: object
      required: [chunks]
      properties:
        chunks: { type: array, items: { type: string } }

    Receipt:
      type: object
      required: [platform, receipt]
      properties:
        platform: { type: string, enum: [ios, android] }
        receipt:
          type: string
          description: The transaction's JWS on iOS, the purchase token on Android.
          minLength: 1
          maxLength: 32768
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1, maxLength: 131072 }

    DownloadableQuality: { type: string, enum: [balanced, accurate] }
    ModelList:
      type: object
      required: [models]
      properties:
        models: { type: array, items: { $ref: '#/components/schemas/ModelFile' } }
    ModelFile:
      type: object
      required: [quality, bytes, sha256]
      properties:
        quality: { $ref: '#/components/schemas/DownloadableQuality' }
        bytes: { type: integer, format: int64 }
        sha256: { type: string }
