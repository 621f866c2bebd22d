import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function ActivityScreen() {
  return (
    <Screen>
      <StackHeader title="Activity" />
    </Screen>
  );
}
