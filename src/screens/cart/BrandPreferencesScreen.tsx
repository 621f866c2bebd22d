import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function BrandPreferencesScreen() {
  return (
    <Screen>
      <StackHeader title="BrandPreferences" />
    </Screen>
  );
}
