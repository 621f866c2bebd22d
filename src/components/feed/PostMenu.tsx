import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBlockAuthor } from '../../hooks/useModeration';
import { useMainNavigation } from '../../navigation/types';
import type { Author, Post } from '../../services/feedService';
import { useUserScope } from '../../session/contexts';
import { IconButton } from '../forms/IconButton';
import type { ListRowProps } from '../layout/ListRow';
import { ActionSheet } from '../modals/ActionSheet';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { ReportSheet } from './ReportSheet';

/** The overflow button of a post: Edit on the user's own, Report and Block on others'. */
export function PostMenu({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isOwnPost = useUserScope().userId === post.author.id;
  const [modal, setModal] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeModal = () => setModal(null);

  const ownerActions: ListRowProps[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('DiaryEntry', { entryId: post.id }),
    },
  ];
  const readerActions: ListRowProps[] = [
    {
      icon: 'flag-outline',
      label: t('feed.report.action'),
      onPress: () => setModal('report'),
    },
    {
      icon: 'account-cancel-outline',
      label: t('feed.block.action', { name: post.author.displayName }),
      isDestructive: true,
      onPress: () => setModal('block'),
    },
  ];

  return (
    <View style={styles.button}>
      <IconButton
        icon="dots-horizontal"
        color="textSecondary"
        label={t('feed.postOptions')}
        onPress={() => setModal('menu')}
      />
      <ActionSheet
        isVisible={modal === 'menu'}
        onClose={closeModal}
        actions={isOwnPost ? ownerActions : readerActions}
      />
      {modal === 'report' && (
        <ReportSheet entryId={post.id} onClose={closeModal} />
      )}
      {modal === 'block' && (
        <BlockDialog author={post.author} onClose={closeModal} />
      )}
    </View>
  );
}

function BlockDialog({ author, onClose }: { author: Author; onClose(): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useBlockAuthor(author);
  return (
    <ConfirmDialog
      isVisible
      title={t('feed.block.title', { name: author.displayName })}
      message={t('feed.block.message')}
      confirmLabel={t('feed.block.confirm')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={mutate}
      onCancel={onClose}
    />
  );
}

// Aligns the icon, rather than its touch target, with the gutter.
const styles = StyleSheet.create({ button: { marginRight: -10 } });
