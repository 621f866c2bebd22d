import React from 'react';

import { Text } from '../ui/Text';

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="primaryText">
      {message}
    </Text>
  ) : null;
}
