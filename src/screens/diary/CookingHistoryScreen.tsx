import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function CookingHistoryScreen() {
  return (
    <Screen>
      <StackHeader title="CookingHistory" />
    </Screen>
  );
}
