openapi: 3.0.3
info:
  title: Sokuri API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: send_code
      description: Mails a 6-digit code in the language of the Accept-Language header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/nonce:
    post:
      operationId: create_nonce
      description: Issues the single-use nonce of an authorization request.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Nonce'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/providers:
    get:
      operationId: list_providers
      description: Lists the OpenID Connect providers. Social sign-in is off while
        the list is empty.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Provider'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/session:
    post:
      operationId: renew_session
      description: Issues a token with a new expiry for the same session.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: revoke_session
      description: Revokes every token of this device.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/social:
    post:
      operationId: verify_id_token
      description: Exchanges a provider's ID token for a bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyIdTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verify_code
      description: Exchanges a code for a bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /diary-entries/{entry_id}/photo:
    put:
      operationId: attach_diary_photo
      description: Attaches an uploaded photo without changing any other field. A
        later choice of photo is kept.
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - diary-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoAttachmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /entries/{entry_id}/like:
    post:
      operationId: like_entry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeState'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: unlike_entry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeState'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /entries/{entry_id}/recipe:
    get:
      operationId: get_shared_recipe
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedRecipe'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /entries/{entry_id}/recipe/copy:
    post:
      operationId: save_shared_recipe
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /entries/{entry_id}/report:
    post:
      operationId: report_entry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /feed:
    get:
      operationId: list_feed
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{0,18}$
          - type: string
            maxLength: 0
        description: A page's nextCursor.
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 120
        description: Part of a dish name or note.
      tags:
      - feed
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /feedback:
    get:
      operationId: list_feedback
      description: Lists the user's latest 100 messages, newest first.
      tags:
      - feedback
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Feedback'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: send_feedback
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /foods/lexicon:
    get:
      operationId: get_lexicon
      description: Returns the food names and units, which the app caches for offline
        use.
      tags:
      - foods
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lexicon'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: check_health
      description: Answers 204 if PostgreSQL and Redis respond, and 503 otherwise.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports:
    get:
      operationId: list_imports
      description: Lists the user's imports, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[0-9]{1,16}_[0-9a-f]{32}$
        description: The nextCursor of the previous page.
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJobPage'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: create_import
      description: Answers 201 with a new job, or 200 with the existing job for a
        replayed request or a duplicate link.
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateImportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports/{id}:
    get:
      operationId: get_import
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: dismiss_import
      description: Removes the job from the list. Its recipe stays, and it still counts
        toward the daily limit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports/{id}/retry:
    post:
      operationId: retry_import
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: get_profile
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: update_profile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/blocks:
    get:
      operationId: list_blocked_authors
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{0,18}$
          - type: string
            maxLength: 0
        description: A page's nextCursor.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthorPage'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/blocks/{author_id}:
    put:
      operationId: block_author
      parameters:
      - in: path
        name: author_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: unblock_author
      parameters:
      - in: path
        name: author_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/deletion:
    post:
      operationId: request_deletion
      description: Signs out every device at once. A scheduled task then purges the
        user's rows and files.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '202':
          description: No response body
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/export:
    get:
      operationId: export_data
      description: Returns the user's records and photos, with each recipe also as
        schema.org JSON.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/likes:
    get:
      operationId: list_liked_posts
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{0,18}$
          - type: string
            maxLength: 0
        description: A page's nextCursor.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/likes/count:
    get:
      operationId: count_liked_posts
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikedPostCount'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media:
    post:
      operationId: upload_media
      description: Stores an image. It is deleted after a day unless a record refers
        to its key.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{key}:
    get:
      operationId: get_media
      description: Returns the image to its owner, and to others while a visible public
        entry uses it or its recipe.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          maxLength: 32
        required: true
      - in: query
        name: size
        schema:
          enum:
          - display
          - thumbnail
          type: string
          default: display
          minLength: 1
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /products/alternatives:
    get:
      operationId: find_alternatives
      description: 'Returns the catalog''s products for an ingredient: the named brand''s,
        its company''s, then the others.'
      parameters:
      - in: query
        name: brand
        schema:
          type: string
          default: ''
          maxLength: 100
        description: A brand or a company, as typed.
      - in: query
        name: grams
        schema:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          default: 0.0
        description: The quantity needed. Milliliters count as grams.
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: The ingredient, in Korean or English.
        required: true
      tags:
      - products
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alternatives'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /recipes/{recipe_id}/reviews:
    get:
      operationId: list_reviews
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            default: ''
            pattern: ^[0-9]{0,18}$
          - type: string
            maxLength: 0
        description: A page's nextCursor.
      - in: path
        name: recipe_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/brand-prefs:
    get:
      operationId: pull_brand-prefs
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandPrefPullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_brand-prefs
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BrandPrefPushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandPrefPushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/cart-handoffs:
    get:
      operationId: pull_cart-handoffs
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CartHandoffPullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_cart-handoffs
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CartHandoffPushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CartHandoffPushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/diary-entries:
    get:
      operationId: pull_diary-entries
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DiaryEntryPullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_diary-entries
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DiaryEntryPushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DiaryEntryPushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/fridge-items:
    get:
      operationId: pull_fridge-items
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FridgeItemPullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_fridge-items
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FridgeItemPushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FridgeItemPushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/plan-slots:
    get:
      operationId: pull_plan-slots
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanSlotPullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_plan-slots
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanSlotPushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanSlotPushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/recipes:
    get:
      operationId: pull_recipes
      description: Returns one page of the changes after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,18}$
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipePullResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: push_recipes
      description: Applies the changes, and answers for each id with its stored state
        or a rejection.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipePushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipePushResult'
          description: ''
        4XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Alternatives:
      type: object
      properties:
        brand:
          type: string
          nullable: true
          description: The display name of the recognized brand.
        suggestedBrands:
          type: array
          items:
            type: string
          description: The brands that make the ingredient, best known first.
        products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
          description: In rank order. Empty if neither the named brand nor its company
            makes the ingredient.
      required:
      - brand
      - products
      - suggestedBrands
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCodeEnum'
        detail:
          type: string
      required:
      - code
      - detail
    Author:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    AuthorPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Author'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    BrandPref:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        ingredientKey:
          type: string
          maxLength: 100
        ingredientName:
          type: string
          maxLength: 100
        brand:
          type: string
          maxLength: 60
        productName:
          type: string
          maxLength: 200
        packageSize:
          type: string
          maxLength: 40
        updatedAt:
          type: string
          format: date-time
      required:
      - brand
      - id
      - ingredientKey
      - ingredientName
      - packageSize
      - productName
      - updatedAt
    BrandPrefPullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/BrandPref'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    BrandPrefPushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/BrandPrefRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    BrandPrefPushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/BrandPref'
      required:
      - deletions
      - records
      - rejections
    BrandPrefRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        ingredientKey:
          type: string
          minLength: 1
          maxLength: 100
        ingredientName:
          type: string
          minLength: 1
          maxLength: 100
        brand:
          type: string
          minLength: 1
          maxLength: 60
        productName:
          type: string
          maxLength: 200
        packageSize:
          type: string
          maxLength: 40
        updatedAt:
          type: string
          format: date-time
      required:
      - brand
      - id
      - ingredientKey
      - ingredientName
      - updatedAt
    CartHandoff:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        retailer:
          $ref: '#/components/schemas/RetailerEnum'
        items:
          type: array
          items:
            type: string
            maxLength: 310
          maxItems: 500
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - items
      - retailer
      - updatedAt
    CartHandoffPullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/CartHandoff'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    CartHandoffPushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/CartHandoffRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    CartHandoffPushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/CartHandoff'
      required:
      - deletions
      - records
      - rejections
    CartHandoffRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        retailer:
          $ref: '#/components/schemas/RetailerEnum'
        items:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 310
          maxItems: 500
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - items
      - retailer
      - updatedAt
    CreateImportRequest:
      type: object
      description: Exactly one of url, photoKey and text is required.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a replayed request returns the
            same job.
        url:
          type: string
          description: A link, or text that has one.
          maxLength: 5000
        photoKey:
          type: string
          minLength: 1
          maxLength: 32
        text:
          type: string
          minLength: 1
          description: A pasted recipe.
          maxLength: 20000
        failedJobId:
          type: string
          format: uuid
          description: 'With text: the job whose source URL, title and thumbnail carry
            over.'
      required:
      - id
    Deletion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - id
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - id
    DiaryEntry:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          format: uuid
          nullable: true
        dishName:
          type: string
          maxLength: 120
        photoKey:
          type: string
          nullable: true
          maxLength: 32
        photoChangedAt:
          type: string
          format: date-time
          nullable: true
        rating:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          maxLength: 1000
        isPublic:
          type: boolean
        hidden:
          type: boolean
          readOnly: true
        cookedOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - cookedOn
      - createdAt
      - dishName
      - hidden
      - id
      - isPublic
      - note
      - photoChangedAt
      - photoKey
      - rating
      - recipeId
      - updatedAt
    DiaryEntryPullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/DiaryEntry'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    DiaryEntryPushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DiaryEntryRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    DiaryEntryPushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/DiaryEntry'
      required:
      - deletions
      - records
      - rejections
    DiaryEntryRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          format: uuid
          nullable: true
        dishName:
          type: string
          minLength: 1
          maxLength: 120
        photoKey:
          type: string
          nullable: true
          minLength: 1
          maxLength: 32
        photoChangedAt:
          type: string
          format: date-time
          nullable: true
        rating:
          type: integer
          maximum: 5
          minimum: 1
        note:
          type: string
          maxLength: 1000
        isPublic:
          type: boolean
        cookedOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - cookedOn
      - dishName
      - id
      - rating
      - updatedAt
    DimensionEnum:
      enum:
      - mass
      - volume
      - count
      - vague
      type: string
    ErrorCodeEnum:
      enum:
      - invalid_input
      - unauthenticated
      - forbidden
      - not_found
      - request_too_large
      - rate_limited
      - service_unavailable
      - server_error
      - account_deleted
      - code_incorrect
      - code_expired
      - mail_unavailable
      - social_sign_in_failed
      - link_missing
      - link_not_https
      - source_unsupported
      - import_limit_reached
      - retry_not_allowed
      - image_unsupported
      - image_corrupt
      - image_too_large
      - own_entry
      type: string
    Feedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          $ref: '#/components/schemas/FeedbackCategoryEnum'
        text:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - category
      - createdAt
      - id
      - text
    FeedbackCategoryEnum:
      enum:
      - import
      - bug
      - idea
      - other
      type: string
    FeedbackRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/FeedbackCategoryEnum'
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - category
      - text
    Food:
      type: object
      properties:
        id:
          type: string
        nameKo:
          type: string
          description: The name that a Korean shop sells it under.
        nameEn:
          type: string
        aliases:
          type: array
          items:
            type: string
        category:
          $ref: '#/components/schemas/FridgeCategoryEnum'
        illustration:
          type: string
        defaultUnit:
          type: string
          description: A unit id.
        gramsPerMl:
          type: number
          format: double
        unitWeights:
          type: array
          items:
            $ref: '#/components/schemas/UnitWeight'
        isPurchasable:
          type: boolean
      required:
      - aliases
      - category
      - defaultUnit
      - gramsPerMl
      - id
      - illustration
      - isPurchasable
      - nameEn
      - nameKo
      - unitWeights
    FridgeCategoryEnum:
      enum:
      - produce
      - meat
      - dairy
      - sauce
      - other
      type: string
    FridgeItem:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        category:
          $ref: '#/components/schemas/FridgeCategoryEnum'
        quantity:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        unit:
          type: string
          maxLength: 30
        expiresOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - category
      - expiresOn
      - id
      - name
      - quantity
      - unit
      - updatedAt
    FridgeItemPullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/FridgeItem'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    FridgeItemPushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/FridgeItemRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    FridgeItemPushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/FridgeItem'
      required:
      - deletions
      - records
      - rejections
    FridgeItemRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        category:
          $ref: '#/components/schemas/FridgeCategoryEnum'
        quantity:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        unit:
          type: string
          maxLength: 30
        expiresOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - category
      - id
      - name
      - quantity
      - updatedAt
    ImportDraft:
      type: object
      properties:
        title:
          type: string
        servings:
          type: integer
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
        steps:
          type: array
          items:
            type: string
      required:
      - ingredients
      - servings
      - steps
      - title
    ImportErrorEnum:
      enum:
      - no_recipe
      - timeout
      - source_private
      - source_removed
      - source_blocked
      - source_unreachable
      - source_too_large
      - source_unsupported
      - internal_error
      type: string
    ImportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ImportStatusEnum'
        platform:
          $ref: '#/components/schemas/PlatformEnum'
        sourceUrl:
          type: string
          format: uri
          nullable: true
          maxLength: 600
        title:
          type: string
          maxLength: 120
        thumbnailKey:
          type: string
          nullable: true
        error:
          allOf:
          - $ref: '#/components/schemas/ImportErrorEnum'
          nullable: true
        attemptCount:
          type: integer
          maximum: 32767
          minimum: 0
        canRetry:
          type: boolean
        recipeId:
          type: string
          format: uuid
          nullable: true
          description: Null again once the recipe is deleted.
        draft:
          allOf:
          - $ref: '#/components/schemas/ImportDraft'
          nullable: true
          readOnly: true
          description: All that a failed job found.
        createdAt:
          type: string
          format: date-time
      required:
      - attemptCount
      - canRetry
      - createdAt
      - draft
      - error
      - id
      - platform
      - recipeId
      - sourceUrl
      - status
      - thumbnailKey
      - title
    ImportJobPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportJob'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ImportStatusEnum:
      enum:
      - queued
      - fetching
      - transcribing
      - extracting
      - done
      - failed
      type: string
    Ingredient:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        amount:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        amountMax:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        unit:
          type: string
          default: ''
          maxLength: 30
        group:
          type: string
          default: ''
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 200
        originalText:
          type: string
          default: ''
          maxLength: 300
        needsReview:
          type: boolean
          default: false
        foodId:
          type: string
          readOnly: true
          nullable: true
        fdcId:
          type: integer
          readOnly: true
          nullable: true
        grams:
          type: number
          format: double
          readOnly: true
          nullable: true
        kcal:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - amount
      - amountMax
      - fdcId
      - foodId
      - grams
      - group
      - kcal
      - name
      - needsReview
      - note
      - originalText
      - unit
    IngredientRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        amount:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        amountMax:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        unit:
          type: string
          default: ''
          maxLength: 30
        group:
          type: string
          default: ''
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 200
        originalText:
          type: string
          default: ''
          maxLength: 300
        needsReview:
          type: boolean
          default: false
      required:
      - name
    Lexicon:
      type: object
      properties:
        foods:
          type: array
          items:
            $ref: '#/components/schemas/Food'
          description: The most frequently used first.
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        preparationWords:
          type: array
          items:
            type: string
      required:
      - foods
      - preparationWords
      - units
    LikeState:
      type: object
      properties:
        isLiked:
          type: boolean
        likeCount:
          type: integer
      required:
      - isLiked
      - likeCount
    LikedPostCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    MealEnum:
      enum:
      - breakfast
      - lunch
      - dinner
      type: string
    MediaFile:
      type: object
      properties:
        key:
          type: string
      required:
      - key
    MediaUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A JPEG, PNG, WebP or HEIC image of at most 30 MB and 70 megapixels.
        uploadId:
          type: string
          format: uuid
          description: Repeating an upload with this id returns the same key.
      required:
      - file
    Nonce:
      type: object
      properties:
        nonce:
          type: string
      required:
      - nonce
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 30
        preferredRetailer:
          $ref: '#/components/schemas/RetailerEnum'
        notifyRecs:
          type: boolean
        notifyMeals:
          type: boolean
        breakfastTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
        lunchTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
        dinnerTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
    PhotoAttachmentRequest:
      type: object
      properties:
        photoKey:
          type: string
          minLength: 1
          maxLength: 32
        chosenAt:
          type: string
          format: date-time
          description: The entry's photoChangedAt when the user chose this photo.
      required:
      - chosenAt
      - photoKey
    PlanSlot:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        meal:
          $ref: '#/components/schemas/MealEnum'
        recipeId:
          type: string
          format: uuid
        remind:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - date
      - id
      - meal
      - recipeId
      - remind
      - updatedAt
    PlanSlotPullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/PlanSlot'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    PlanSlotPushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/PlanSlotRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    PlanSlotPushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/PlanSlot'
      required:
      - deletions
      - records
      - rejections
    PlanSlotRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        meal:
          $ref: '#/components/schemas/MealEnum'
        recipeId:
          type: string
          format: uuid
        remind:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - date
      - id
      - meal
      - recipeId
      - updatedAt
    PlatformEnum:
      enum:
      - shortVideoA
      - shortVideoB
      - shortVideoC
      - blog
      - photo
      - text
      type: string
    Post:
      type: object
      description: A public diary entry, under the entry's id.
      properties:
        isLiked:
          type: boolean
        likeCount:
          type: integer
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        publishedAt:
          type: string
          format: date-time
        dishName:
          type: string
        photoKey:
          type: string
          nullable: true
        rating:
          type: integer
        note:
          type: string
        recipe:
          allOf:
          - $ref: '#/components/schemas/PostRecipe'
          nullable: true
      required:
      - author
      - dishName
      - id
      - isLiked
      - likeCount
      - note
      - photoKey
      - publishedAt
      - rating
      - recipe
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PostRecipe:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        servings:
          type: integer
        kcalTotal:
          type: number
          format: double
        ingredientCount:
          type: integer
      required:
      - id
      - ingredientCount
      - kcalTotal
      - servings
      - title
    Product:
      type: object
      properties:
        id:
          type: string
        brand:
          type: string
        name:
          type: string
          description: The shelf name, without the brand.
        packageSize:
          type: string
          description: Display text such as "500 g"; empty if unknown.
        relation:
          $ref: '#/components/schemas/RelationEnum'
        coversNeed:
          type: boolean
          description: False only if one package is known to hold less than `grams`.
      required:
      - brand
      - coversNeed
      - id
      - name
      - packageSize
      - relation
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        displayName:
          type: string
          maxLength: 30
        preferredRetailer:
          $ref: '#/components/schemas/RetailerEnum'
        notifyRecs:
          type: boolean
        notifyMeals:
          type: boolean
        breakfastTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
        lunchTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
        dinnerTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$
          maxLength: 8
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - breakfastTime
      - createdAt
      - dinnerTime
      - displayName
      - email
      - id
      - lunchTime
      - notifyMeals
      - notifyRecs
      - preferredRetailer
    Provider:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        issuer:
          type: string
        clientId:
          type: string
        redirectUrl:
          type: string
      required:
      - clientId
      - id
      - issuer
      - name
      - redirectUrl
    ReasonEnum:
      enum:
      - spam
      - abuse
      - inappropriate
      - rights
      - other
      type: string
    Recipe:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        sourceUrl:
          type: string
          format: uri
          nullable: true
          maxLength: 600
        platform:
          allOf:
          - $ref: '#/components/schemas/PlatformEnum'
          nullable: true
        thumbnailKey:
          type: string
          nullable: true
          maxLength: 32
        servings:
          type: integer
          maximum: 20
          minimum: 1
        isServingsEstimated:
          type: boolean
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
          maxItems: 100
        steps:
          type: array
          items:
            type: string
            maxLength: 2000
          maxItems: 60
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        kcalTotal:
          type: number
          format: double
          readOnly: true
        proteinG:
          type: number
          format: double
          readOnly: true
        fatG:
          type: number
          format: double
          readOnly: true
        carbG:
          type: number
          format: double
          readOnly: true
        nutritionComplete:
          type: boolean
          readOnly: true
        savedFromRecipeId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - carbG
      - createdAt
      - fatG
      - id
      - ingredients
      - isServingsEstimated
      - kcalTotal
      - nutritionComplete
      - platform
      - proteinG
      - savedFromRecipeId
      - servings
      - sourceUrl
      - steps
      - thumbnailKey
      - title
      - updatedAt
    RecipePullResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
          description: Lets a device correct its clock.
        records:
          type: array
          items:
            $ref: '#/components/schemas/Recipe'
      required:
      - cursor
      - deletions
      - hasMore
      - records
      - serverTime
    RecipePushRequest:
      type: object
      description: Validates what orders the changes. The entity's serializer validates
        each record's content separately.
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/RecipeRequest'
          maxItems: 100
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
          maxItems: 100
      required:
      - deletions
      - records
    RecipePushResult:
      type: object
      properties:
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
        records:
          type: array
          items:
            $ref: '#/components/schemas/Recipe'
      required:
      - deletions
      - records
      - rejections
    RecipeRequest:
      type: object
      description: The wire form of one entity. The context holds the owner as "user".
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        sourceUrl:
          type: string
          format: uri
          nullable: true
          minLength: 1
          maxLength: 600
        platform:
          allOf:
          - $ref: '#/components/schemas/PlatformEnum'
          nullable: true
        thumbnailKey:
          type: string
          nullable: true
          minLength: 1
          maxLength: 32
        servings:
          type: integer
          maximum: 20
          minimum: 1
        isServingsEstimated:
          type: boolean
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/IngredientRequest'
          maxItems: 100
        steps:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 2000
          maxItems: 60
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - ingredients
      - servings
      - steps
      - title
      - updatedAt
    Rejection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          $ref: '#/components/schemas/ErrorCodeEnum'
        detail:
          type: string
      required:
      - code
      - detail
      - id
    RelationEnum:
      enum:
      - brand
      - company
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReasonEnum'
      required:
      - reason
    RetailerEnum:
      enum:
      - coupang
      - kurly
      - ssg
      - lotteMart
      - homeplus
      - naverShopping
      type: string
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - profile
      - token
    SharedRecipe:
      type: object
      description: The recipe of a public entry, as others see it.
      properties:
        id:
          type: string
          format: uuid
        thumbnailKey:
          type: string
          nullable: true
          maxLength: 32
        title:
          type: string
          maxLength: 120
        sourceUrl:
          type: string
          format: uri
          nullable: true
          maxLength: 600
        platform:
          allOf:
          - $ref: '#/components/schemas/PlatformEnum'
          nullable: true
        servings:
          type: integer
          maximum: 20
          minimum: 1
        isServingsEstimated:
          type: boolean
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
          maxItems: 100
        steps:
          type: array
          items:
            type: string
            maxLength: 2000
          maxItems: 60
        kcalTotal:
          type: number
          format: double
        proteinG:
          type: number
          format: double
        fatG:
          type: number
          format: double
        carbG:
          type: number
          format: double
        nutritionComplete:
          type: boolean
      required:
      - carbG
      - fatG
      - id
      - ingredients
      - isServingsEstimated
      - kcalTotal
      - nutritionComplete
      - platform
      - proteinG
      - servings
      - sourceUrl
      - steps
      - thumbnailKey
      - title
    Unit:
      type: object
      properties:
        id:
          type: string
        dimension:
          $ref: '#/components/schemas/DimensionEnum'
        size:
          type: number
          format: double
          nullable: true
          description: Grams of a mass unit, or milliliters of a volume unit.
        nameKo:
          type: string
        nameEn:
          type: string
        spellings:
          type: array
          items:
            type: string
      required:
      - dimension
      - id
      - nameEn
      - nameKo
      - size
      - spellings
    UnitWeight:
      type: object
      properties:
        unitId:
          type: string
        grams:
          type: number
          format: double
      required:
      - grams
      - unitId
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 6
          maxLength: 6
          pattern: ^[0-9]+$
      required:
      - code
      - email
    VerifyIdTokenRequest:
      type: object
      properties:
        providerId:
          type: string
          minLength: 1
          maxLength: 50
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - idToken
      - providerId
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
