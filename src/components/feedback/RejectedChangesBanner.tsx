import { useQueryClient } from '@tanstack/react-query';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useUserScope } from '../../session/contexts';
import { ActionSheet } from '../modals/ActionSheet';
import { Banner } from './Banner';

export function RejectedChangesBanner({
  count,
  style,
}: {
  count: number;
  style: StyleProp<ViewStyle>;
}) {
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
        style={style}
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
