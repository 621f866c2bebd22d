import { createStackNavigator } from '@react-navigation/stack';
import React from 'react';

import { BrandPreferencesScreen } from '../screens/cart/BrandPreferencesScreen';
import { CartBuilderScreen } from '../screens/cart/CartBuilderScreen';
import { CookModeScreen } from '../screens/cook/CookModeScreen';
import { CookingHistoryScreen } from '../screens/diary/CookingHistoryScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { BlockedCooksScreen } from '../screens/feed/BlockedCooksScreen';
import { SharedRecipeScreen } from '../screens/feed/SharedRecipeScreen';
import { ImportProgressScreen } from '../screens/imports/ImportProgressScreen';
import { PasteTextScreen } from '../screens/imports/PasteTextScreen';
import { NotificationSettingsScreen } from '../screens/plan/NotificationSettingsScreen';
import { ActivityScreen } from '../screens/profile/ActivityScreen';
import { CreditsScreen } from '../screens/profile/CreditsScreen';
import { FeedbackScreen } from '../screens/profile/FeedbackScreen';
import { PermissionsScreen } from '../screens/profile/PermissionsScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { MyRecipesScreen } from '../screens/recipes/MyRecipesScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipeEditScreen } from '../screens/recipes/RecipeEditScreen';
import { TabNavigator } from './TabNavigator';
import type { MainParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainParamList>();

export function MainNavigator() {
  const { pageOptions, taskOptions } = useStackOptions();
  return (
    <Stack.Navigator screenOptions={pageOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="MyRecipes" component={MyRecipesScreen} />
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="CartBuilder" component={CartBuilderScreen} />
      <Stack.Screen name="CookingHistory" component={CookingHistoryScreen} />
      <Stack.Screen name="SharedRecipe" component={SharedRecipeScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen
        name="BrandPreferences"
        component={BrandPreferencesScreen}
      />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="BlockedCooks" component={BlockedCooksScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Group screenOptions={taskOptions}>
        <Stack.Screen name="ImportProgress" component={ImportProgressScreen} />
        <Stack.Screen name="PasteText" component={PasteTextScreen} />
        <Stack.Screen name="RecipeEdit" component={RecipeEditScreen} />
        <Stack.Screen name="CookMode" component={CookModeScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
