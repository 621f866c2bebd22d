import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import {
  useDeleteData,
  useExportData,
  useSignOut,
  useUnsyncedCount,
} from '../../hooks/useAccountData';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** Export, sign-out and deletion. */
export function AccountCard() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const exportData = useExportData();
  const deleteData = useDeleteData();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(
    null,
  );

  function startExport(): void {
    if (!exportData.isPending) {
      exportData.mutate(undefined, {
        onError: () => showToast({ message: t('profile.exportFailed') }),
      });
    }
  }

  function closeDialog(): void {
    setOpenDialog(null);
    deleteData.reset();
  }

  return (
    <Card>
      <ListRow
        icon="tray-arrow-down"
        label={t('profile.export')}
        trailing={
          exportData.isPending ? <ActivityIndicator size={18} /> : undefined
        }
        onPress={startExport}
      />
      <ListRow
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setOpenDialog('signOut')}
      />
      <ListRow
        icon="trash-can-outline"
        label={t('profile.deleteData')}
        isDestructive
        onPress={() => setOpenDialog('delete')}
      />
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={t('profile.signOutTitle')}
        message={
          unsyncedCount > 0
            ? t('profile.signOutUnsynced', { count: unsyncedCount })
            : t('profile.signOutMessage')
        }
        confirmLabel={t('profile.signOut')}
        onConfirm={signOut}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={t('profile.deleteTitle')}
        message={t('profile.deleteMessage')}
        confirmLabel={t('profile.deleteConfirm')}
        isLoading={deleteData.isPending}
        error={deleteData.error ? getErrorMessage(deleteData.error) : undefined}
        onConfirm={deleteData.mutate}
        onCancel={closeDialog}
      />
    </Card>
  );
}
