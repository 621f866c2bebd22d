import { useQueryClient } from '@tanstack/react-query';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { usePullState, useRecordCountByStatus } from '../../hooks/useRecords';
import type { Entity } from '../../services/syncService';
import { useUserScope } from '../../session/contexts';
import { spacing } from '../../theme';
import { ActionSheet } from '../modals/ActionSheet';
import { Banner } from './Banner';

/** Goes under the header of a screen that shows `entity`. Says why its content may not be in sync, if it may not. */
export function SyncBanner({ entity }: { entity: Entity }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { hasFailed, pullChanges } = usePullState(entity);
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
  if (hasFailed) {
    const retrySync = () =>
      Promise.all([pullChanges(), queryClient.invalidateQueries()]);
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
    <RejectedChangesBanner count={rejectedCount} />
  ) : null;
}

function RejectedChangesBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { entityStores } = useUserScope().recordStore;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function discardChanges(): Promise<void> {
    await Promise.all(entityStores.map(store => store.discardRejected()));
    await queryClient.invalidateQueries();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t('common.rejectedChanges', { count })}
        action={{
          label: t('common.review'),
          onPress: () => setIsMenuOpen(true),
        }}
        style={styles.banner}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('common.rejectedTitle')}
        actions={[
          {
            icon: 'refresh',
            label: t('common.retry'),
            onPress: () => entityStores.forEach(store => store.retryRejected()),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.rejectedDiscard'),
            isDestructive: true,
            onPress: discardChanges,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
