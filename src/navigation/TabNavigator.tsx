import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';

import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { FridgeScreen } from '../screens/fridge/FridgeScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { BackgroundWork } from './BackgroundWork';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <>
      <BackgroundWork />
      <Tab.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Fridge" component={FridgeScreen} />
        <Tab.Screen name="Plan" component={PlanScreen} />
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Diary" component={DiaryScreen} />
      </Tab.Navigator>
    </>
  );
}
