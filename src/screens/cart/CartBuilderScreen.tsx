import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function CartBuilderScreen() {
  return (
    <Screen>
      <StackHeader title="CartBuilder" />
    </Screen>
  );
}
