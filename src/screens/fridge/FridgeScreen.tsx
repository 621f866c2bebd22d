import React from 'react';

import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function FridgeScreen() {
  return (
    <Screen>
      <TabHeader title="Fridge" />
    </Screen>
  );
}
