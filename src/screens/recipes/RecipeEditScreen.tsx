import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function RecipeEditScreen() {
  return (
    <Screen>
      <StackHeader title="RecipeEdit" />
    </Screen>
  );
}
