// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Mails a 6-digit code in the language of the Accept-Language header. */
    post: operations['send_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/nonce': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Issues the single-use nonce of an authorization request. */
    post: operations['create_nonce'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/providers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Lists the OpenID Connect providers. Social sign-in is off while the list is empty. */
    get: operations['list_providers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/session': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Issues a token with a new expiry for the same session. */
    post: operations['renew_session'];
    /** @description Revokes every token of this device. */
    delete: operations['revoke_session'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/social': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Exchanges a provider's ID token for a bearer token. */
    post: operations['verify_id_token'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Exchanges a code for a bearer token. */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/diary-entries/{entry_id}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** @description Attaches an uploaded photo without changing any other field. A later choice of photo is kept. */
    put: operations['attach_diary_photo'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{entry_id}/like': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['like_entry'];
    delete: operations['unlike_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{entry_id}/recipe': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['get_shared_recipe'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{entry_id}/recipe/copy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['save_shared_recipe'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{entry_id}/report': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['report_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/feed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['list_feed'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/feedback': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Lists the user's latest 100 messages, newest first. */
    get: operations['list_feedback'];
    put?: never;
    post: operations['send_feedback'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/foods/lexicon': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns the food names and units, which the app caches for offline use. */
    get: operations['get_lexicon'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Answers 204 if PostgreSQL and Redis respond, and 503 otherwise. */
    get: operations['check_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Lists the user's imports, newest first. */
    get: operations['list_imports'];
    put?: never;
    /** @description Answers 201 with a new job, or 200 with the existing job for a replayed request or a duplicate link. */
    post: operations['create_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['get_import'];
    put?: never;
    post?: never;
    /** @description Removes the job from the list. Its recipe stays, and it still counts toward the daily limit. */
    delete: operations['dismiss_import'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/{id}/retry': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['retry_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['get_profile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch: operations['update_profile'];
    trace?: never;
  };
  '/me/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['list_blocked_authors'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks/{author_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['block_author'];
    post?: never;
    delete: operations['unblock_author'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Signs out every device at once. A scheduled task then purges the user's rows and files. */
    post: operations['request_deletion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns the user's records and photos, with each recipe also as schema.org JSON. */
    get: operations['export_data'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/likes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['list_liked_posts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/likes/count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['count_liked_posts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Stores an image. It is deleted after a day unless a record refers to its key. */
    post: operations['upload_media'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{key}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns the image to its owner, and to others while a visible public entry uses it or its recipe. */
    get: operations['get_media'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/products/alternatives': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns the catalog's products for an ingredient: the named brand's, its company's, then the others. */
    get: operations['find_alternatives'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/recipes/{recipe_id}/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['list_reviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/brand-prefs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_brand-prefs'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_brand-prefs'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/cart-handoffs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_cart-handoffs'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_cart-handoffs'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/diary-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_diary-entries'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_diary-entries'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/fridge-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_fridge-items'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_fridge-items'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/plan-slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_plan-slots'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_plan-slots'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/recipes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Returns one page of the changes after `since`. */
    get: operations['pull_recipes'];
    /** @description Applies the changes, and answers for each id with its stored state or a rejection. */
    put: operations['push_recipes'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Alternatives: {
      /** @description The display name of the recognized brand. */
      brand: string | null;
      /** @description The brands that make the ingredient, best known first. */
      suggestedBrands: string[];
      /** @description In rank order. Empty if neither the named brand nor its company makes the ingredient. */
      products: components['schemas']['Product'][];
    };
    ApiError: {
      code: components['schemas']['ErrorCodeEnum'];
      detail: string;
    };
    Author: {
      /** Format: uuid */
      id: string;
      displayName: string;
    };
    AuthorPage: {
      results: components['schemas']['Author'][];
      nextCursor: string | null;
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    BrandPref: {
      /** Format: uuid */
      id: string;
      ingredientKey: string;
      ingredientName: string;
      brand: string;
      productName: string;
      packageSize: string;
      /** Format: date-time */
      updatedAt: string;
    };
    BrandPrefPullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['BrandPref'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    BrandPrefPushRequest: {
      records: components['schemas']['BrandPrefRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    BrandPrefPushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['BrandPref'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    BrandPrefRequest: {
      /** Format: uuid */
      id: string;
      ingredientKey: string;
      ingredientName: string;
      brand: string;
      productName?: string;
      packageSize?: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    CartHandoff: {
      /** Format: uuid */
      id: string;
      retailer: components['schemas']['RetailerEnum'];
      items: string[];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    CartHandoffPullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['CartHandoff'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    CartHandoffPushRequest: {
      records: components['schemas']['CartHandoffRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    CartHandoffPushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['CartHandoff'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    CartHandoffRequest: {
      /** Format: uuid */
      id: string;
      retailer: components['schemas']['RetailerEnum'];
      items: string[];
      /** Format: date-time */
      createdAt?: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description Exactly one of url, photoKey and text is required. */
    CreateImportRequest: {
      /**
       * Format: uuid
       * @description Chosen by the client, so that a replayed request returns the same job.
       */
      id: string;
      /** @description A link, or text that has one. */
      url?: string;
      photoKey?: string;
      /** @description A pasted recipe. */
      text?: string;
      /**
       * Format: uuid
       * @description With text: the job whose source URL, title and thumbnail carry over.
       */
      failedJobId?: string;
    };
    Deletion: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      deletedAt: string;
    };
    DeletionRequest: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      deletedAt: string;
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    DiaryEntry: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      recipeId: string | null;
      dishName: string;
      photoKey: string | null;
      /** Format: date-time */
      photoChangedAt: string | null;
      rating: number;
      note: string;
      isPublic: boolean;
      readonly hidden: boolean;
      /** Format: date */
      cookedOn: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    DiaryEntryPullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['DiaryEntry'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    DiaryEntryPushRequest: {
      records: components['schemas']['DiaryEntryRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    DiaryEntryPushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['DiaryEntry'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    DiaryEntryRequest: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      recipeId?: string | null;
      dishName: string;
      photoKey?: string | null;
      /** Format: date-time */
      photoChangedAt?: string | null;
      rating: number;
      note?: string;
      isPublic?: boolean;
      /** Format: date */
      cookedOn: string;
      /** Format: date-time */
      createdAt?: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @enum {string} */
    DimensionEnum: 'mass' | 'volume' | 'count' | 'vague';
    /** @enum {string} */
    ErrorCodeEnum:
      | 'invalid_input'
      | 'unauthenticated'
      | 'forbidden'
      | 'not_found'
      | 'request_too_large'
      | 'rate_limited'
      | 'service_unavailable'
      | 'server_error'
      | 'account_deleted'
      | 'code_incorrect'
      | 'code_expired'
      | 'mail_unavailable'
      | 'social_sign_in_failed'
      | 'link_missing'
      | 'link_not_https'
      | 'source_unsupported'
      | 'import_limit_reached'
      | 'retry_not_allowed'
      | 'image_unsupported'
      | 'image_corrupt'
      | 'image_too_large'
      | 'own_entry';
    Feedback: {
      /** Format: uuid */
      readonly id: string;
      category: components['schemas']['FeedbackCategoryEnum'];
      text: string;
      /** Format: date-time */
      readonly createdAt: string;
    };
    /** @enum {string} */
    FeedbackCategoryEnum: 'import' | 'bug' | 'idea' | 'other';
    FeedbackRequest: {
      category: components['schemas']['FeedbackCategoryEnum'];
      text: string;
    };
    Food: {
      id: string;
      /** @description The name that a Korean shop sells it under. */
      nameKo: string;
      nameEn: string;
      aliases: string[];
      category: components['schemas']['FridgeCategoryEnum'];
      illustration: string;
      /** @description A unit id. */
      defaultUnit: string;
      /** Format: double */
      gramsPerMl: number;
      unitWeights: components['schemas']['UnitWeight'][];
      isPurchasable: boolean;
    };
    /** @enum {string} */
    FridgeCategoryEnum: 'produce' | 'meat' | 'dairy' | 'sauce' | 'other';
    /** @description The wire form of one entity. The context holds the owner as "user". */
    FridgeItem: {
      /** Format: uuid */
      id: string;
      name: string;
      category: components['schemas']['FridgeCategoryEnum'];
      /** Format: double */
      quantity: number;
      unit: string;
      /** Format: date */
      expiresOn: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    FridgeItemPullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['FridgeItem'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    FridgeItemPushRequest: {
      records: components['schemas']['FridgeItemRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    FridgeItemPushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['FridgeItem'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    FridgeItemRequest: {
      /** Format: uuid */
      id: string;
      name: string;
      category: components['schemas']['FridgeCategoryEnum'];
      /** Format: double */
      quantity: number;
      unit?: string;
      /** Format: date */
      expiresOn?: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    ImportDraft: {
      title: string;
      servings: number;
      ingredients: components['schemas']['Ingredient'][];
      steps: string[];
    };
    /** @enum {string} */
    ImportErrorEnum:
      | 'no_recipe'
      | 'timeout'
      | 'source_private'
      | 'source_removed'
      | 'source_blocked'
      | 'source_unreachable'
      | 'source_too_large'
      | 'source_unsupported'
      | 'internal_error';
    ImportJob: {
      /** Format: uuid */
      id: string;
      status: components['schemas']['ImportStatusEnum'];
      platform: components['schemas']['PlatformEnum'];
      /** Format: uri */
      sourceUrl: string | null;
      title: string;
      thumbnailKey: string | null;
      error: components['schemas']['ImportErrorEnum'] | null;
      attemptCount: number;
      canRetry: boolean;
      /**
       * Format: uuid
       * @description Null again once the recipe is deleted.
       */
      recipeId: string | null;
      /** @description All that a failed job found. */
      readonly draft: components['schemas']['ImportDraft'] | null;
      /** Format: date-time */
      createdAt: string;
    };
    ImportJobPage: {
      results: components['schemas']['ImportJob'][];
      nextCursor: string | null;
    };
    /** @enum {string} */
    ImportStatusEnum:
      'queued' | 'fetching' | 'transcribing' | 'extracting' | 'done' | 'failed';
    Ingredient: {
      name: string;
      /** Format: double */
      amount: number | null;
      /** Format: double */
      amountMax: number | null;
      /** @default  */
      unit: string;
      /** @default  */
      group: string;
      /** @default  */
      note: string;
      /** @default  */
      originalText: string;
      /** @default false */
      needsReview: boolean;
      readonly foodId: string | null;
      readonly fdcId: number | null;
      /** Format: double */
      readonly grams: number | null;
      /** Format: double */
      readonly kcal: number | null;
    };
    IngredientRequest: {
      name: string;
      /** Format: double */
      amount?: number | null;
      /** Format: double */
      amountMax?: number | null;
      /** @default  */
      unit?: string;
      /** @default  */
      group?: string;
      /** @default  */
      note?: string;
      /** @default  */
      originalText?: string;
      /** @default false */
      needsReview?: boolean;
    };
    Lexicon: {
      /** @description The most frequently used first. */
      foods: components['schemas']['Food'][];
      units: components['schemas']['Unit'][];
      preparationWords: string[];
    };
    LikeState: {
      isLiked: boolean;
      likeCount: number;
    };
    LikedPostCount: {
      count: number;
    };
    /** @enum {string} */
    MealEnum: 'breakfast' | 'lunch' | 'dinner';
    MediaFile: {
      key: string;
    };
    MediaUploadRequest: {
      /**
       * Format: binary
       * @description A JPEG, PNG, WebP or HEIC image of at most 30 MB and 70 megapixels.
       */
      file: string;
      /**
       * Format: uuid
       * @description Repeating an upload with this id returns the same key.
       */
      uploadId?: string;
    };
    Nonce: {
      nonce: string;
    };
    PatchedProfileRequest: {
      displayName?: string;
      preferredRetailer?: components['schemas']['RetailerEnum'];
      notifyRecs?: boolean;
      notifyMeals?: boolean;
      breakfastTime?: string;
      lunchTime?: string;
      dinnerTime?: string;
    };
    PhotoAttachmentRequest: {
      photoKey: string;
      /**
       * Format: date-time
       * @description The entry's photoChangedAt when the user chose this photo.
       */
      chosenAt: string;
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    PlanSlot: {
      /** Format: uuid */
      id: string;
      /** Format: date */
      date: string;
      meal: components['schemas']['MealEnum'];
      /** Format: uuid */
      recipeId: string;
      remind: boolean;
      /** Format: date-time */
      updatedAt: string;
    };
    PlanSlotPullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['PlanSlot'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    PlanSlotPushRequest: {
      records: components['schemas']['PlanSlotRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    PlanSlotPushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['PlanSlot'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    PlanSlotRequest: {
      /** Format: uuid */
      id: string;
      /** Format: date */
      date: string;
      meal: components['schemas']['MealEnum'];
      /** Format: uuid */
      recipeId: string;
      remind?: boolean;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @enum {string} */
    PlatformEnum:
      'shortVideoA' | 'shortVideoB' | 'shortVideoC' | 'blog' | 'photo' | 'text';
    /** @description A public diary entry, under the entry's id. */
    Post: {
      isLiked: boolean;
      likeCount: number;
      /** Format: uuid */
      id: string;
      author: components['schemas']['Author'];
      /** Format: date-time */
      publishedAt: string;
      dishName: string;
      photoKey: string | null;
      rating: number;
      note: string;
      recipe: components['schemas']['PostRecipe'] | null;
    };
    PostPage: {
      results: components['schemas']['Post'][];
      nextCursor: string | null;
    };
    PostRecipe: {
      /** Format: uuid */
      id: string;
      title: string;
      servings: number;
      /** Format: double */
      kcalTotal: number;
      ingredientCount: number;
    };
    Product: {
      id: string;
      brand: string;
      /** @description The shelf name, without the brand. */
      name: string;
      /** @description Display text such as "500 g"; empty if unknown. */
      packageSize: string;
      relation: components['schemas']['RelationEnum'];
      /** @description False only if one package is known to hold less than `grams`. */
      coversNeed: boolean;
    };
    Profile: {
      /** Format: uuid */
      readonly id: string;
      /** Format: email */
      readonly email: string | null;
      displayName: string;
      preferredRetailer: components['schemas']['RetailerEnum'];
      notifyRecs: boolean;
      notifyMeals: boolean;
      breakfastTime: string;
      lunchTime: string;
      dinnerTime: string;
      /** Format: date-time */
      readonly createdAt: string;
    };
    Provider: {
      id: string;
      name: string;
      issuer: string;
      clientId: string;
      redirectUrl: string;
    };
    /** @enum {string} */
    ReasonEnum: 'spam' | 'abuse' | 'inappropriate' | 'rights' | 'other';
    /** @description The wire form of one entity. The context holds the owner as "user". */
    Recipe: {
      /** Format: uuid */
      id: string;
      title: string;
      /** Format: uri */
      sourceUrl: string | null;
      platform: components['schemas']['PlatformEnum'] | null;
      thumbnailKey: string | null;
      servings: number;
      isServingsEstimated: boolean;
      ingredients: components['schemas']['Ingredient'][];
      steps: string[];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: double */
      readonly kcalTotal: number;
      /** Format: double */
      readonly proteinG: number;
      /** Format: double */
      readonly fatG: number;
      /** Format: double */
      readonly carbG: number;
      readonly nutritionComplete: boolean;
      /** Format: uuid */
      readonly savedFromRecipeId: string | null;
    };
    RecipePullResult: {
      deletions: components['schemas']['Deletion'][];
      cursor: string;
      hasMore: boolean;
      /**
       * Format: date-time
       * @description Lets a device correct its clock.
       */
      serverTime: string;
      records: components['schemas']['Recipe'][];
    };
    /** @description Validates what orders the changes. The entity's serializer validates each record's content separately. */
    RecipePushRequest: {
      records: components['schemas']['RecipeRequest'][];
      deletions: components['schemas']['DeletionRequest'][];
    };
    RecipePushResult: {
      deletions: components['schemas']['Deletion'][];
      rejections: components['schemas']['Rejection'][];
      records: components['schemas']['Recipe'][];
    };
    /** @description The wire form of one entity. The context holds the owner as "user". */
    RecipeRequest: {
      /** Format: uuid */
      id: string;
      title: string;
      /** Format: uri */
      sourceUrl?: string | null;
      platform?: components['schemas']['PlatformEnum'] | null;
      thumbnailKey?: string | null;
      servings: number;
      isServingsEstimated?: boolean;
      ingredients: components['schemas']['IngredientRequest'][];
      steps: string[];
      /** Format: date-time */
      createdAt?: string;
      /** Format: date-time */
      updatedAt: string;
    };
    Rejection: {
      /** Format: uuid */
      id: string;
      code: components['schemas']['ErrorCodeEnum'];
      detail: string;
    };
    /** @enum {string} */
    RelationEnum: 'brand' | 'company' | 'other';
    ReportRequest: {
      reason: components['schemas']['ReasonEnum'];
    };
    /** @enum {string} */
    RetailerEnum:
      'coupang' | 'kurly' | 'ssg' | 'lotteMart' | 'homeplus' | 'naverShopping';
    SendCodeRequest: {
      /** Format: email */
      email: string;
    };
    Session: {
      token: string;
      profile: components['schemas']['Profile'];
    };
    /** @description The recipe of a public entry, as others see it. */
    SharedRecipe: {
      /** Format: uuid */
      id: string;
      thumbnailKey: string | null;
      title: string;
      /** Format: uri */
      sourceUrl: string | null;
      platform: components['schemas']['PlatformEnum'] | null;
      servings: number;
      isServingsEstimated: boolean;
      ingredients: components['schemas']['Ingredient'][];
      steps: string[];
      /** Format: double */
      kcalTotal: number;
      /** Format: double */
      proteinG: number;
      /** Format: double */
      fatG: number;
      /** Format: double */
      carbG: number;
      nutritionComplete: boolean;
    };
    Unit: {
      id: string;
      dimension: components['schemas']['DimensionEnum'];
      /**
       * Format: double
       * @description Grams of a mass unit, or milliliters of a volume unit.
       */
      size: number | null;
      nameKo: string;
      nameEn: string;
      spellings: string[];
    };
    UnitWeight: {
      unitId: string;
      /** Format: double */
      grams: number;
    };
    VerifyCodeRequest: {
      /** Format: email */
      email: string;
      code: string;
    };
    VerifyIdTokenRequest: {
      providerId: string;
      idToken: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  send_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SendCodeRequest'];
      };
    };
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  create_nonce: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Nonce'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_providers: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Provider'][];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  renew_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  revoke_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  verify_id_token: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyIdTokenRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyCodeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  attach_diary_photo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PhotoAttachmentRequest'];
      };
    };
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  like_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LikeState'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  unlike_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LikeState'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_shared_recipe: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SharedRecipe'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  save_shared_recipe: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Recipe'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  report_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportRequest'];
      };
    };
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_feed: {
    parameters: {
      query?: {
        /** @description A page's nextCursor. */
        cursor?: string;
        /** @description Part of a dish name or note. */
        q?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PostPage'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_feedback: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Feedback'][];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  send_feedback: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FeedbackRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Feedback'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_lexicon: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Lexicon'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  check_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_imports: {
    parameters: {
      query?: {
        /** @description The nextCursor of the previous page. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJobPage'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  create_import: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateImportRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJob'];
        };
      };
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJob'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJob'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  dismiss_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  retry_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportJob'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  update_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedProfileRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_blocked_authors: {
    parameters: {
      query?: {
        /** @description A page's nextCursor. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthorPage'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  block_author: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        author_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  unblock_author: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        author_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  request_deletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  export_data: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/zip': string;
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_liked_posts: {
    parameters: {
      query?: {
        /** @description A page's nextCursor. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PostPage'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  count_liked_posts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LikedPostCount'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  upload_media: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['MediaUploadRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MediaFile'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_media: {
    parameters: {
      query?: {
        size?: 'display' | 'thumbnail';
      };
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  find_alternatives: {
    parameters: {
      query: {
        /** @description A brand or a company, as typed. */
        brand?: string;
        /** @description The quantity needed. Milliliters count as grams. */
        grams?: number;
        /** @description The ingredient, in Korean or English. */
        name: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Alternatives'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_reviews: {
    parameters: {
      query?: {
        /** @description A page's nextCursor. */
        cursor?: string;
      };
      header?: never;
      path: {
        recipe_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PostPage'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'pull_brand-prefs': {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BrandPrefPullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'push_brand-prefs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BrandPrefPushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BrandPrefPushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'pull_cart-handoffs': {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CartHandoffPullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'push_cart-handoffs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CartHandoffPushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CartHandoffPushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'pull_diary-entries': {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DiaryEntryPullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'push_diary-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DiaryEntryPushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DiaryEntryPushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'pull_fridge-items': {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FridgeItemPullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'push_fridge-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FridgeItemPushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FridgeItemPushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'pull_plan-slots': {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlanSlotPullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  'push_plan-slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlanSlotPushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlanSlotPushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  pull_recipes: {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RecipePullResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  push_recipes: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RecipePushRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RecipePushResult'];
        };
      };
      /** @description An error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
      /** @description An error */
      '5XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
}
