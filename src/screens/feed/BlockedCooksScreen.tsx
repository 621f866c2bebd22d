import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function BlockedCooksScreen() {
  return (
    <Screen>
      <StackHeader title="BlockedCooks" />
    </Screen>
  );
}
