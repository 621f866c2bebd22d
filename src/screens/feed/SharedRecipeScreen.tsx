import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function SharedRecipeScreen() {
  return (
    <Screen>
      <StackHeader title="SharedRecipe" />
    </Screen>
  );
}
