import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function DiaryEntryScreen() {
  return (
    <Screen>
      <StackHeader title="DiaryEntry" />
    </Screen>
  );
}
