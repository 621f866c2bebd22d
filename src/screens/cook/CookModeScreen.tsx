import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function CookModeScreen() {
  return (
    <Screen>
      <StackHeader title="CookMode" />
    </Screen>
  );
}
