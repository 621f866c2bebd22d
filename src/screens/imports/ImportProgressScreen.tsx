import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function ImportProgressScreen() {
  return (
    <Screen>
      <StackHeader title="ImportProgress" />
    </Screen>
  );
}
