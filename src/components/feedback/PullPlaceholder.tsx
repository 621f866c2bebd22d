import React, { type PropsWithChildren, type ReactElement } from 'react';

import { usePullState } from '../../hooks/useRecords';
import type { Entity } from '../../services/syncService';
import { ErrorState } from './ErrorState';
import { useRetrySync } from './useRetrySync';

interface PullPlaceholderProps {
  entity: Entity;
  skeleton: ReactElement;
}

/** Wraps the empty state of `entity`, which is untrue until this device has pulled the user's records. */
export function PullPlaceholder({
  entity,
  skeleton,
  children,
}: PropsWithChildren<PullPlaceholderProps>) {
  const { isFirstPull, hasFirstPullFailed, error } = usePullState(entity);
  const retrySync = useRetrySync(entity);
  if (hasFirstPullFailed) {
    return <ErrorState error={error} onRetry={retrySync} />;
  }
  return isFirstPull ? skeleton : children;
}
