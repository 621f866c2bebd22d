import React from 'react';

import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PlanScreen() {
  return (
    <Screen>
      <TabHeader title="Plan" />
    </Screen>
  );
}
