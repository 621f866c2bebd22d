import React from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Null for a query that is paused because the device is offline. */
  error: unknown;
  onRetry(): void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      illustration="cloud"
      gradient="sky"
      isCompact={isCompact}
      title={t('common.loadFailedTitle')}
      message={error ? getErrorMessage(error) : t('errors.unreachable')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
