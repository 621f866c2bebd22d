import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function ProfileScreen() {
  return (
    <Screen>
      <StackHeader title="Profile" />
    </Screen>
  );
}
