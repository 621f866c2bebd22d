import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { usePullState, useRecordCountByStatus } from '../../hooks/useRecords';
import type { Entity } from '../../services/syncService';
import { spacing } from '../../theme';
import { Banner } from './Banner';
import { RejectedChangesBanner } from './RejectedChangesBanner';
import { useRetrySync } from './useRetrySync';

/** Goes under the header of a screen that shows `entity`. Says why its content may not be in sync, if it may not. */
export function SyncBanner({ entity }: { entity: Entity }) {
  const { t } = useTranslation();
  const retrySync = useRetrySync(entity);
  const isOnline = useIsOnline();
  const { hasFailed, hasFirstPullFailed } = usePullState(entity);
  const rejectedCount = useRecordCountByStatus('rejected');

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t('common.offline')}
        style={styles.banner}
      />
    );
  }
  // PullPlaceholder reports a failed first pull.
  if (hasFailed && !hasFirstPullFailed) {
    return (
      <Banner
        icon="cloud-alert-outline"
        message={t('common.syncFailed')}
        action={{ label: t('common.retry'), onPress: retrySync }}
        style={styles.banner}
      />
    );
  }
  return rejectedCount > 0 ? (
    <RejectedChangesBanner count={rejectedCount} style={styles.banner} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
