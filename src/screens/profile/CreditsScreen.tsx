import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function CreditsScreen() {
  return (
    <Screen>
      <StackHeader title="Credits" />
    </Screen>
  );
}
