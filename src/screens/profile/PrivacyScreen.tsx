import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title="Privacy" />
    </Screen>
  );
}
