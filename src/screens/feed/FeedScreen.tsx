import React from 'react';

import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function FeedScreen() {
  return (
    <Screen>
      <TabHeader title="Feed" />
    </Screen>
  );
}
