// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export const limits = {
  BrandPrefPushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  BrandPrefRequest: {
    ingredientKey: { maxLength: 100 },
    ingredientName: { maxLength: 100 },
    brand: { maxLength: 60 },
    productName: { maxLength: 200 },
    packageSize: { maxLength: 40 },
  },
  CartHandoffPushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  CartHandoffRequest: { items: { items: { maxLength: 310 }, maxItems: 500 } },
  CreateImportRequest: {
    url: { maxLength: 5000 },
    photoKey: { maxLength: 32 },
    text: { maxLength: 20000 },
  },
  DiaryEntryPushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  DiaryEntryRequest: {
    dishName: { maxLength: 120 },
    photoKey: { maxLength: 32 },
    rating: { maximum: 5, minimum: 1 },
    note: { maxLength: 1000 },
  },
  FeedbackRequest: { text: { maxLength: 2000 } },
  FridgeItemPushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  FridgeItemRequest: {
    name: { maxLength: 100 },
    quantity: { maximum: 100000, minimum: 0 },
    unit: { maxLength: 30 },
  },
  IngredientRequest: {
    name: { maxLength: 100 },
    amount: { maximum: 100000, minimum: 0 },
    amountMax: { maximum: 100000, minimum: 0 },
    unit: { maxLength: 30 },
    group: { maxLength: 60 },
    note: { maxLength: 200 },
    originalText: { maxLength: 300 },
  },
  PatchedProfileRequest: {
    displayName: { maxLength: 30 },
    breakfastTime: { maxLength: 8 },
    lunchTime: { maxLength: 8 },
    dinnerTime: { maxLength: 8 },
  },
  PhotoAttachmentRequest: { photoKey: { maxLength: 32 } },
  PlanSlotPushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  RecipePushRequest: {
    records: { maxItems: 100 },
    deletions: { maxItems: 100 },
  },
  RecipeRequest: {
    title: { maxLength: 120 },
    sourceUrl: { maxLength: 600 },
    thumbnailKey: { maxLength: 32 },
    servings: { maximum: 20, minimum: 1 },
    ingredients: { maxItems: 100 },
    steps: { items: { maxLength: 2000 }, maxItems: 60 },
  },
  SendCodeRequest: { email: { maxLength: 254 } },
  VerifyCodeRequest: { email: { maxLength: 254 }, code: { maxLength: 6 } },
  VerifyIdTokenRequest: {
    providerId: { maxLength: 50 },
    idToken: { maxLength: 8192 },
  },
} as const;
