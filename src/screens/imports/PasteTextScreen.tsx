import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PasteTextScreen() {
  return (
    <Screen>
      <StackHeader title="PasteText" />
    </Screen>
  );
}
