import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import React, { useState } from 'react';

import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { createQueryClient } from '../services/queryClient';
import type { AuthParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthParamList>();

export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={useStackOptions().pageOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
