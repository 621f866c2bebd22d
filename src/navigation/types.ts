import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

import type { ImportJob } from '../services/types';

export type AuthParamList = {
  SignIn: undefined;
  Privacy: undefined;
  VerifyCode: { email: string };
};

export type TabParamList = {
  Home: undefined;
  Fridge: undefined;
  Plan: undefined;
  Feed: undefined;
  Diary: undefined;
};

export interface RecipeSelection {
  recipeId: string;
  servings: number;
}

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ImportProgress: { jobId: string };
  /** `text` prefills the field. */
  PasteText: { failedJobId?: string; text?: string } | undefined;
  /** `fridgeItemIds` limits the list to recipes that use one of those items. */
  MyRecipes:
    { shouldFocusSearch?: boolean; fridgeItemIds?: string[] } | undefined;
  RecipeDetail: { recipeId: string };
  /**
   * Edits `recipeId`, or creates a recipe, prefilled from `failedJob` if given. `shouldFocusReview` focuses the first
   * amount that needs review.
   */
  RecipeEdit:
    | { recipeId?: string; failedJob?: ImportJob; shouldFocusReview?: boolean }
    | undefined;
  CookMode: RecipeSelection;
  /** A recipe that is planned twice is listed twice. Without params, resumes the stored cart. */
  CartBuilder: { recipes: RecipeSelection[] } | undefined;
  /** Edits `entryId`, or creates an entry. */
  DiaryEntry:
    { entryId?: string; recipeId?: string; cookedOn?: string } | undefined;
  CookingHistory: { recipeId: string };
  /** The recipe behind a feed entry. */
  SharedRecipe: { entryId: string };
  Profile: undefined;
  Activity: undefined;
  Feedback: undefined;
  BrandPreferences: undefined;
  NotificationSettings: undefined;
  Permissions: undefined;
  BlockedCooks: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> =
  StackScreenProps<AuthParamList, Name>;
export type MainScreenProps<Name extends keyof MainParamList> =
  StackScreenProps<MainParamList, Name>;

export function useMainNavigation(): StackNavigationProp<MainParamList> {
  return useNavigation<StackNavigationProp<MainParamList>>();
}
