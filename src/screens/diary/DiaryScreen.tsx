import React from 'react';

import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function DiaryScreen() {
  return (
    <Screen>
      <TabHeader title="Diary" />
    </Screen>
  );
}
