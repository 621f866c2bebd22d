import React from 'react';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function FeedbackScreen() {
  return (
    <Screen>
      <StackHeader title="Feedback" />
    </Screen>
  );
}
