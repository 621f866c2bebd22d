import { createRecordId } from '../src/sync/recordIds';

export const USER_ID = '7f3c2a10-5b1e-4c6d-9a8f-0e1d2c3b4a59';
const PAST_TIME = '2020-01-01T00:00:00.000Z';

export function buildProfile(overrides = {}) {
  return {
    id: USER_ID,
    email: 'cook@example.com',
    displayName: 'Cozy Tofu',
    preferredRetailer: 'coupang',
    notifyRecs: false,
    notifyMeals: true,
    breakfastTime: '08:00:00',
    lunchTime: '12:00:00',
    dinnerTime: '18:00:00',
    createdAt: PAST_TIME,
    ...overrides,
  };
}

export function buildIngredient(
  name,
  amount = null,
  unit = '',
  overrides = {},
) {
  return {
    name,
    amount,
    amountMax: null,
    unit,
    group: '',
    note: '',
    originalText: '',
    needsReview: false,
    foodId: null,
    fdcId: null,
    grams: null,
    kcal: null,
    ...overrides,
  };
}

export function buildRecipe(overrides = {}) {
  return {
    id: createRecordId(),
    title: '김치찌개',
    sourceUrl: null,
    platform: null,
    thumbnailKey: null,
    servings: 2,
    isServingsEstimated: false,
    ingredients: [
      buildIngredient('돼지고기', 200, 'g', {
        foodId: 'pork',
        grams: 200,
        kcal: 460,
      }),
      buildIngredient('양파', 1, '개', {
        foodId: 'onion',
        grams: 190,
        kcal: 60,
      }),
    ],
    steps: ['돼지고기를 볶아요.', '양파를 넣고 15분 끓여요.'],
    kcalTotal: 520,
    proteinG: 40,
    fatG: 32,
    carbG: 16,
    nutritionComplete: true,
    savedFromRecipeId: null,
    createdAt: PAST_TIME,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildFridgeItem(overrides = {}) {
  return {
    id: createRecordId(),
    name: '양파',
    category: 'produce',
    quantity: 1,
    unit: '개',
    expiresOn: null,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildPlanSlot(overrides = {}) {
  return {
    id: createRecordId(),
    date: '2027-01-12',
    meal: 'dinner',
    remind: false,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildDiaryEntry(overrides = {}) {
  return {
    id: createRecordId(),
    recipeId: null,
    dishName: '김치찌개',
    photoKey: null,
    photoChangedAt: null,
    rating: 4,
    note: '',
    isPublic: false,
    hidden: false,
    cookedOn: '2027-01-12',
    createdAt: PAST_TIME,
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

export function buildImportJob(overrides = {}) {
  return {
    id: createRecordId(),
    status: 'queued',
    platform: 'shortVideoA',
    sourceUrl: 'https://www.youtube.com/shorts/abcdefghijk',
    title: '',
    thumbnailKey: null,
    error: null,
    attemptCount: 1,
    canRetry: false,
    recipeId: null,
    draft: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
