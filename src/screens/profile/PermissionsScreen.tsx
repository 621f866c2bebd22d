import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PermissionsScreen() {
  return (
    <Screen>
      <StackHeader title="Permissions" />
    </Screen>
  );
}
