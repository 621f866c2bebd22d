import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function NotificationSettingsScreen() {
  return (
    <Screen>
      <StackHeader title="NotificationSettings" />
    </Screen>
  );
}
